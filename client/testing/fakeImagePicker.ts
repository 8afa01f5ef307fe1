// Stands in for expo-image-picker, as its Kotlin and Swift modules behave.
export const device = {
  allowsCamera: true,
  /** What the keeper takes or chooses. */
  assets: [],
  /** Android ends the app while the camera or the picker is in front. */
  endsApp: false,
  pending: null,
};

function launch(assets) {
  const result = { canceled: false, assets };
  if (!device.endsApp) return Promise.resolve(result);
  device.pending = result;
  return new Promise(() => {});
}

export const requestCameraPermissionsAsync = async () => ({
  granted: device.allowsCamera,
});

/** Refused for good, which the system's picker doesn't mind. */
export const requestMediaLibraryPermissionsAsync = async () => ({
  granted: false,
});

export async function launchCameraAsync() {
  if (!device.allowsCamera) throw new Error('Missing camera permission');
  return launch(device.assets.slice(0, 1));
}

export const launchImageLibraryAsync = ({ allowsMultipleSelection }) =>
  launch(allowsMultipleSelection ? device.assets : device.assets.slice(0, 1));

export async function getPendingResultAsync() {
  const { pending } = device;
  device.pending = null;
  return pending;
}
