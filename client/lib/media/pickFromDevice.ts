import * as ImagePicker from 'expo-image-picker';
import type { ChosenFile, PickOptions } from './pickFile';

export type DeviceSource = 'camera' | 'library';

export const HAS_DEVICE_SOURCES: boolean = true;

const filesIn = ({ assets }: ImagePicker.ImagePickerResult): ChosenFile[] =>
  (assets ?? []).map(({ uri, fileName, type }) => ({
    uri,
    name: fileName ?? `New ${type === 'video' ? 'video' : 'photo'}`,
  }));

/** The library opens in the system's own picker, which needs no permission. */
export async function pickFromDevice(
  source: DeviceSource,
  { videos, multiple }: PickOptions,
): Promise<ChosenFile[] | 'denied'> {
  const options: ImagePicker.ImagePickerOptions = {
    mediaTypes: videos ? ['images', 'videos'] : ['images'],
    quality: 1,
  };
  if (source === 'library') {
    return filesIn(
      await ImagePicker.launchImageLibraryAsync({
        ...options,
        allowsMultipleSelection: multiple,
        shouldDownloadFromNetwork: true,
      }),
    );
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  return filesIn(await ImagePicker.launchCameraAsync(options));
}

/** What was chosen after Android had ended the app behind the picker. It is given once. */
export async function pickedBeforeRestart() {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? filesIn(result) : [];
}
