import pLimit, { type LimitFunction } from 'p-limit';
import { HttpError } from '../http/errors';

const MOST_WAITING = 200;

/** A queue for each key, which lasts as long as it has work. */
export function queuesByKey(atOnce: number) {
  const queues = new Map<string, { limit: LimitFunction; length: number }>();
  return async <T>(key: string, work: () => Promise<T>) => {
    const queue = queues.get(key) ?? { limit: pLimit(atOnce), length: 0 };
    if (queue.length >= atOnce + MOST_WAITING) {
      const message = 'Too many requests at once. Try again shortly';
      throw new HttpError(429, 'too_many_attempts', message, {
        'retry-after': '5',
      });
    }
    queues.set(key, queue);
    queue.length += 1;
    try {
      return await queue.limit(work);
    } finally {
      queue.length -= 1;
      if (queue.length === 0) queues.delete(key);
    }
  };
}

/** One queue in which keys take turns, so that none can crowd out the rest. */
export function fairQueue(atOnce: number) {
  const shared = pLimit(atOnce);
  const own = queuesByKey(atOnce);
  return <T>(key: string, work: () => Promise<T>) =>
    own(key, () => shared(work));
}
