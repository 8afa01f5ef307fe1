// Megabytes of tiny JSON objects take a third of a second to parse, during
// which nobody is served. So long text is cut at its commas, and other requests
// get their turns between the pieces.
import { setImmediate } from 'node:timers/promises';
import { HttpError } from './errors';

/** Characters. A full push of readings is shorter, and is parsed in one go. */
const WHOLE = 512 * 1024;
const PIECE = 128 * 1024;
/** For values longer than `WHOLE`. Past these, any use of one would stall. */
const MOST = { levels: 8, fields: 10_000 };

type Parse = (text: string) => unknown;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN, CLOSE] = [
  ...Buffer.from('"\\,[]{}'),
];

const malformed = () =>
  new HttpError(400, 'invalid_request', 'The body is not valid JSON');

const tooComplex = (how: string) =>
  new HttpError(413, 'too_large', `A long value in the body ${how}`);

function closingQuote(text: string, opening: number) {
  let at = opening + 1;
  while (at < text.length && text.charCodeAt(at) !== QUOTE)
    at += text.charCodeAt(at) === BACKSLASH ? 2 : 1;
  return at;
}

/** Where the item or field that starts at `from` ends. */
function memberEnd(members: string, from: number) {
  let depth = 0;
  for (let at = from; at < members.length; at += 1) {
    const code = members.charCodeAt(at);
    if (code === QUOTE) at = closingQuote(members, at);
    else if (code === OPEN || code === OPEN_LIST) depth += 1;
    else if (code === CLOSE || code === CLOSE_LIST) depth -= 1;
    else if (code === COMMA && depth === 0) return at;
  }
  return members.length;
}

/** Runs of short members, and each long member by itself. */
function* piecesOf(members: string) {
  let [start, from] = [0, 0];
  while (from <= members.length) {
    const end = memberEnd(members, from);
    const isLong = end - from > PIECE;
    if (isLong && start < from) yield { text: members.slice(start, from - 1) };
    if (isLong || end - start > PIECE || end === members.length) {
      yield { text: members.slice(isLong ? from : start, end), isLong };
      start = end + 1;
    }
    from = end + 1;
  }
}

async function parseValue(
  text: string,
  parse: Parse,
  level: number,
): Promise<unknown> {
  if (text.length <= WHOLE) return parse(text);
  const value = text.trim();
  const isList = value.startsWith('[');
  if (!isList && !value.startsWith('{')) return parse(text);
  if (!value.endsWith(isList ? ']' : '}')) throw malformed();
  const inside = value.slice(1, -1).trim();
  if (!inside) return isList ? [] : {};
  if (level === MOST.levels)
    throw tooComplex(`is nested more than ${MOST.levels} levels deep`);

  const parseLong = (long: string) => parseValue(long, parse, level + 1);
  const fieldsOf = async (run: string) =>
    Object.entries((await parse(`{${run}}`)) as object);
  async function longField(field: string) {
    const colon = field.indexOf(':', closingQuote(field, field.indexOf('"')));
    const [named] = await fieldsOf(`${field.slice(0, colon + 1)}0`);
    const content = await parseLong(field.slice(colon + 1));
    return named ? [[named[0], content]] : [];
  }

  const members: unknown[] = [];
  for (const { text: piece, isLong } of piecesOf(inside)) {
    if (!piece.trim()) throw malformed();
    await setImmediate();
    const parsed = isList
      ? isLong
        ? [await parseLong(piece)]
        : ((await parse(`[${piece}]`)) as unknown[])
      : await (isLong ? longField : fieldsOf)(piece);
    for (const member of parsed) members.push(member);
    if (!isList && members.length > MOST.fields)
      throw tooComplex(`has over ${MOST.fields.toLocaleString('en')} fields`);
  }
  return isList ? members : Object.fromEntries(members as [string, unknown][]);
}

/** What `parse` would make of the whole text. It may answer with a promise. */
export const parseInPieces = (text: string, parse: Parse = JSON.parse) =>
  parseValue(text, parse, 0);
