import { randomUUID } from 'node:crypto';

export const START = Date.parse('2026-01-01T00:00:00Z');

export const iso = (time: number) => new Date(time).toISOString();

export const tank = (name = 'Display 300L', id = randomUUID()) => ({
  kind: 'tank',
  id,
  data: { name, volumeLiters: 300, createdAt: iso(START) },
});

export const reading = (
  tankId,
  at = START,
  fields = {},
  id = randomUUID(),
) => ({
  kind: 'reading',
  id,
  data: {
    tankId,
    paramKey: 'alkalinity',
    value: 8.2,
    takenAt: iso(at),
    source: 'manual',
    ...fields,
  },
});

export const removal = ({ kind, id }) => ({ kind, id, deleted: true });

/** A write as the server would send it. */
export const asChange = ({ kind, ...rest }, at: number) => ({
  ...rest,
  type: kind,
  updatedAt: iso(at),
});
