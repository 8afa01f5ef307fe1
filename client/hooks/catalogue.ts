import {
  createCatalogue,
  type Parameter,
} from '@reef/core/parameters/catalogue';
import { targetFor } from '@reef/core/parameters/targets';
import { useMemo } from 'react';
import { useRecords } from './records';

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
