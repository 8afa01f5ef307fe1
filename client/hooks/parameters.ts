import {
  createCatalogue,
  type Parameter,
} from '@reef/core/parameters/catalogue';
import {
  isSameTarget,
  type Target,
  targetFor,
} from '@reef/core/parameters/targets';
import { targetId } from '@reef/core/records/ids';
import { useMemo } from 'react';
import { toast } from '@/lib/feedback/toast';
import type { Write } from '@/lib/store/recordStore';
import { useRecords, useWrite } from './records';

export function useCatalogue() {
  const { data } = useRecords('parameterDef');
  return useMemo(() => createCatalogue(data), [data]);
}

/** Every tank's targets are few, and the shell loads them before any screen. */
export function useTargets(tankId: string | undefined) {
  const { data } = useRecords('tankTarget');
  return useMemo(() => {
    const records = data?.filter((target) => target.tankId === tankId) ?? [];
    return (parameter: Parameter) => targetFor(parameter, records);
  }, [data, tankId]);
}

/** The writes that set a tank's targets, and their undo. The default needs no record. */
export function useTargetWrites() {
  const records = useRecords('tankTarget').data ?? [];

  return (tankId: string, targets: [Parameter, Target][]) => {
    const writes: Write[] = [];
    const undo: Write[] = [];
    for (const [parameter, { min, max }] of targets) {
      const paramKey = parameter.key;
      const before = records.find(
        (each) => each.tankId === tankId && each.paramKey === paramKey,
      );
      if (isSameTarget(before ?? parameter, { min, max })) continue;
      const record = {
        kind: 'tankTarget',
        id: before?.id ?? targetId(tankId, paramKey),
      } as const;
      const removal = { ...record, deleted: true } as const;
      writes.push(
        isSameTarget(parameter, { min, max })
          ? removal
          : { ...record, data: { tankId, paramKey, min, max } },
      );
      undo.push(before ? { ...record, data: before } : removal);
    }
    return { writes, undo };
  };
}

export function useSetTargets(tankId: string) {
  const targetWrites = useTargetWrites();
  const write = useWrite();

  return (
    targets: [Parameter, Target][],
    done: string,
    onSuccess?: () => void,
  ) => {
    const { writes, undo } = targetWrites(tankId, targets);
    if (writes.length > 0)
      return write.mutate({ writes, undo, done }, { onSuccess });
    toast.success('Nothing to change');
    onSuccess?.();
  };
}
