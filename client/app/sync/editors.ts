import type { Change } from '@reef/core/sync/protocol';
import type { useGo } from '@/hooks/navigation';

/** A way to the screen where a record is edited, if it has one. */
export function editorOf(
  { id, type, data }: Change,
  go: ReturnType<typeof useGo>,
) {
  if (!data) return undefined;
  if (type === 'tank') return () => go.to('TankForm', { tankId: id });
  return undefined;
}
