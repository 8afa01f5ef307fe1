import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastHost } from './ToastHost';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * A modal covers all that is outside it, and iOS opens a second one only from
 * within the first. So each layer has this, and only the top one shows.
 */
export function Overlays({ base }: { base?: boolean }) {
  const id = useId();
  const isTop = useLayers(({ ids }) => ids.at(-1) === id);

  useEffect(() => {
    useLayers.setState(({ ids }) => ({
      ids: base ? [id, ...ids] : [...ids, id],
    }));
    return () =>
      useLayers.setState(({ ids }) => ({
        ids: ids.filter((other) => other !== id),
      }));
  }, [id, base]);

  return (
    isTop && (
      <>
        <ConfirmDialog />
        <ToastHost overSheet={!base} />
      </>
    )
  );
}
