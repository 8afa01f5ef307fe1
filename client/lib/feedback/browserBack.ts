import { dismissTopLayer, topLayer, useLayers } from './layers';

/**
 * Makes Back dismiss the top layer. A layer has no history entry, as removing
 * one races with the navigator's own steps. Instead the step back is undone,
 * unseen by the navigator, whose listener must be added after this one.
 */
export function catchBrowserBack() {
  const here = () => navigation.currentEntry!;
  let returnTo: string | undefined;
  /** A second entry for the app's first page, from which Back would leave the app. */
  let spare: string | undefined;

  useLayers.subscribe((now, before) => {
    const isOpening = topLayer(now)?.kind === 'sheet' && !topLayer(before);
    if (!isOpening || navigation.entries()[here().index - 1]?.sameDocument)
      return;
    spare = here().key;
    history.pushState(history.state, '');
  });

  navigation.addEventListener('navigate', (event) => {
    const isKeepersStep =
      event.navigationType === 'traverse' && event.userInitiated;
    if (isKeepersStep && event.destination.sameDocument && topLayer())
      returnTo ??= here().key;
  });

  addEventListener('popstate', (event) => {
    if (returnTo) {
      event.stopImmediatePropagation();
      if (here().key !== returnTo) return void navigation.traverseTo(returnTo);
      returnTo = undefined;
      dismissTopLayer();
    } else if (here().key === spare) {
      spare = undefined;
      history.back();
    }
  });
}
