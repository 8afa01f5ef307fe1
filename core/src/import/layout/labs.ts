import { builtInParameter } from '../../parameters/catalogue';
import { builtInMeaning, type Meaning } from '../headings/meaning';
import { compactHeading } from '../headings/roles';
import { OTHER_ELEMENTS } from '../headings/vocabulary';
import { headingWords } from '../headings/words';
import type { Origin } from '../plan';
import type { Column } from './log';

export const lab = (name: string): Origin => ({ source: 'icp', name });

export const UNNAMED_LAB = lab('ICP lab');

export const isLabElement = (meaning: Meaning | undefined) =>
  builtInParameter(meaning?.paramKey ?? '')?.group === 'lab';

/** Labs test the keeper's purified water too, under the same element names. */
export const namesPurifiedWater = (text: string) =>
  /\b(ro|ro\/?di)\b|osmos/i.test(text);

export const PURIFIED_WATER = 'This is RO water, not the tank';

export const isFaunaMarin = (headings: string[]) =>
  headings.some((heading) => /^po4(g|er)$/i.test(heading)) ||
  ['watertype', 'analysisdate'].every((name) =>
    headings.some((heading) => compactHeading(heading) === name),
  );

/** Fauna Marin's file has no units. What is not listed here is in µg/L. */
const FAUNA_MARIN_MG_PER_LITRE =
  /^(b|br|ca|i|k|mg|na|p|s|si|sr|fluoride|chloride|bromide|nitrate|nitrite)$/;

const FAUNA_MARIN_HEADINGS = new Map([
  ['po4g', 'PO4 ppm'],
  ['po4er', 'PO4 ppm'],
  ['density', 'salinity g/cm3'],
  ['densityrel', 'SG'],
  ['salinity', 'salinity ppt'],
  ['ph', 'pH'],
  ['kh', 'KH'],
]);

function withFaunaMarinUnit(heading: string) {
  const name = compactHeading(heading);
  if (FAUNA_MARIN_MG_PER_LITRE.test(name)) return `${name} ppm`;
  return (
    FAUNA_MARIN_HEADINGS.get(name) ??
    (name.length <= 2 ? `${name} ppb` : heading)
  );
}

export const faunaMarinMeaning = (heading: string) =>
  builtInMeaning(withFaunaMarinUnit(heading));

/** The lab whose file has these headings. */
export function labOfHeadings(headings: string[]) {
  if (isFaunaMarin(headings)) return lab('Fauna Marin');
  const names = headings.map(compactHeading);
  if (names.includes('analysis') && names.includes('setpoint')) {
    return lab('Triton');
  }
  return names.includes('element') && names.includes('analysis')
    ? UNNAMED_LAB
    : undefined;
}

/** An element outside the catalogue, which is kept as a parameter of its own. */
export function otherElement(heading: string, isFromFaunaMarin = false) {
  const words = headingWords(
    isFromFaunaMarin ? withFaunaMarinUnit(heading) : heading,
  );
  const unitId = builtInMeaning(`Fe ${words.at(-1)}`)?.unitId;
  const labels = new Set(words.slice(0, -1).map((w) => OTHER_ELEMENTS.get(w)));
  const [label] = labels;
  if (!unitId || !label || labels.size > 1) return undefined;
  const paramKey = label.toLowerCase();
  return {
    meaning: { paramKey, unitId },
    unlisted: { key: paramKey, label, unit: 'ppm' },
  } satisfies Partial<Column>;
}

/**
 * Where a row has one parameter twice, the figure nearest to a home test wins:
 * phosphate by photometer, then phosphate worked out from phosphorus (which
 * Fauna Marin's ZIMS file calls orthophosphate), then phosphorus.
 */
export function rankOf(heading: string, meaning: Meaning | undefined) {
  if (meaning?.countedAs) return 3;
  if (/po4er|ortho|bromide|total/i.test(heading)) return 2;
  const { canonicalUnit } = builtInParameter(meaning?.paramKey ?? '') ?? {};
  if (meaning?.unitId === 'g/cm³') return 2;
  return (meaning?.unitId ?? canonicalUnit) === canonicalUnit ? 0 : 1;
}
