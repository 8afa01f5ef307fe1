import { getDocumentAsync } from 'expo-document-picker';
import { prepareMedia, type PickedMedia } from './prepare';
import { adoptAsset } from './scratchFiles';

export interface PickOptions {
  videos: boolean;
  /** The keeper has chosen, and the file is being read. */
  onChosen: () => void;
}

/** Needs no permission, so it is the way out when one is denied. */
export async function pickFile(
  options: PickOptions,
): Promise<PickedMedia | 'cancelled'> {
  const { assets } = await getDocumentAsync({
    type: options.videos ? ['image/*', 'video/*'] : 'image/*',
    base64: false,
  });
  const asset = assets?.[0];
  if (!asset) return 'cancelled';
  options.onChosen();
  return prepareMedia(asset.name, await adoptAsset(asset), options);
}
