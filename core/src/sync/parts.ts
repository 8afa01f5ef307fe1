// A part is the unit of a merge: a field, a group of fields, or one key of a
// keyed field. It is named `note`, `value` (for its group) or `units.calcium`.
import { RECORD_SCHEMAS, type RecordKind } from '../records/kinds';
import { FIELD_GROUPS, KEYED_FIELDS } from '../records/merging';

export type Fields = Record<string, unknown>;

type Choose = (part: string, first: unknown, second: unknown) => unknown;

function combineKeys(first: Fields = {}, second: Fields = {}, choose: Choose) {
  const entries = Object.keys({ ...first, ...second }).map(
    (key) => [key, choose(key, first[key], second[key])] as const,
  );
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** A record whose every value is chosen from those of two records. */
export function combine(
  kind: RecordKind,
  first: Fields | undefined,
  second: Fields | undefined,
  choose: Choose,
): Fields {
  const groups: string[][] = FIELD_GROUPS[kind] ?? [];
  const keyed: string[] = KEYED_FIELDS[kind] ?? [];
  return combineKeys(first, second, (field, one, other) => {
    if (!keyed.includes(field)) {
      const group = groups.find((fields) => fields.includes(field));
      return choose(group?.[0] ?? field, one, other);
    }
    const values = combineKeys(one as Fields, other as Fields, (key, a, b) =>
      choose(`${field}.${key}`, a, b),
    );
    return Object.keys(values).length > 0 ? values : undefined;
  });
}

export function differingParts(
  kind: RecordKind,
  first: Fields | undefined,
  second: Fields | undefined,
) {
  const parts = new Set<string>();
  combine(kind, first, second, (part, one, other) => {
    if (one !== other && JSON.stringify(one) !== JSON.stringify(other)) {
      parts.add(part);
    }
  });
  return parts;
}

/** A record as this version of the app sees it. */
function knownFields(kind: RecordKind, data: Fields) {
  const schema = RECORD_SCHEMAS[kind];
  return (
    schema.safeParse(data).data ??
    Object.fromEntries(Object.keys(schema.shape).map((key) => [key, data[key]]))
  );
}

/** `stored` with what differs between `base` and `edited`, and no more. */
export function applyEdit(
  kind: RecordKind,
  stored: Fields,
  edited: Fields,
  base = stored,
) {
  const changed = differingParts(kind, knownFields(kind, base), edited);
  return combine(kind, stored, edited, (part, kept, entered) =>
    changed.has(part) ? entered : kept,
  );
}

/** Names that have a meaning of their own, also where a schema lacks them. */
const RESERVED_FIELDS = ['id', 'ownerId', 'sync', 'tankId'];

/** Puts back in a schema's output what it dropped from `input`, at any depth. */
export function withUnknownFields<T>(
  input: unknown,
  parsed: T,
  reserved = RESERVED_FIELDS,
): T {
  if (!parsed || typeof parsed !== 'object' || !input) return parsed;
  const [from, into] = [input as Fields, parsed as Fields];
  for (const key in from) {
    if (key in into) withUnknownFields(from[key], into[key], []);
    else if (!reserved.includes(key)) into[key] = from[key];
  }
  return parsed;
}
