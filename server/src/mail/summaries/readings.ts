import { setImmediate } from 'node:timers/promises';
import type { Catalogue } from '@reef/core/parameters/catalogue';
import { exactValue } from '@reef/core/parameters/exactValue';
import { targetFor } from '@reef/core/parameters/targets';
import { type Clock, DAY } from '@reef/core/time/zoned';
import {
  dayReading,
  type JudgedReading,
  LOOK_BACK,
  seriesName,
} from '@reef/core/verdict/series';
import { TREND_DAYS } from '@reef/core/verdict/trend/trend';
import {
  isDatedAhead,
  judgeParameter,
  type Verdict,
} from '@reef/core/verdict/verdict';
import type { Account, Context } from '../../app/context';
import { latestRecords, scanRecords } from '../../records/scan';

/** Lab results, which stay fresh the longest, go stale at this age. */
export const READING_DAYS = 120;
/** A test this old can still be fresh, and its trend looks back from then. */
const FRESH_DAYS = 35;

/** Enough for 20 sensors that are read every 15 minutes. */
const TANK_BYTES = 128 * 1024 * 1024;
const MOST_SERIES = 8;
/** Enough for a controller's `LOOK_BACK`, with every interval's extremes. */
const MOST_SINGLES = 5_000;

/** Gathers one series' newest readings and daily means, in any order. */
function gatherSeries() {
  let singles: { time: number; reading: JudgedReading }[] = [];
  const days = new Map<number, { sum: number; count: number }>();

  function dropOldest() {
    const { time, reading } = singles.sort((a, b) => b.time - a.time)[0]!;
    singles = singles
      .slice(0, MOST_SINGLES)
      .filter((single) => time - single.time <= LOOK_BACK[reading.source]);
    return { time, reading };
  }

  return {
    add(reading: JudgedReading) {
      const time = Date.parse(reading.takenAt);
      if (singles.push({ time, reading }) > 2 * MOST_SINGLES) dropOldest();
      const day = Math.floor(time / DAY) * DAY;
      const { sum, count } = days.get(day) ?? { sum: 0, count: 0 };
      days.set(day, { sum: sum + exactValue(reading), count: count + 1 });
    },
    readings(now: number): JudgedReading[] {
      const newest = dropOldest();
      if (now - newest.time > READING_DAYS * DAY) return [];
      return [
        ...singles.map(({ reading }) => reading),
        ...[...days].map(([day, { sum, count }]) =>
          dayReading(newest.reading, { day, mean: sum / count, count }),
        ),
      ];
    },
  };
}

/** Leaves out notes and unknown fields, which can be most of a record. */
const figuresOf = (reading: JudgedReading): JudgedReading => ({
  id: reading.id,
  paramKey: reading.paramKey,
  value: reading.value,
  takenAt: reading.takenAt,
  source: reading.source,
  controllerId: reading.controllerId,
  belowDetection: reading.belowDetection,
  entered: reading.entered && {
    value: reading.entered.value,
    unit: reading.entered.unit,
  },
});

/** A tank's verdicts as its devices have them, from a read of bounded size. */
export async function judgeStoredTank(
  context: Context,
  account: Account,
  tankId: string,
  { catalogue, clock }: { catalogue: Catalogue; clock: Clock },
) {
  const byParameter = new Map(
    catalogue.all.map(({ key }) => [
      key,
      new Map<string, ReturnType<typeof gatherSeries>>(),
    ]),
  );
  for await (const batch of scanRecords(context, account, 'reading', {
    tankId,
    from: clock.now - (FRESH_DAYS + TREND_DAYS) * DAY,
    mostBytes: TANK_BYTES,
  })) {
    for (const reading of batch) {
      const series = byParameter.get(reading.paramKey);
      if (!series || isDatedAhead(reading, clock.now)) continue;
      const name = seriesName(reading);
      if (!series.has(name) && series.size < MOST_SERIES)
        series.set(name, gatherSeries());
      series.get(name)?.add(figuresOf(reading));
    }
  }

  const targets = await latestRecords(context, account, 'tankTarget', {
    tankId,
    most: 2 * catalogue.all.length,
  });
  const verdicts: Verdict[] = [];
  for (const parameter of catalogue.all) {
    const series = [...byParameter.get(parameter.key)!.values()];
    if (series.length === 0) continue;
    await setImmediate();
    const verdict = judgeParameter(
      series.flatMap((one) => one.readings(clock.now)),
      parameter,
      targetFor(parameter, targets),
      clock,
    );
    if (verdict) verdicts.push(verdict);
  }
  return verdicts;
}
