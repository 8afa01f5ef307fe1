import { expect, it } from 'vitest';
import { createCatalogue } from '../../parameters/catalogue';
import { seeded } from '../testing/importText';
import { fileUnits } from './fileUnits';
import { readValue } from './readValue';
import { valueReader } from './valueReader';

const random = seeded(3);

function cellsAround(figure: number) {
  return Array.from({ length: 40 }, () => {
    const size = [1, 1, 1, 1e-3, 1e3, 10][Math.floor(random() * 6)];
    const near = figure * size * (0.98 + random() * 0.04);
    const text = near.toFixed(Math.floor(random() * 5));
    return [text, text.replace('.', ','), Number(text)];
  }).flat();
}

it('reads each cell as the long way does, for every parameter and unit', () => {
  const odd = ['0', '85', '8.', '08,200', '1.350', '1,025', '1.2.3', '.5', -3];
  for (const parameter of createCatalogue().all) {
    const middle = (parameter.min + parameter.max) / 2;
    for (const unit of fileUnits(parameter)) {
      const taken = { parameter, unit, unitFrom: 'figures', column: {} };
      const cells = [...odd, ...cellsAround(unit.fromCanonical(middle))];
      for (const mark of [undefined, ',']) {
        expect(cells.map(valueReader(taken, mark))).toEqual(
          cells.map((cell) => readValue(cell, taken, mark)),
        );
      }
    }
  }
});
