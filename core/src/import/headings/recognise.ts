import type { Catalogue } from '../../parameters/catalogue';
import { builtInMeaning, type Meaning } from './meaning';
import { plainWords } from './words';

export type Recognise = (heading: string) => Meaning | undefined;

/** Reads headings, the keeper's own parameters included. */
export function recogniser(catalogue: Catalogue): Recognise {
  const known = new Map<string, Meaning | undefined>();
  const custom = new Map<string, Meaning>();
  for (const { group, key, label, canonicalUnit } of catalogue.all) {
    if (group !== 'custom') continue;
    const meaning = { paramKey: key, unitId: canonicalUnit };
    custom.set(plainWords(`${label} ${canonicalUnit}`), meaning);
    if (!builtInMeaning(label)) custom.set(plainWords(label), meaning);
  }
  custom.delete('');

  return (heading) => {
    if (!known.has(heading)) {
      known.set(
        heading,
        custom.get(plainWords(heading)) ?? builtInMeaning(heading),
      );
    }
    return known.get(heading);
  };
}
