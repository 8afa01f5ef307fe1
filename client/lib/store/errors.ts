/** A refusal by the device's store, worded for the keeper. */
export class StoreError extends Error {
  override name = 'StoreError';
}

export function notSaved(cause: unknown) {
  const isFull = /quota|is full|no space/i.test(String(cause));
  return new StoreError(
    isFull
      ? 'Not saved: this device is out of storage space. Free some space and try again.'
      : `Not saved: this device's storage failed (${String(cause)}). Try again.`,
    { cause },
  );
}
