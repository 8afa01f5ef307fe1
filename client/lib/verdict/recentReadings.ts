import { createCatalogue } from '@reef/core/parameters/catalogue';
import { isStale, LOOK_BACK } from '@reef/core/verdict/verdict';
import type { RecordStore } from '../store/recordStore';

/** All that a tank's verdicts can depend on, however long its history is. */
export async function recentReadings(store: RecordStore, tankId: string) {
  const [heads, customDefs] = await Promise.all([
    store.seriesHeads(tankId),
    store.list('parameterDef'),
  ]);
  const catalogue = createCatalogue(customDefs);
  const series = await Promise.all(
    heads.map(({ paramKey, source, controllerId, newest }) => {
      const time = Date.parse(newest.takenAt);
      return source === 'icp' ||
        isStale(time, catalogue.get(paramKey), Date.now())
        ? [newest]
        : store.readings({
            tankId,
            paramKey,
            source,
            controllerId,
            from: time - LOOK_BACK[source],
          });
    }),
  );
  return series.flat();
}
