/**
 * Has the browser save every chunk and font, or check for a new release. It
 * waits for a sign-in, so that a visitor downloads no more than the first page.
 */
export function keepAppOffline() {
  // The development server has no service worker, and private windows may not.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/sw.js').catch((error: unknown) => {
    console.warn('The app will not open offline.', error);
  });
}
