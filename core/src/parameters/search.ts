import type { Parameter } from './parameter';

/** NFKD turns NO₃ into NO3 and sets accents apart. */
const plain = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();

const namesOf = ({ label, shortLabel, symbol = '', aliases }: Parameter) =>
  [label, shortLabel, symbol, ...aliases].map(plain);

/** Whole names and symbols first, then beginnings, then any part. */
export function searchParameters(parameters: Parameter[], query: string) {
  const wanted = plain(query);
  if (!wanted) return parameters;
  const matching = (matches: (name: string) => boolean) =>
    parameters.filter((parameter) => namesOf(parameter).some(matches));
  return [
    ...new Set([
      ...matching((name) => name === wanted),
      ...matching((name) => name.startsWith(wanted)),
      ...matching((name) => name.includes(wanted)),
    ]),
  ];
}
