import { readFileSync } from 'node:fs';
import { createCatalogue } from '../../parameters/catalogue';
import { openFile } from '../files/openFile';
import { planImport } from '../planImport';

export const NOW = Date.parse('2026-06-01T09:00:00Z');

export const fixture = (name: string) =>
  readFileSync(new URL(`../fixtures/${name}`, import.meta.url));

export async function plan(
  file: string | Uint8Array,
  answers = {},
  context = {},
) {
  const bytes =
    typeof file === 'string' ? new TextEncoder().encode(file) : file;
  const result = await planImport(await openFile(bytes), answers, {
    now: NOW,
    timeZone: 'UTC',
    catalogue: createCatalogue(),
    ...context,
  });
  return { ...result, readings: [...result.readings] };
}

const short = (value: number) => Number(value.toPrecision(4));

/** Each reading as `parameter value`. */
export const valuesOf = ({ readings }) =>
  readings.map(({ paramKey, value }) => `${paramKey} ${short(value)}`);

export const timesOf = ({ readings }) =>
  readings.map(({ takenAt }) => new Date(takenAt).toISOString().slice(0, 16));

export const linesOf = (result) =>
  valuesOf(result)
    .map((value, at) => `${timesOf(result)[at]} ${value}`)
    .sort();

export const kindsOf = ({ questions }) => questions.map(({ kind }) => kind);

export const rowsSkipped = ({ skipped }) => skipped.map(({ row }) => row);

/** A repeatable stream of numbers from 0 to 1. */
export function seeded(seed: number) {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}
