import { useState } from 'react';
import { useStoreQuery } from './store';

const FIRST_ROWS = 5;
const MORE_ROWS = 30;

/** The head of a log, with a way to lengthen it while there is more. */
export function useNewest<K extends 'taskCompletion' | 'doseLog'>(
  kind: K,
  tankId: string | undefined,
) {
  const [count, setCount] = useState(FIRST_ROWS);
  const { data = [] } = useStoreQuery(
    [kind],
    ['newest', kind, tankId, count],
    (store) => store.list(kind, { tankId, limit: count + 1 }),
    { keepPrevious: true },
  );
  return {
    rows: data.slice(0, count),
    showMore:
      data.length > count ? () => setCount(count + MORE_ROWS) : undefined,
  };
}
