import { startJobs } from '../jobs/jobs';
import type { Context } from './context';
import { listen } from './listen';

const stopSignal = () =>
  new Promise((resolve) => {
    process.once('SIGINT', resolve).once('SIGTERM', resolve);
  });

/** Returns once a signal has come and the work in hand is finished. */
export async function serve(context: Context, note?: string) {
  const stopped = stopSignal();
  const { api, url } = await listen(context);
  const stopJobs = startJobs(context);
  console.log(`Reef Aquarium Manager is listening on ${url}`);
  if (note) console.log(note);
  await stopped;
  await Promise.all([api.close(), stopJobs()]);
}
