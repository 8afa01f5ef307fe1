import { cycleStage } from '@reef/core/parameters/cycle';
import { formatReading, withUnit } from '@reef/core/parameters/format';
import { CYCLE_KEYS } from '@reef/core/parameters/tankKinds';
import { displayUnit } from '@reef/core/parameters/units';
import { momentText } from '@reef/core/time/dateText';
import { MINUTE } from '@reef/core/time/zoned';
import { confirm } from '@/lib/feedback/confirm';
import { type Clash, planTest, type TestEdit } from '@/lib/readings/testEdits';
import type { RecordStore } from '@/lib/store/recordStore';
import { useClock } from './clock';
import { useCatalogue } from './parameters';
import { useSettings } from './settings';
import { useStoreQuery } from './store';
import { useTank } from './tanks';

/** Plans a test's writes. There are none if the keeper would rather change its time. */
export function usePlanTest() {
  const catalogue = useCatalogue();
  const settings = useSettings();

  function askToCombine({ other, replaced }: Clash) {
    const lost = replaced.map((reading) => {
      const parameter = catalogue.get(reading.paramKey);
      const unit = displayUnit(parameter, settings);
      return `${parameter.label} ${withUnit(formatReading(reading, unit), unit)}`;
    });
    const outcome =
      lost.length > 0
        ? `Combining them replaces its ${lost.join(', ')}.`
        : 'Combining them keeps every value of both.';
    return confirm({
      title: 'Combine two tests?',
      message: `There is already a test on ${momentText(other[0]!.takenAt)}. ${outcome}`,
      confirmLabel: 'Combine',
      cancelLabel: 'Change the time',
      destructive: lost.length > 0,
    });
  }

  return async (edit: TestEdit, store: RecordStore) => {
    const plan = () => planTest(store, edit, catalogue);
    const planned = await plan();
    if (!planned.clash) return planned;
    // Planned again, as sync may have brought more while the question was up.
    return (await askToCombine(planned.clash)) ? plan() : undefined;
  };
}

/** Of each parameter: months of daily tests, which is longer than any cycle. */
const CYCLE_TESTS = 150;

/** Undefined for a tank that is not cycling. */
export function useCycleStage(tankId: string) {
  const isCycling = useTank(tankId)?.kind === 'cycling';
  const { now } = useClock();
  const { data } = useStoreQuery(
    ['reading'],
    ['cycle', tankId],
    (store) =>
      Promise.all(
        CYCLE_KEYS.map((paramKey) =>
          store.readings({
            tankId,
            paramKey,
            source: 'manual',
            limit: CYCLE_TESTS,
          }),
        ),
      ),
    { enabled: isCycling },
  );
  return isCycling && data ? cycleStage(data.flat(), now + MINUTE) : undefined;
}
