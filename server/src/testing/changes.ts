import { randomUUID } from 'node:crypto';

export const iso = (time: number) => new Date(time).toISOString();

export const change = (type: string, data, rest = {}) => ({
  id: randomUUID(),
  type,
  updatedAt: iso(Date.now()),
  data,
  ...rest,
});

export const tankChange = (name = 'Display 300L') =>
  change('tank', { name, volumeLiters: 300, createdAt: iso(Date.now()) });

export const readingChange = (tankId: string, data = {}) =>
  change('reading', {
    tankId,
    paramKey: 'alkalinity',
    value: 8.2,
    takenAt: iso(Date.now()),
    source: 'manual',
    ...data,
  });

/** The next version of a change, `byMs` later. */
export const edited = (before, data = {}, byMs = 1) => ({
  ...before,
  updatedAt: iso(Date.parse(before.updatedAt) + byMs),
  data: { ...before.data, ...data },
});

export const deletion = ({ id, type, updatedAt }, byMs = 1) => ({
  id,
  type,
  updatedAt: iso(Date.parse(updatedAt) + byMs),
  deleted: true,
});

export const manyReadings = (tankId: string, count: number) =>
  Array.from({ length: count }, () => readingChange(tankId));
