import type { ReactNode } from 'react';
import { create } from 'zustand';

/** A sheet or a dialog, drawn over the page. */
export interface LayerEntry {
  id: string;
  kind: 'sheet' | 'dialog';
  label: string;
  content: ReactNode;
  /** The keeper asks to close it. */
  onDismiss: () => unknown;
  /** Its content threw. */
  onError: (error: Error) => void;
  /** It has been closed, and is on its way out. */
  leaving?: boolean;
}

interface Layers {
  /** From the bottom up. */
  layers: LayerEntry[];
}

export const useLayers = create<Layers>(() => ({ layers: [] }));

export const PAGE_ID = 'layer-page';

/** The one layer that takes touches and keys. */
export const topLayer = ({ layers }: Layers = useLayers.getState()) =>
  layers.filter(({ leaving }) => !leaving).at(-1);

export const dismissTopLayer = () => topLayer()?.onDismiss();

const change = (next: (layers: LayerEntry[]) => LayerEntry[]) =>
  useLayers.setState(({ layers }) => ({ layers: next(layers) }));

export const showLayer = (shown: LayerEntry) =>
  change((layers) =>
    layers.some(({ id }) => id === shown.id)
      ? layers.map((layer) => (layer.id === shown.id ? shown : layer))
      : [...layers, shown],
  );

export const closeLayer = (id: string) =>
  change((layers) =>
    layers.map((layer) =>
      layer.id === id ? { ...layer, leaving: true } : layer,
    ),
  );

export const removeLayer = (id: string) =>
  change((layers) => layers.filter((layer) => layer.id !== id));
