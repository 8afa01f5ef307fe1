import { startJobs } from '../jobs/jobs';
import type { Context } from './context';
import { listen } from './listen';

/** How long requests under way get to finish. */
const GRACE_MS = 5_000;

/** The listeners stay, as Ctrl-C under npm delivers the signal twice. */
const stopSignal = () =>
  new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });

/** Returns once a signal has come and the work in hand is finished. */
export async function serve(context: Context, note?: string) {
  const stopped = stopSignal();
  const { api, url } = await listen(context);
  const stopJobs = startJobs(context);
  console.log(`Reef Aquarium Manager is listening on ${url}`);
  if (note) console.log(note);
  await stopped;
  setTimeout(() => api.server.closeAllConnections(), GRACE_MS).unref();
  // A job that is cut off runs again after the next start.
  setTimeout(() => process.exit(), 2 * GRACE_MS).unref();
  await Promise.all([api.close(), stopJobs()]);
}
