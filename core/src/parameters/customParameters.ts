import { derivedId } from '../records/ids';
import { CUSTOM_KEY_PREFIX, type Catalogue } from './catalogue';

export const parameterDefId = (key: string) => derivedId('parameterDef', key);

/** Made from the name, so that two offline devices adding it agree. */
export function newCustomKey(label: string, catalogue: Catalogue) {
  const stem = CUSTOM_KEY_PREFIX + label.trim().toLowerCase().slice(0, 40);
  const taken = new Set(catalogue.all.map(({ key }) => key));
  let key = stem;
  for (let count = 2; taken.has(key); count += 1) key = `${stem} ${count}`;
  return key;
}
