import { DAY, startOfLocalDay } from '@reef/core/time/zoned';
import { useState } from 'react';
import {
  hasEarlier,
  JOURNAL_KINDS,
  loadJournal,
} from '@/lib/journal/loadJournal';
import { useClock } from './clock';
import { useStoreQuery } from './store';

const FIRST_DAYS = 90;
const MORE_DAYS = 365;

/** The newest part of a tank's journal, with a way to lengthen it while there may be more. */
export function useRecentJournal(tankId: string) {
  const { now, timeZone } = useClock();
  const [days, setDays] = useState(FIRST_DAYS);
  const from = startOfLocalDay(now, days, timeZone);
  const query = useStoreQuery(
    JOURNAL_KINDS,
    ['recentJournal', tankId, from, timeZone],
    async (store) => ({
      from,
      entries: (
        await loadJournal(store, tankId, { from, to: Infinity }, timeZone)
      ).entries,
      hasEarlier: await hasEarlier(store, tankId, from),
    }),
    { keepPrevious: true },
  );
  return { query, showEarlier: () => setDays(days + MORE_DAYS) };
}

/** Whole days, so that a span that follows the clock isn't read each minute. */
export function useJournal(
  tankId: string,
  from: number,
  to: number,
  enabled = true,
) {
  const { timeZone } = useClock();
  const span = {
    from: Math.floor(from / DAY) * DAY,
    to: (Math.floor(to / DAY) + 1) * DAY,
  };
  return useStoreQuery(
    JOURNAL_KINDS,
    ['journal', tankId, span, timeZone],
    (store) => loadJournal(store, tankId, span, timeZone),
    { enabled },
  ).data;
}
