import type { Measure, Parameter } from './parameter';

/** NFKD turns NO₃ into NO3 and sets accents apart. */
const plain = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();

/** With a measure, the row must be in that measure's unit. */
export interface Match {
  parameter: Parameter;
  measure?: Measure;
}

const namesOfMeasure = ({ label, aliases }: Measure) =>
  [label, ...aliases].map(plain);

function namesOf({ parameter, measure }: Match) {
  if (measure) return namesOfMeasure(measure);
  const { label, shortLabel, symbol = '', aliases, measures = [] } = parameter;
  const ofMeasures = measures.flatMap(namesOfMeasure);
  return [label, shortLabel, symbol, ...aliases]
    .map(plain)
    .filter((name) => !ofMeasures.includes(name));
}

/** Whole names and symbols first, then beginnings, then any part. */
export function searchParameters(parameters: Parameter[], query: string) {
  const wanted = plain(query);
  const all = parameters.flatMap((parameter): Match[] => [
    { parameter },
    ...(parameter.measures ?? []).map((measure) => ({ parameter, measure })),
  ]);
  const matching = (matches: (name: string) => boolean) =>
    all.filter((match) => namesOf(match).some(matches));
  return [
    ...new Set([
      ...matching((name) => name === wanted),
      ...matching((name) => name.startsWith(wanted)),
      ...matching((name) => name.includes(wanted)),
    ]),
  ];
}
