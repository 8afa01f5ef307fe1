import { builtInParameter } from '../../parameters/catalogue';
import {
  CONDUCTIVITY,
  DENSITY,
  HARMLESS,
  NAMES,
  NITROGEN,
  PHOSPHORUS,
  UNIT_WORDS,
} from './vocabulary';
import { headingWords } from './words';

/** What a heading says that its column measures. */
export interface Meaning {
  paramKey: string;
  /** Absent when the heading names no unit. */
  unitId?: string;
  /** The figures count this element alone: P for PO₄, N for NO₃. */
  countedAs?: 'P' | 'N';
  /** Says "density", which keepers also call specific gravity. */
  isDensity?: boolean;
}

const UNIT_IDS: Record<string, Record<string, string>> = {
  alkalinity: {
    dkh: 'dKH',
    meq: 'meq/L',
    ppm: 'ppm CaCO3',
    caco3: 'ppm CaCO3',
  },
  salinity: {
    ppt: 'ppt',
    sg: 'SG',
    ms: 'mS/cm',
    uscm: 'µS/cm',
    gcm3: 'g/cm³',
  },
  temperature: { c: '°C', f: '°F' },
  orp: { mv: 'mV' },
  ph: {},
};

const BY_MASS: Record<string, string> = {
  ppm: 'ppm',
  ppb: 'µg/L',
  ngl: 'ng/L',
};

const isKnown = (word: string) =>
  NAMES.has(word) ||
  UNIT_WORDS.has(word) ||
  HARMLESS.has(word) ||
  NITROGEN.has(word);

/** Takes apart `TempF` and `alkalinityDkH`, and drops the 2 of `Mg2+` but not `CO2`. */
function unglue(word: string) {
  if (isKnown(word)) return [word];
  const uncharged = word.replace(/^(i|(?!co|cl)\w{2,})\d$/, '$1');
  if (NAMES.has(uncharged)) return [uncharged];
  for (let cut = word.length - 1; cut >= 2; cut -= 1) {
    const [head, tail] = [word.slice(0, cut), word.slice(cut)];
    const fits =
      UNIT_WORDS.has(tail) ||
      (isKnown(tail) && Math.max(head.length, tail.length) > 4) ||
      (/\d$/.test(head) && isKnown(tail));
    if (fits && isKnown(head)) return [head, tail];
  }
  return [word];
}

function keyOf(words: string[]) {
  const isByMass = words.some((word) => Object.hasOwn(BY_MASS, word));
  const named = words.filter(
    // As is arsenic at the start, and English in `ppm as CaCO3`.
    (word, at) =>
      !UNIT_WORDS.has(word) && NAMES.has(word) && (word !== 'as' || at === 0),
  );
  const keys = new Set(named.map((word) => NAMES.get(word)));
  if (keys.size === 0) {
    if (isByMass && words.includes('f')) return 'fluoride';
    for (const word of words) keys.add(UNIT_WORDS.get(word));
    keys.delete(undefined);
  }
  // Alone, S, V and W are as likely salinity, volts and watts.
  if (!isByMass && named.length === 1 && /^[svw]$/.test(named.join())) return;
  return keys.size === 1 ? [...keys][0] : undefined;
}

function countedAs(paramKey: string, words: string[]) {
  if (paramKey === 'phosphate') {
    return words.some((word) => PHOSPHORUS.has(word)) ? 'P' : undefined;
  }
  // Hanna's low-range nitrite method reports ppb of nitrogen.
  const isHannaNitrite =
    paramKey === 'nitrite' && words.includes('ulr') && words.includes('ppb');
  return isHannaNitrite || words.some((word) => NITROGEN.has(word))
    ? 'N'
    : undefined;
}

function meaningOf(words: string[]): Meaning | undefined {
  const paramKey = words.every(isKnown) ? keyOf(words) : undefined;
  if (!paramKey) return undefined;

  const unitWords = words.filter(
    (word) =>
      UNIT_WORDS.has(word) && !(paramKey === 'fluoride' && word === 'f'),
  );
  // `dKH (ppm)` and `SG (ppt)` use the first unit as the parameter's name.
  if (unitWords.length > 1 && /^(dkh|sg)$/.test(words[0] ?? '')) {
    unitWords.shift();
  }
  const ids = new Set(
    unitWords.map((word) => (UNIT_IDS[paramKey] ?? BY_MASS)[word]),
  );
  // A unit that the parameter doesn't have, as in `pH_mv`.
  if (ids.has(undefined) || ids.size > 1) return undefined;

  let [unitId] = ids;
  const element = countedAs(paramKey, words);
  if (element) {
    const { units = [] } = builtInParameter(paramKey) ?? {};
    if (!units.some(({ id }) => id.endsWith(` ${element}`))) return undefined;
    unitId &&= `${unitId === 'µg/L' ? 'ppb' : unitId} ${element}`;
  }
  if (words.some((word) => CONDUCTIVITY.has(word))) unitId ??= 'mS/cm';
  if (words.includes('sio2')) unitId = `${unitId ?? 'ppm'} SiO2`;
  const isDensity = words.some((word) => DENSITY.has(word));
  return { paramKey, unitId, countedAs: element, isDensity };
}

export const builtInMeaning = (heading: string) =>
  meaningOf(headingWords(heading).flatMap(unglue));

/** True of `ppm`, `(°F)` and `ppb P`: what a row under the headings may hold. */
export function isUnitText(text: string) {
  const words = headingWords(text);
  return words.some((word) => UNIT_WORDS.has(word)) && words.every(isKnown);
}
