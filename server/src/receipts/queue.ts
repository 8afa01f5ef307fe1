import { HttpError } from '../http/errors';

/** One scan at a time, as each takes a core; past `places`, a quick refusal. */
export function createQueue(places: number) {
  let taken = 0;
  let last: Promise<unknown> = Promise.resolve();
  return async <T>(work: () => Promise<T>) => {
    if (taken >= places) {
      const message = `The server is reading ${places} receipts already. Try again in a minute.`;
      throw new HttpError(503, 'busy', message, { 'retry-after': '60' });
    }
    taken += 1;
    const turn = last.then(work).finally(() => (taken -= 1));
    last = turn.catch(() => {});
    return turn;
  };
}
