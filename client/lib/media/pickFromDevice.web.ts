export const HAS_DEVICE_SOURCES = false;

/** The web app uses no camera and no photo library, only files. */
export const pickFromDevice = async () => 'denied' as const;

export const pickedBeforeRestart = async () => [];
