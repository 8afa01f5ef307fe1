import { admitFormat } from '@reef/core/media/admission';
import { shareFile } from '../files/shareFile';
import type { MediaFile } from './mediaFile';

export async function shareMedia(title: string, file: MediaFile) {
  const content = await file.read(0, file.size);
  const { mimeType, extension } = admitFormat(title, content);
  await shareFile({ name: `${title}.${extension}`, mimeType, content });
}
