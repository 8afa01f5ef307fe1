import type { RecordData } from '../records/kinds';

type Product = RecordData<'product'>;

export interface Recipe {
  makeUp: string;
  product: Required<Omit<Product, 'strengthLabel'>>;
}

const recipe = (
  name: string,
  type: Product['type'],
  paramKey: string,
  effectPerMlPer100L: number,
  makeUp: string,
): Recipe => ({
  makeUp,
  product: { name, type, paramKey, effectPerMlPer100L },
});

const GALLON = 'made up to 1 US gallon (3.79 L)';

/** Solutions whose strength follows from what is in them. */
export const RECIPES = [
  recipe(
    'DIY alkalinity, recipe 1',
    'two_part',
    'alkalinity',
    0.053,
    `594 g of baking soda, baked, ${GALLON}`,
  ),
  recipe(
    'DIY calcium, recipe 1',
    'two_part',
    'calcium',
    0.37,
    `500 g of calcium chloride dihydrate, ${GALLON}`,
  ),
  recipe(
    'DIY alkalinity, recipe 2',
    'two_part',
    'alkalinity',
    0.026,
    `297 g of baking soda, unbaked, ${GALLON}`,
  ),
  recipe(
    'DIY calcium, recipe 2',
    'two_part',
    'calcium',
    0.185,
    `250 g of calcium chloride dihydrate, ${GALLON}`,
  ),
  recipe(
    'DIY magnesium',
    'supplement',
    'magnesium',
    0.47,
    'Chloride and sulfate, mixed to 47,000 ppm of magnesium',
  ),
  recipe(
    'Saturated kalkwasser',
    'kalk',
    'alkalinity',
    0.00113,
    '1.5 g of calcium hydroxide in each litre',
  ),
];
