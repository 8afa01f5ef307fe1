import { displayUnit } from '@reef/core/parameters/units';
import type { Parameter } from '@reef/core/parameters/catalogue';
import {
  isDatedAhead,
  type JudgedReading,
  judgeTank,
} from '@reef/core/verdict/verdict';
import { SOURCE_NAMES } from '@reef/core/verdict/wording';
import { useCallback } from 'react';
import { recentReadings } from '@/lib/verdict/recentReadings';
import { judgeOnce, rememberingJudge } from '@/lib/verdict/rememberingJudge';
import { useCatalogue, useTargets } from './parameters';
import { useClock } from './clock';
import { useRecords } from './records';
import { useSettings } from './settings';
import { useStoreQuery } from './store';

export const useRecentReadings = (tankId: string | undefined) =>
  useStoreQuery(
    ['reading', 'parameterDef'],
    ['recentReadings', tankId],
    (store) => recentReadings(store, tankId!),
    { enabled: !!tankId },
  );

/** `verdicts` is undefined until `query` has its answer. */
export function useVerdicts(tankId: string) {
  const catalogue = useCatalogue();
  const targetOf = useTargets(tankId);
  const clock = useClock();
  const inputs = [
    useRecords('parameterDef').data,
    useRecords('tankTarget').data,
    clock,
  ];
  const query = useRecentReadings(tankId);
  const readings = query.data;
  const judged =
    readings &&
    judgeOnce(readings, inputs, () => ({
      verdicts: judgeTank(
        readings,
        catalogue,
        targetOf,
        clock,
        rememberingJudge(tankId),
      ),
      datedAhead: readings
        .filter((each) => !each.dayCount && isDatedAhead(each, clock.now))
        .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt)),
    }));
  return {
    query,
    verdicts: judged?.verdicts,
    datedAhead: judged?.datedAhead ?? [],
  };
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
