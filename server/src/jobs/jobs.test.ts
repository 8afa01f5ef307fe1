import { expect, test, vi } from 'vitest';
import { HOUR, MINUTE } from '@reef/core/time/zoned';
import { SUBJECTS } from '../app/subjects';
import { serverForTest } from '../testing/forTest';

const withJob = (run, env = {}) =>
  serverForTest({
    env: { ...env, LOG_LEVEL: 'silent' },
    subjects: [
      ...SUBJECTS,
      { name: 'hourly', jobs: [{ name: 'hourly', everyMs: HOUR, run }] },
    ],
  });

test('a job runs once in its period, across a restart', async () => {
  const run = vi.fn();
  const server = await withJob(run);
  await server.runJobs();
  await server.restart();
  server.advanceClock(59 * MINUTE);
  await server.runJobs();
  expect(run).toHaveBeenCalledTimes(1);
  server.advanceClock(MINUTE);
  await server.runJobs();
  expect(run).toHaveBeenCalledTimes(2);
});

test('of two servers on one database, one runs it', async () => {
  const run = vi.fn();
  const first = await withJob(run);
  const second = await withJob(run, first.env);
  await Promise.all([first.runJobs(), second.runJobs()]);
  expect(run).toHaveBeenCalledTimes(1);
});

test('a job that fails is tried again after a minute', async () => {
  const run = vi.fn().mockRejectedValueOnce(new Error('Down'));
  const server = await withJob(run);
  await server.runJobs();
  await server.runJobs();
  expect(run).toHaveBeenCalledTimes(1);
  server.advanceClock(MINUTE);
  await server.runJobs();
  expect(run).toHaveBeenCalledTimes(2);
});

test('a job put off by a fast clock runs once the clock is corrected', async () => {
  const run = vi.fn();
  const server = await withJob(run);
  server.advanceClock(8 * HOUR);
  await server.runJobs();
  server.advanceClock(-8 * HOUR);
  await server.runJobs();
  await server.runJobs();
  expect(run).toHaveBeenCalledTimes(2);
});
