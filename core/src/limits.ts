const MB = 1024 * 1024;

export const LIMITS = {
  pushChanges: 1_000,
  pushBytes: 5 * MB,
  recordBytes: 64 * 1024,
  importBytes: 20 * MB,
  importReadings: 500_000,
  photoBytes: 25 * MB,
  photoPixels: 100_000_000,
  videoBytes: 200 * MB,
  /** Delete markers count, toward this and the next. */
  accountRecords: 5_000_000,
  accountRecordBytes: 2 * 1024 * MB,
  accountMediaBytes: 10 * 1024 * MB,
} as const;
