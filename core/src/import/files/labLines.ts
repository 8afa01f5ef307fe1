import { builtInParameter } from '../../parameters/catalogue';
import { builtInMeaning } from '../headings/meaning';
import { namesPurifiedWater } from '../layout/labs';

export const DATE =
  /\d{1,4}([-/.])\d\d?\1\d{2,4}|\d\d?\.? [a-zä]+ 20\d\d|[a-z]+ \d\d?, 20\d\d/i;
const RANGE =
  /\d[\d.,]* ?(?:[-–—…]|\.{2,}|to|bis) ?\d[\d.,]*|[([][<>≤≥ \d.,]+[)\]]|± ?[\d.,]+/g;
const RESULT =
  /(?<=^| )(?:[<>≤≥] ?(?:lo[dq]|[\d.,]+)|-?[.,]?\d[\d.,']*|n\.? ?[dnu]\.?|n\. ?[abg]\.?|bdl|---|not (?:detect|measur)ed)(?= |$)/gi;
const UNIT =
  /(?:[mnuµμ]g|meq) ?\/ ?(?:l|kg)\b|(?:pp[mbt]|psu|°?dk?h)\b|‰|ms\/cm|g\/cm[³3]/i;
const REFERENCE_FIRST =
  /(set ?point|target|ideal|referen|soll).*(result|analysis|measured|your|messwert|ergebnis)/i;
const TANK_WATER = /tank|aquarium|(salt|sea) ?water|meerwasser|becken/i;

const parameterNamed = (name: string) =>
  builtInParameter(
    (builtInMeaning(`${name} ppm`) ?? builtInMeaning(name))?.paramKey ?? '',
  );

/** A name in a language that we lack is known by its symbol: `Blei (Pb)`. */
function nameIn(text: string) {
  const words = text
    .replace(/[():,]/g, ' ')
    .trim()
    .split(/ +/);
  const name = words.join(' ');
  const symbol = words.find((word) => parameterNamed(word)?.symbol === word);
  return (words.length === 2 && !parameterNamed(name) && symbol) || name;
}

/** A web page's cells may each come on a line, and then join their name's. */
export function linesOf(text: string) {
  const lines: string[] = [];
  let named = 0;
  for (const raw of text.split(/\r\n?|\n/)) {
    const line = raw
      .slice(0, 200)
      .replace(/[\s|;]+/g, ' ')
      .trim();
    const isCell =
      !DATE.test(line) &&
      [RESULT, RANGE, UNIT].some((each) => line.search(each) === 0);
    if (isCell && lines[named]) lines[named] += ` ${line}`;
    else if (line) named = lines.length;
    lines.push(named === lines.length ? line : '');
  }
  return lines;
}

/** For each line that gives a result: its name, result, unit and kind of water. */
export function resultRows(lines: string[]) {
  const above = { unit: '', water: '', isReferenceFirst: false };
  return lines.map((whole) => {
    const unit = UNIT.exec(whole)?.[0];
    const line = whole.replace(new RegExp(UNIT, 'gi'), ' ').replace(RANGE, ' ');
    const results = [...line.matchAll(RESULT)];
    const name = nameIn(line.slice(0, results[0]?.index));
    const parameter = parameterNamed(name);
    if (results[0] && name && (unit ?? parameter) && !DATE.test(whole)) {
      // Only sodium and its like run to thousands, which may be written `10 800`.
      const grouped =
        (parameter?.usual.min ?? 0) >= 1000 &&
        /^\d\d? \d{3}\b\S*/.exec(line.slice(results[0].index))?.[0];
      const isSecond = above.isReferenceFirst && whole.search(RANGE) < 0;
      const [result] = (isSecond && results[1]) || results[0];
      const unitAbove = parameter?.canonicalUnit === 'ppm' ? above.unit : '';
      return [name, grouped || result, unit ?? unitAbove, above.water];
    }
    if (parameter) return [];
    if (TANK_WATER.test(whole)) above.water = '';
    else if (namesPurifiedWater(whole)) above.water = 'RO';
    above.isReferenceFirst ||= REFERENCE_FIRST.test(whole);
    const startsSection = /element|metal|nutrient|pollut|stoffe/i.test(whole);
    above.unit = unit ?? (startsSection ? '' : above.unit);
    return [];
  });
}
