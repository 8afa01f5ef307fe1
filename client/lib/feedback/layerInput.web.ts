import { catchBrowserBack } from './browserBack';
import { dismissTopLayer, PAGE_ID, topLayer, useLayers } from './layers';

const openers = new Map<string, HTMLElement | null>();

// Not through props: they land a render later, after a screen has tried to focus a field.
useLayers.subscribe((now, before) => {
  const top = topLayer(now);
  const previous = topLayer(before);
  if (top?.id === previous?.id) return;
  const isOpening = top && !openers.has(top.id);
  if (isOpening) openers.set(top.id, document.activeElement as HTMLElement);
  for (const id of [PAGE_ID, ...now.layers.map((layer) => layer.id)]) {
    const isCovered = id !== (top?.id ?? PAGE_ID);
    document.getElementById(id)?.toggleAttribute('inert', isCovered);
  }
  if (previous && !isOpening) {
    openers.get(previous.id)?.focus({ preventScroll: true });
    openers.delete(previous.id);
  }
});

// A text field stops `keydown` from bubbling.
document.addEventListener('keyup', ({ key }) => {
  if (key === 'Escape') dismissTopLayer();
});

if ('navigation' in window) catchBrowserBack();

export const reachProps = () => ({});

/** A field that has taken the focus keeps it. */
export function focusLayer(layer: HTMLElement | null) {
  if (!layer || layer.contains(document.activeElement)) return;
  layer.tabIndex = -1;
  layer.focus({ preventScroll: true });
}
