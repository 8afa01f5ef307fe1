import type { Catalogue } from '../../parameters/catalogue';
import { remember } from '../../remember';
import { builtInMeaning, type Meaning } from './meaning';
import { plainWords } from './words';

export type Recognise = (heading: string) => Meaning | undefined;

/** Reads headings, the keeper's own parameters included. */
export function recogniser(catalogue: Catalogue): Recognise {
  const custom = new Map<string, Meaning>();
  for (const { group, key, label, canonicalUnit } of catalogue.all) {
    if (group !== 'custom') continue;
    const meaning = { paramKey: key, unitId: canonicalUnit };
    custom.set(plainWords(`${label} ${canonicalUnit}`), meaning);
    if (!builtInMeaning(label)) custom.set(plainWords(label), meaning);
  }
  custom.delete('');

  return remember(
    (heading) => custom.get(plainWords(heading)) ?? builtInMeaning(heading),
  );
}
