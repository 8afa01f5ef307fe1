import { createCatalogue } from '../../parameters/catalogue';
import { DAY } from '../../time/zoned';
import { judgeTank } from '../verdict';

export const catalogue = createCatalogue();

/** A Friday. */
export const clock = {
  now: Date.parse('2026-11-20T19:00:00Z'),
  timeZone: 'UTC',
};

export const reading = (
  paramKey,
  value,
  daysAgo,
  source = 'manual',
  more = {},
) => ({
  paramKey,
  value,
  source,
  takenAt: new Date(clock.now - daysAgo * DAY).toISOString(),
  ...more,
});

/** Oldest first, the last of them `age` days ago. */
export const tests = (key, values, { gap = 7, age = 0 } = {}) =>
  values.map((value, at) =>
    reading(key, value, age + gap * (values.length - 1 - at)),
  );

export const judge = (readings, targets = {}) =>
  judgeTank(
    readings,
    catalogue,
    (parameter) => targets[parameter.key] ?? parameter,
    clock,
  );
