import type { Page } from '@playwright/test';

/** Every key and value that the page's origin holds, with bytes read as text. */
export const dumpBrowserStorage = (page: Page) =>
  page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>(
        (resolve) => (request.onsuccess = () => resolve(request.result)),
      );
    const held: unknown[] = [{ ...localStorage }, { ...sessionStorage }];
    for (const { name } of await indexedDB.databases()) {
      const db = await result(indexedDB.open(name!));
      for (const table of db.objectStoreNames) {
        const store = db.transaction(table).objectStore(table);
        held.push(
          await Promise.all([
            result(store.getAllKeys()),
            result(store.getAll()),
          ]),
        );
      }
      db.close();
    }
    return JSON.stringify(held, (_, value) =>
      value instanceof ArrayBuffer || ArrayBuffer.isView(value)
        ? new TextDecoder().decode(value)
        : value,
    );
  });

/** Waits until the service worker has saved the app and serves this page. */
export const appIsSaved = (page: Page) =>
  page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
  );

/** Chromium checks a quota again only when a write exceeds the room it knew of. */
export const overfill = (page: Page, bytes: number) =>
  page.evaluate(
    (size) =>
      new Promise<void>((resolve, reject) => {
        const request = indexedDB.open('ballast');
        request.onupgradeneeded = () =>
          request.result
            .createObjectStore('ballast')
            .put(new Uint8Array(size), 1);
        request.onerror = () => resolve();
        request.onsuccess = () => reject(new Error('The ballast fitted'));
      }),
    bytes,
  );
