import type { ReceiptDraft } from '@reef/core/receipts/contract';
import { lastAmount } from './amounts';

type Category = NonNullable<ReceiptDraft['category']>;

/** The first that fits an item counts: "coral food" is food, not livestock. */
const WORDS: [Category, RegExp][] = [
  [
    'food',
    /\b(food|pellets?|flakes?|mysis|brine|nori|krill|frozen|phyto\w*|seaweed|roids|copepods?)\b/i,
  ],
  [
    'maintenance',
    /\b(salt|socks?|floss|carbon|gfo|resin|ro\/?di|test|reagents?|scraper|cleaning|filter (pad|roll|media)|membrane|calibration)\b/i,
  ],
  [
    'equipment',
    /\b(pump|skimmer|heater|light|led|wavemaker|powerhead|reactor|controller|ato|doser|chiller|probe|refractometer|sump)s?\b/i,
  ],
  [
    'dosing',
    /\b(alk|alkalinity|calcium|magnesium|kalk\w*|(two|2)[ -]part|trace|buffer|iodine|amino|supplement|balling|soda ash|all[ -]for[ -]reef)\b/i,
  ],
  [
    'livestock',
    /\b(\w*fish|tang|wrasse|goby|blenny|chromis|anthias|clown|coral|frag|acropora|montipora|zoa\w*|torch|hammer|anemone|snail|shrimp|crab|hermit|urchin|clam)s?\b/i,
  ],
];

/** The category on which the most was spent. */
export function findCategory(lines: string[]) {
  const spent = new Map<Category, number>();
  for (const line of lines) {
    const amount = lastAmount(line);
    const [category] = WORDS.find(([, words]) => words.test(line)) ?? [];
    if (amount && category) {
      spent.set(category, (spent.get(category) ?? 0) + amount);
    }
  }
  return [...spent].sort(([, a], [, b]) => b - a)[0]?.[0];
}
