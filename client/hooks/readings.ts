import {
  inCatalogueOrder,
  type Parameter,
} from '@reef/core/parameters/catalogue';
import type { Match } from '@reef/core/parameters/search';
import { CYCLE_KEYS } from '@reef/core/parameters/tankKinds';
import {
  chooseEntryUnit,
  entryUnit,
  type Unit,
} from '@reef/core/parameters/units';
import { usualParameterKeys } from '@reef/core/parameters/usualParameters';
import {
  isFilled,
  matchedRow,
  needsAttention,
  overlayRows,
  readRow,
  rowKey,
  type ValueRow,
} from '@reef/core/parameters/valueRows';
import { correctedNow } from '@reef/core/time/zoned';
import { isTracked } from '@reef/core/verdict/attention';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, Platform, type TextInput, type View } from 'react-native';
import { type HistoryFilter, loadHistoryPage } from '@/lib/readings/history';
import { readTest } from '@/lib/readings/testEdits';
import type { Saved, SeriesHead } from '@/lib/store/recordStore';
import { useAlertSettings } from './alerts';
import type { Draft } from './drafts';
import { useCatalogue } from './parameters';
import { useSettings, useUpdateSettings } from './settings';
import { useStore, useStoreQuery } from './store';

export const useSeriesHeads = (tankId: string) =>
  useStoreQuery(['reading'], ['seriesHeads', tankId], (store) =>
    store.seriesHeads(tankId),
  );

/** The readings of the test taken at `time`. */
export const useTest = (tankId: string, time: number) =>
  useStoreQuery(['reading'], ['test', tankId, time], (store) =>
    readTest(store, tankId, time),
  );

/** Pages of history, from the newest that is earlier than `before`. */
export function useHistory(filter: HistoryFilter, before?: number) {
  const store = useStore();
  return useInfiniteQuery({
    queryKey: ['store', 'history', filter, before],
    queryFn: ({ pageParam }) => loadHistoryPage(store, filter, pageParam),
    initialPageParam: before,
    getNextPageParam: (page) => page.before,
    meta: { kinds: ['reading'] },
    staleTime: Infinity,
    // A change rereads every page held, so a list that is left holds none.
    gcTime: 0,
  });
}

const lastAt = ({ newest }: SeriesHead) => Date.parse(newest.takenAt);

/** The blank rows of a new test, from what a tank's history shows of the keeper. */
export function useNewTest(
  tank: Saved<'tank'>,
  heads: SeriesHead[],
  askedKey?: string,
) {
  const catalogue = useCatalogue();
  const settings = useSettings();
  const alertSettings = useAlertSettings(tank.id);
  const { mutate: updateSettings } = useUpdateSettings();

  const [openedAt] = useState(correctedNow);

  const rows = useMemo(() => {
    const tested = heads
      .filter(({ source }) => source === 'manual')
      // A test that is dated ahead must not make the others look abandoned.
      .map((head) => ({ ...head, lastAt: Math.min(lastAt(head), openedAt) }));
    const usual = usualParameterKeys(tested, tank);
    const keys = new Set(usual.filter((key) => isTracked(key, alertSettings)));
    if (askedKey) keys.add(askedKey);
    const known = [...keys].filter((key) => !catalogue.get(key).isUnknown);
    const blanks = known.map((paramKey): ValueRow => ({
      paramKey,
      text: '',
      unitId: entryUnit(catalogue.get(paramKey), settings).id,
    }));
    const leading = tank.kind === 'cycling' ? CYCLE_KEYS : [];
    const leads = ({ paramKey }: ValueRow) => leading.includes(paramKey);
    return [
      ...blanks.filter(leads),
      ...inCatalogueOrder(
        blanks.filter((row) => !leads(row)),
        catalogue,
      ),
    ];
  }, [tank, heads, openedAt, askedKey, catalogue, settings, alertSettings]);

  return {
    rows,
    /** The last test by hand, as that is what the same kit is compared with. */
    previousOf(paramKey: string) {
      const series = heads
        .filter((head) => head.paramKey === paramKey)
        .sort((a, b) => lastAt(b) - lastAt(a));
      return (series.find(({ source }) => source === 'manual') ?? series[0])
        ?.newest;
    },
    rememberUnit: useCallback(
      (parameter: Parameter, unit: Unit) =>
        updateSettings(chooseEntryUnit(parameter, unit, settings)),
      [settings, updateSettings],
    ),
  };
}

/** Only what was typed. The form lays it over what it would otherwise show. */
export interface RowsDraft {
  rows?: ValueRow[];
  /** When the first of its values was typed. */
  typedAt?: number;
}

/** Keeps its identity, so that a keystroke draws only its own row again. */
export const useRowChange = ({ change }: Pick<Draft<RowsDraft>, 'change'>) =>
  useCallback(
    (...changed: ValueRow[]) => {
      const now = correctedNow();
      change(({ rows = [], typedAt }) => ({
        typedAt: rows.some(isFilled) ? typedAt : now,
        rows: overlayRows(rows, changed),
      }));
    },
    [change],
  );

export interface RowFocus {
  register(key: string, input: TextInput | null): void;
  /** Focuses a row now, or as soon as it is on screen. */
  focus(key: string): void;
  moveOnFrom(key: string): void;
}

/** Moves the cursor through a form's rows, which are given as they are shown. */
export function useRowFocus(rows: ValueRow[], fromLab = false) {
  const catalogue = useCatalogue();
  const saveButton = useRef<View>(null);
  const inputs = useRef(new Map<string, TextInput>());
  const order = useRef<string[]>([]);
  const awaited = useRef<string>(undefined);

  useEffect(() => {
    order.current = rows.map(rowKey);
    const input = awaited.current && inputs.current.get(awaited.current);
    if (!input) return;
    awaited.current = undefined;
    input.focus();
  });

  const [cursor] = useState<RowFocus>(() => ({
    register(key, input) {
      if (input) inputs.current.set(key, input);
      else inputs.current.delete(key);
    },
    focus(key) {
      const input = inputs.current.get(key);
      if (input) input.focus();
      else awaited.current = key;
    },
    moveOnFrom(key) {
      const next = order.current[order.current.indexOf(key) + 1];
      if (next) inputs.current.get(next)?.focus();
      else if (Platform.OS === 'web') saveButton.current?.focus();
      else Keyboard.dismiss();
    },
  }));

  /** Takes the cursor to the first row that can't be saved, and names it. */
  function firstProblem() {
    const row = rows.find((each) =>
      needsAttention(readRow(each, catalogue.get(each.paramKey), fromLab)),
    );
    if (!row) return undefined;
    cursor.focus(rowKey(row));
    return `Check ${catalogue.get(row.paramKey).label} before saving.`;
  }

  /** Takes the cursor to a search's match, and returns its row if that changes. */
  function seek(match: Match, blank: ValueRow) {
    const shown = rows.find(({ paramKey }) => paramKey === blank.paramKey);
    const row = matchedRow(shown ?? blank, match, fromLab);
    cursor.focus(rowKey(row));
    return row.unitId === shown?.unitId ? [] : [row];
  }

  return { cursor, saveButton, firstProblem, seek };
}
