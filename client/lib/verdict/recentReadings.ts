import { createCatalogue } from '@reef/core/parameters/catalogue';
import { correctedNow, DAY } from '@reef/core/time/zoned';
import {
  dayReading,
  isStale,
  type JudgedReading,
  LOOK_BACK,
} from '@reef/core/verdict/series';
import { TREND_DAYS } from '@reef/core/verdict/trend/trend';
import { isDatedAhead } from '@reef/core/verdict/verdict';
import type { RecordStore, SeriesHead } from '../store/recordStore';

/**
 * All that a tank's verdicts can depend on, however long its history is, and
 * every reading that is dated ahead.
 */
export async function recentReadings(store: RecordStore, tankId: string) {
  const [heads, customDefs] = await Promise.all([
    store.seriesHeads(tankId),
    store.list('parameterDef'),
  ]);
  const catalogue = createCatalogue(customDefs);
  const now = correctedNow();

  async function readSeries(head: SeriesHead): Promise<JudgedReading[]> {
    const { paramKey, source, controllerId } = head;
    const series = { paramKey, source, controllerId };
    const hasAhead = isDatedAhead(head.newest, now);
    const [newest] = hasAhead
      ? await store.readings({ tankId, ...series, to: now + 1, limit: 1 })
      : [head.newest];
    const time = newest ? Date.parse(newest.takenAt) : now;
    if (source === 'icp' || isStale(time, catalogue.get(paramKey), now)) {
      return hasAhead
        ? store.readings({ tankId, ...series, from: time })
        : [head.newest];
    }
    const [readings, days] = await Promise.all([
      store.readings({ tankId, ...series, from: time - LOOK_BACK[source] }),
      source === 'controller'
        ? store.daySummaries(tankId, series, {
            from: time - TREND_DAYS * DAY,
            to: time - DAY,
          })
        : [],
    ]);
    return [...readings, ...days.map((day) => dayReading(series, day))];
  }

  return (await Promise.all(heads.map(readSeries))).flat();
}
