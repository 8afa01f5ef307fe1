import type { Context, Job } from '../app/context';

const POLL_MS = 5_000;
/** How long the claim of a process that died keeps others off its job. */
const CLAIM_MS = 60_000;

const postpone = ({ db, now }: Context, job: Job, byMs: number) =>
  db
    .updateTable('jobs')
    .set({ dueAt: now() + byMs })
    .where('name', '=', job.name);

/** Only a clock that has since been set back can have put a job off this far. */
async function catchUpWithClock(context: Context, job: Job) {
  const { numUpdatedRows } = await postpone(context, job, 0)
    .where('dueAt', '>', context.now() + job.everyMs + 2 * CLAIM_MS)
    .executeTakeFirst();
  if (numUpdatedRows) await job.onClockSetBack?.(context);
}

/** A job that fails is logged, and tried again when its claim runs out. */
export async function runIfDue(context: Context, job: Job) {
  const report = (err: unknown) =>
    context.log.error({ err, job: job.name }, 'A timed job failed');
  try {
    await context.db
      .insertInto('jobs')
      .values({ name: job.name, dueAt: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await catchUpWithClock(context, job);
    const claim = await postpone(context, job, CLAIM_MS)
      .where('dueAt', '<=', context.now())
      .executeTakeFirst();
    if (!claim.numUpdatedRows) return;
    const renewal = setInterval(
      () => postpone(context, job, CLAIM_MS).execute().catch(report),
      CLAIM_MS / 4,
    );
    try {
      await job.run(context);
    } finally {
      clearInterval(renewal);
    }
    await postpone(context, job, job.everyMs).execute();
  } catch (error) {
    report(error);
  }
}

export const jobsOf = (context: Context) =>
  context.subjects.flatMap((subject) => subject.jobs ?? []);

/** Returns the function that stops them and waits for those under way. */
export function startJobs(context: Context) {
  const running = new Map<Job, Promise<unknown>>();
  const poll = () => {
    for (const job of jobsOf(context)) {
      if (running.has(job)) continue;
      running.set(
        job,
        runIfDue(context, job).finally(() => running.delete(job)),
      );
    }
  };
  const timer = setInterval(poll, POLL_MS);
  poll();
  return async () => {
    clearInterval(timer);
    await Promise.all(running.values());
  };
}

/** For a job that keeps times of its own: makes all its waiting rows due. */
export const makeDueNow =
  (table: 'controllerSecrets' | 'outbox') =>
  ({ db, now }: Context) =>
    db
      .updateTable(table)
      .set({ dueAt: now() })
      .where('dueAt', '>', now())
      .execute();
