import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { play } from './simulation/play';
import { schedules } from './simulation/schedule';
import { startSimulatedServer } from './simulation/server';

// Every schedule has its own account, and none of them uses its password.
vi.mock('../server/src/accounts/passwords', () => ({
  hashPassword: async () => 'unused',
}));

const numRuns = Number(process.env.SIMULATION_RUNS ?? 60);
const seed = Number(process.env.SIMULATION_SEED ?? 1);

let server;
beforeAll(async () => void (server = await startSimulatedServer()));
afterAll(() => server.close());

const convergence = (sabotage?) =>
  fc.asyncProperty(schedules, (schedule) => play(server, schedule, sabotage));

test(
  `three devices converge and keep every change, in ${numRuns} schedules`,
  { timeout: 60_000 + numRuns * 2_000 },
  () => fc.assert(convergence(), { seed, numRuns }),
);

const FAULTS = {
  'takes any answer as one for the newest version'(replica) {
    const { acknowledge } = replica;
    replica.acknowledge = async (sent, results, cursor) => {
      const queued = new Map();
      for await (const changes of replica.pending()) {
        for (const change of changes) queued.set(change.id, change);
      }
      await acknowledge(
        sent.map((one) => queued.get(one.id) ?? one),
        results,
        cursor,
      );
    };
  },
  'saves the cursor before the page'(replica) {
    const { applyPage } = replica;
    replica.applyPage = (page) =>
      replica.acknowledge([], [], page.cursor).then(() => applyPage(page));
  },
  'sends nothing back after a restore'(replica) {
    replica.startOver = () =>
      replica.applyPage({ changes: [], hasMore: false });
  },
  'dates whole records, not their fields'(replica) {
    const { applyPage } = replica;
    replica.applyPage = (page) =>
      applyPage({
        ...page,
        changes: page.changes.map((change) => {
          const stamp = Date.parse(change.updatedAt);
          const fields = Object.keys(change.data ?? {});
          const fieldStamps = Object.fromEntries(
            fields.map((name) => [name, stamp]),
          );
          return { ...change, fieldStamps };
        }),
      });
  },
  'pushes without saying what it has seen'(_, transport) {
    const { push } = transport;
    transport.push = (changes) => push(changes);
  },
};

const step = (action, device, fields = {}) => ({
  action,
  device,
  pick: 0,
  field: 0,
  ...fields,
});

/** Played first: chance would take minutes to find these two narrow windows. */
const RACES = [
  [step('edit', 0), step('network', 0), step('edit', 0), step('network', 0)],
  [
    step('edit', 0),
    step('sync', 0),
    step('dieAtNextCommit', 1, { when: 'afterCommit' }),
  ],
];

test.each(Object.keys(FAULTS))('it catches an engine that %s', async (name) => {
  const outcome = await fc.check(convergence(FAULTS[name]), {
    seed: 1,
    numRuns: 300,
    examples: RACES.map((schedule) => [schedule]),
    endOnFailure: true,
  });
  expect(outcome.errorInstance?.name).toBe('AssertionError');
});
