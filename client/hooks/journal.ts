import { doseSteps } from '@reef/core/dosing/dailyDose';
import { moves } from '@reef/core/dosing/strength';
import { bearsOn } from '@reef/core/journal/entries';
import {
  DAY,
  MINUTE,
  nowInstant,
  startOfLocalDay,
} from '@reef/core/time/zoned';
import { useMemo, useState } from 'react';
import type { TimeRange } from '@/lib/charts/spans';
import { toast } from '@/lib/feedback/toast';
import {
  hasEarlier,
  JOURNAL_KINDS,
  loadJournal,
} from '@/lib/journal/loadJournal';
import { newId } from '@/lib/store/newId';
import { useClock } from './clock';
import type { Draft } from './drafts';
import { useGo } from './navigation';
import { useAction, useStoreQuery } from './store';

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

/** Over longer, the marks would run together into a bar. */
const LONGEST_CHART = 370 * DAY;

/** What a parameter's chart shows of the journal, and of each product's daily dose. */
export function useChartJournal(
  tankId: string,
  paramKey: string,
  { from, to }: TimeRange,
  enabled: boolean,
) {
  const { timeZone } = useClock();
  const isShown = enabled && to - from <= LONGEST_CHART;
  const journal = useJournal(tankId, from, to, isShown);
  return useMemo(() => {
    if (!journal || !isShown) return { flags: [], doses: [] };
    const { entries, dosing } = journal;
    // The span ends by the minute, and so before a change that was just saved.
    const span = { from, to: to + MINUTE };
    return {
      flags: entries.filter(
        (entry) =>
          entry.time >= from &&
          entry.time <= span.to &&
          bearsOn(entry, paramKey),
      ),
      doses: dosing.products
        .filter((product) => moves(product, paramKey))
        .map(({ id, name }) => ({
          id,
          name,
          steps: doseSteps(id, dosing, span, timeZone),
        }))
        .filter(({ steps }) => steps.length > 0)
        .map((dose) => ({ ...dose, hasEnded: dose.steps.at(-1)!.to < to })),
    };
  }, [journal, isShown, paramKey, from, to, timeZone]);
}

interface TypedNote {
  tankId: string;
  text: string;
  notedAt?: string;
}

/** Saves a note that was typed on another form, in place of that form's draft. */
export function useSaveNote(draft: Pick<Draft<object>, 'key' | 'forget'>) {
  const go = useGo();
  return useAction(
    async ({ notedAt = nowInstant(), ...note }: TypedNote, store) => {
      const data = { ...note, notedAt };
      await store.write(
        [{ kind: 'journalNote', id: newId(), data }],
        draft.key,
      );
      draft.forget();
    },
    (_, { tankId }) => {
      go.back();
      toast.success('Note saved', {
        label: 'Journal',
        onPress: () => go.to('Journal', { tankId }),
      });
    },
  );
}
