import { displayUnit } from '@reef/core/parameters/units';
import type { Parameter } from '@reef/core/parameters/catalogue';
import {
  isDatedAhead,
  type JudgedReading,
  judgeTank,
} from '@reef/core/verdict/verdict';
import { SOURCE_NAMES } from '@reef/core/verdict/wording';
import { useCallback, useMemo } from 'react';
import { recentReadings } from '@/lib/verdict/recentReadings';
import { useCatalogue, useTargets } from './parameters';
import { useClock } from './clock';
import { useRecords } from './records';
import { useSettings } from './settings';
import { useStoreQuery } from './store';

/** `verdicts` is undefined until `query` has its answer. */
export function useVerdicts(tankId: string) {
  const catalogue = useCatalogue();
  const targetOf = useTargets(tankId);
  const clock = useClock();
  const query = useStoreQuery(
    ['reading', 'parameterDef'],
    ['recentReadings', tankId],
    (store) => recentReadings(store, tankId),
  );
  const verdicts = useMemo(
    () => query.data && judgeTank(query.data, catalogue, targetOf, clock),
    [query.data, catalogue, targetOf, clock],
  );
  const datedAhead = useMemo(
    () =>
      (query.data ?? [])
        .filter((each) => !each.dayCount && isDatedAhead(each, clock.now))
        .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt)),
    [query.data, clock],
  );
  return { query, verdicts, datedAhead };
}

export const useUnit = (parameter: Parameter) =>
  displayUnit(parameter, useSettings());

/** Names a series: "Test", "Lab", or the controller's own name. */
export function useSourceNamer() {
  const { data: links } = useRecords('controllerLink');
  return useCallback(
    ({
      source,
      controllerId,
    }: Pick<JudgedReading, 'source' | 'controllerId'>) =>
      links?.find(({ id }) => id === controllerId)?.name ||
      SOURCE_NAMES[source],
    [links],
  );
}
