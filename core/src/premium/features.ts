/** Everything that Premium unlocks. The app's gate and the server's read it. */
export const PREMIUM_FEATURES = {
  dosingCalculator: {
    name: 'Dose advice and calculator',
    benefit:
      'The daily dose that holds a level, from your own tests, and safe one-off corrections.',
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

export const FEATURE_IDS = Object.keys(PREMIUM_FEATURES) as PremiumFeature[];

export const ALWAYS_FREE =
  'Unlimited tanks, tests, trends and alerts, dose plans and logs, the journal, maintenance, livestock, expenses, sync and CSV export.';
