import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName, type OutgoingFile } from './outgoingFile';

/** Opens the share sheet with the file. */
export async function shareFile({ name, mimeType, content }: OutgoingFile) {
  // The receiving app may read the file after the sheet closes, so each
  // unencrypted copy is removed by the next share instead of by its own.
  const outbox = new Directory(Paths.cache, 'outbox');
  if (outbox.exists) outbox.delete();
  outbox.create();

  const file = new File(outbox, safeFileName(name));
  file.create();
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
