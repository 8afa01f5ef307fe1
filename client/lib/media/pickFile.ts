import { getDocumentAsync } from 'expo-document-picker';
import type { PickedAsset } from './mediaFile';

export interface PickOptions {
  videos: boolean;
  multiple: boolean;
}

export type ChosenFile = PickedAsset & { name: string };

/** Empty if it was cancelled. */
export async function pickFiles({
  videos,
  multiple,
}: PickOptions): Promise<ChosenFile[]> {
  const { assets } = await getDocumentAsync({
    type: videos ? ['image/*', 'video/*'] : 'image/*',
    multiple,
    base64: false,
  });
  return assets ?? [];
}
