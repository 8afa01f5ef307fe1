import {
  inCatalogueOrder,
  type Parameter,
} from '@reef/core/parameters/catalogue';
import {
  chooseEntryUnit,
  entryUnit,
  type Unit,
} from '@reef/core/parameters/units';
import { usualParameterKeys } from '@reef/core/parameters/usualParameters';
import type { ValueRow } from '@reef/core/parameters/valueRows';
import { useCallback, useMemo } from 'react';
import type { SeriesHead } from '@/lib/store/recordStore';
import { useCatalogue } from './catalogue';
import { useSettings, useUpdateSettings } from './settings';

const lastAt = ({ newest }: SeriesHead) => Date.parse(newest.takenAt);

/** The blank rows of a new test, from what a tank's history shows of the keeper. */
export function useNewTest(heads: SeriesHead[], askedKey?: string) {
  const catalogue = useCatalogue();
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();

  const rows = useMemo(() => {
    const tested = heads
      .filter(({ source }) => source === 'manual')
      .map((head) => ({ ...head, lastAt: lastAt(head) }));
    const keys = new Set(usualParameterKeys(tested));
    if (askedKey) keys.add(askedKey);
    const known = [...keys].filter((key) => !catalogue.get(key).isUnknown);
    const blanks = known.map((paramKey): ValueRow => ({
      paramKey,
      text: '',
      unitId: entryUnit(catalogue.get(paramKey), settings).id,
    }));
    return inCatalogueOrder(blanks, catalogue);
  }, [heads, askedKey, catalogue, settings]);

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
