import { expect, test } from 'vitest';
import { loadHistoryPage } from './history';

const HOUR = 3_600_000;

const series = (source, times, width, step) =>
  Array.from({ length: times * width }, (_, index) => ({
    id: `${source}${index}`,
    paramKey: `p${index % width}`,
    source,
    takenAt: new Date(Math.floor(index / width) * step).toISOString(),
  }));

function storeOf(readings) {
  const newestFirst = readings.toReversed();
  const store = {
    handedOut: 0,
    async readings({
      source,
      paramKey,
      from = -Infinity,
      to = Infinity,
      limit,
    }) {
      const found = newestFirst
        .filter(
          (each) =>
            each.source === source && (!paramKey || each.paramKey === paramKey),
        )
        .filter(
          ({ takenAt }) =>
            Date.parse(takenAt) >= from && Date.parse(takenAt) < to,
        )
        .slice(0, limit);
      store.handedOut += found.length;
      return found;
    },
  };
  return store;
}

async function allGroups(store, filter) {
  const groups = [];
  let before;
  do {
    const page = await loadHistoryPage(store, filter, before);
    groups.push(...page.groups);
    before = page.before;
  } while (before !== undefined);
  return groups;
}

const HISTORY = [
  ...series('manual', 90, 7, 24 * HOUR),
  ...series('icp', 3, 120, 720 * HOUR),
  ...series('controller', 2000, 3, HOUR),
];

test('pages hold every test and report once, whole and newest first', async () => {
  const groups = await allGroups(storeOf(HISTORY), {});
  const sizes = (source) =>
    groups
      .filter((group) => group.source === source)
      .map(({ readings }) => readings.length);
  expect(sizes('manual')).toEqual(Array(90).fill(7));
  expect(sizes('icp')).toEqual([120, 120, 120]);
  expect(sizes('controller')).toEqual([]);
  const times = groups.map(({ time }) => time);
  expect(times).toEqual(times.toSorted((a, b) => b - a));
});

test('a page reads little more than it shows', async () => {
  const store = storeOf(HISTORY);
  const { groups } = await loadHistoryPage(store, { source: 'controller' });
  expect(groups).toHaveLength(34);
  expect(store.handedOut).toBe(103);
});

test('a parameter filter keeps only that parameter', async () => {
  const groups = await allGroups(storeOf(HISTORY), {
    paramKey: 'p2',
    source: 'manual',
  });
  expect(
    groups.flatMap(({ readings }) => readings.map(({ paramKey }) => paramKey)),
  ).toEqual(Array(90).fill('p2'));
});
