import type { Pace } from '@reef/core/import/pace';
import type { Sheet } from '@reef/core/import/sheet';
import { getDocumentAsync } from 'expo-document-picker';
import { adoptAsset } from '../media/scratchFiles';
import { newId } from '../store/newId';
import { loadEngine } from './loadEngine';

export interface OpenedFile {
  id: string;
  name: string;
  sheets: Sheet[];
}

/** Null when the keeper picks nothing. */
export async function pickSpreadsheet(pace: Pace): Promise<OpenedFile | null> {
  // Systems disagree on a CSV file's type, so any file may be picked.
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  const file = await adoptAsset(asset);
  try {
    const { checkFileSize, openFile } = await loadEngine();
    checkFileSize(file.size);
    const sheets = await openFile(await file.read(0, file.size), pace);
    return { id: newId(), name: asset.name, sheets };
  } finally {
    file.release();
  }
}
