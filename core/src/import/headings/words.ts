const LONGEST_HEADING = 100;

/** Applied in order, to lower-case words with single spaces between them. */
const PHRASES: [RegExp, string][] = [
  [/\b(mg|milligrams?) ?(per )?(l|kg|lit(re|er)s?)( 1)?\b/g, 'ppm'],
  [/\b(ug|mcg|micrograms?) ?(per )?(l|kg|lit(re|er)s?)( 1)?\b/g, 'ppb'],
  [/\b(ng|nanograms?) ?(per )?(l|lit(re|er)s?)\b/g, 'ngl'],
  [/\b(meq|mval|milliequivalents?)( ?(per )?(l|lit(re|er)s?))?\b/g, 'meq'],
  [/\b(ms|millisiemens)( ?(per )?(cm|centimet(re|er)))?\b/g, 'ms'],
  [/\b(us|microsiemens) ?(per )?(cm|centimet(re|er))\b/g, 'uscm'],
  [/\b(g ?cm3?|g ?ml|kg ?l)\b/g, 'gcm3'],
  [/\bparts per million\b/g, 'ppm'],
  [/\bparts per billion\b/g, 'ppb'],
  [/\b(parts per thousand|g kg|psu|practical salinity units?)\b/g, 'ppt'],
  [/\b(deg(rees?)? ?)?(celsius|centigrade)\b|\bdeg(rees?)? ?c\b/g, 'c'],
  [/\b(deg(rees?)? ?)?fahrenheit\b|\bdeg(rees?)? ?f\b/g, 'f'],
  [/\bmillivolts?\b/g, 'mv'],
  [/\b(spec(ific)? grav(ity)?|s g|relative density|gravity)\b/g, 'sg'],
  [/\b(d kh|dk h|d k h|dh)\b/g, 'dkh'],
  [/\b(carbonate hardness|(k|c)arbonath(a|ae)rte)\b/g, 'kh'],
  [/\b(oxidation reduction|redox) ?potential\b/g, 'orp'],
  [/\b(calcium carbonate|ca ?co ?3)\b/g, 'caco3'],
  [/\b(no|nh|po) ([234])\b/g, '$1$2'],
  [/\bp h\b/g, 'ph'],
];

/** A heading without case, accents, punctuation or ionic charges. */
export function plainWords(text: string) {
  if (text.length > LONGEST_HEADING) return 'overlong';
  return text
    .replace(/[¹²³]?[⁺⁻]|[°º˚]/g, ' ')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/μ/g, 'u')
    .replace(/‰/g, ' ppt ')
    .replace(/%|±|∆|\+\/-/g, ' change ')
    .replace(/[^a-z0-9\u0370-\u1fff\u3040-\ud7ff]+/g, ' ')
    .trim();
}

/** The words of a heading, each unit as one word, without any target in it. */
export function headingWords(text: string) {
  const withoutTarget = text
    .slice(0, LONGEST_HEADING + 1)
    .replace(/([([]\s*)(?:target|goal|ideal|range|soll)\W*(?=\d)/gi, '$1');
  return PHRASES.reduce(
    (words, [phrase, word]) => words.replace(phrase, word),
    plainWords(withoutTarget),
  )
    .split(' ')
    .filter((word) => !/^\d*$/.test(word));
}
