import { setImmediate } from 'node:timers/promises';
import * as z from 'zod';
import { LIMITS } from '@reef/core/limits';
import {
  RECORD_KINDS,
  RECORD_SCHEMAS,
  SERVER_OWNED_KINDS,
} from '@reef/core/records/kinds';
import { withUnknownFields } from '@reef/core/sync/parts';
import {
  changeSchema,
  type ApiError,
  type Change,
} from '@reef/core/sync/protocol';
import { toVersion, type Version } from '../records/version';
import {
  LEAST_BYTES_PER_WEIGHT,
  MOST_BYTES_PER_WEIGHT,
  MOST_LEVELS,
  weigh,
} from '../records/weigh';

/** For all of a change but its data. */
const ENVELOPE_BYTES = 16 * 1024;
const BUSY_MS = 10;
/** Heavier records are written as JSON here, where others still get turns. */
const HEAVY = 1_000;

const TOO_LARGE: ApiError = {
  code: 'too_large',
  message: `One record may be at most ${LIMITS.recordBytes / 1024} KB`,
};

const TOO_DEEP: ApiError = {
  code: 'invalid_record',
  message: `data: Nested more than ${MOST_LEVELS} levels deep`,
};

const SERVER_OWNED: ApiError = {
  code: 'server_owned',
  message: 'This type of record changes only through its own routes',
};

const envelopeSchema = z.compile(changeSchema);
const dataSchemas = new Map(
  RECORD_KINDS.map((kind) => [kind, z.compile(RECORD_SCHEMAS[kind])]),
);

/** Only the first fault is reported, and a list can hold thousands. */
const FIRST_FAULT: z.core.ParseContextInternal<z.core.$ZodIssue> = {
  abortEarly: true,
};

function invalid({ issues: [issue] }: z.ZodError, whole: string): ApiError {
  const field = issue?.path.join('.').slice(0, 100) || whole;
  return { code: 'invalid_record', message: `${field}: ${issue?.message}` };
}

function isTooLarge(raw: unknown, weight: number) {
  if (weight * MOST_BYTES_PER_WEIGHT <= ENVELOPE_BYTES) return false;
  const leastBytes = weight < Infinity ? weight * LEAST_BYTES_PER_WEIGHT : 0;
  if (leastBytes > LIMITS.recordBytes + ENVELOPE_BYTES) return true;
  try {
    const bytesOf = (value: unknown) =>
      Buffer.byteLength(JSON.stringify(value ?? 0));
    const dataBytes = bytesOf((raw as Change).data);
    return (
      dataBytes > LIMITS.recordBytes ||
      bytesOf(raw) - dataBytes > ENVELOPE_BYTES
    );
  } catch {
    // Nested too deeply for the stack, which takes more than the limit allows.
    return true;
  }
}

function checkChange(raw: unknown): Version | ApiError {
  const weight = weigh(raw);
  if (isTooLarge(raw, weight)) return TOO_LARGE;
  if (weight === Infinity) return TOO_DEEP;
  const envelope = envelopeSchema.safeParse(raw, FIRST_FAULT);
  if (!envelope.success) return invalid(envelope.error, 'change');
  const { id, type, updatedAt, deleted, data, fieldStamps } = envelope.data;
  if (SERVER_OWNED_KINDS.includes(type)) return SERVER_OWNED;
  const inUtc = updatedAt.endsWith('Z')
    ? updatedAt
    : new Date(updatedAt).toISOString();
  if (deleted)
    return toVersion({ id, type, updatedAt: inUtc, deleted, fieldStamps });
  const parsed = dataSchemas.get(type)!.safeParse(data, FIRST_FAULT);
  if (!parsed.success) return invalid(parsed.error, 'data');
  const whole = withUnknownFields(data, parsed.data);
  const change = { id, type, updatedAt: inUtc, data: whole, fieldStamps };
  const version = toVersion(change, weight);
  if (weight > HEAVY) version.json = JSON.stringify(change);
  return version;
}

/** Each change as it would be stored, or why not. Other requests get their turns. */
export async function checkChanges(changes: unknown[]) {
  const checked: (Version | ApiError)[] = [];
  let busySince = performance.now();
  for (const raw of changes) {
    checked.push(checkChange(raw));
    if (performance.now() - busySince < BUSY_MS) continue;
    await setImmediate();
    busySince = performance.now();
  }
  return checked;
}
