import { FiberProvider } from 'its-fine';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { reachProps } from '@/lib/feedback/layerInput';
import { PAGE_ID, topLayer, useLayers } from '@/lib/feedback/layers';
import { ConfirmDialog } from './ConfirmDialog';
import { LayerFrame } from './LayerFrame';
import { ToastHost } from './ToastHost';

function LayerFrames() {
  const state = useLayers();
  const top = topLayer(state);
  return state.layers.map((layer) => (
    <LayerFrame key={layer.id} layer={layer} isTop={layer === top} />
  ));
}

/** Draws the page, then every sheet and dialog over it, then the toast. */
export function Overlays({ children }: { children: ReactNode }) {
  const isCovered = useLayers((state) => !!topLayer(state));
  return (
    <FiberProvider>
      <View id={PAGE_ID} className="flex-1" {...reachProps(!isCovered)}>
        {children}
      </View>
      <ConfirmDialog />
      <LayerFrames />
      <ToastHost overSheet={isCovered} />
    </FiberProvider>
  );
}
