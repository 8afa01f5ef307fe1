import * as ImagePicker from 'expo-image-picker';
import type { PickOptions } from './pickFile';
import { prepareMedia, type PickedMedia } from './prepare';
import { adoptAsset } from './scratchFiles';

export type DeviceSource = 'camera' | 'library';

export const HAS_DEVICE_SOURCES: boolean = true;

const SOURCES = {
  camera: {
    ask: () => ImagePicker.requestCameraPermissionsAsync(),
    launch: ImagePicker.launchCameraAsync,
  },
  library: {
    ask: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    launch: ImagePicker.launchImageLibraryAsync,
  },
};

export async function pickFromDevice(
  source: DeviceSource,
  options: PickOptions,
): Promise<PickedMedia | 'cancelled' | 'denied'> {
  const { ask, launch } = SOURCES[source];
  if (!(await ask()).granted) return 'denied';
  const { assets } = await launch({
    mediaTypes: options.videos ? ['images', 'videos'] : ['images'],
    quality: 1,
    shouldDownloadFromNetwork: true,
  });
  const asset = assets?.[0];
  if (!asset) return 'cancelled';
  options.onChosen();
  const name =
    asset.fileName ?? `New ${asset.type === 'video' ? 'video' : 'photo'}`;
  return prepareMedia(name, await adoptAsset(asset), options);
}
