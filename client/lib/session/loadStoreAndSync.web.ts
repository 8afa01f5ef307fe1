/** Sign in needs neither the store nor sync, so a visitor doesn't download them. */
export const loadStoreAndSync = () =>
  import('./storeAndSync').catch((cause: unknown) => {
    throw new Error(
      'Needs connection. Check that you are online and try again.',
      { cause },
    );
  });
