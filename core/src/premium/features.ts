/** Everything that Premium unlocks. The app's gate and the server's read it. */
export const PREMIUM_FEATURES = {
  dosingCalculator: {
    name: 'Dosing calculator',
    benefit: 'The exact dose to reach a target, checked for a safe daily rise.',
  },
  parMap: {
    name: 'PAR maps',
    benefit: 'Your light readings as a heat map over a photo of the tank.',
  },
  colourCorrection: {
    name: 'Colour correction',
    benefit: 'Blue-lit photos and videos, closer to what your eye sees.',
  },
  receiptScan: {
    name: 'Receipt scan',
    benefit:
      'A photo of a receipt becomes an expense, with its shop, date and total.',
  },
  controllerImport: {
    name: 'Controller imports',
    benefit: 'Readings from reef-pi or Home Assistant, without typing.',
  },
  aiExport: {
    name: 'AI exports',
    benefit: 'Your history as Markdown or JSON, ready for an AI tool.',
  },
} as const;

export type PremiumFeature = keyof typeof PREMIUM_FEATURES;

const FEATURE_IDS = Object.keys(PREMIUM_FEATURES) as PremiumFeature[];

/** Every feature, led by the one that the keeper asked for. */
export const featuresLedBy = (first?: PremiumFeature) =>
  first ? [first, ...FEATURE_IDS.filter((id) => id !== first)] : FEATURE_IDS;

export const ALWAYS_FREE =
  'Unlimited tanks, tests, trends and alerts, dose logs, maintenance, livestock, expenses, sync and CSV export.';
