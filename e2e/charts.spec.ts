import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { daysAgo } from './support/keeper';
import { choose } from './support/screens';

/** Where on the page each move or line of a path lands. */
const corners = (path: Locator) =>
  path.evaluate((element: SVGPathElement) =>
    [...element.getAttribute('d').matchAll(/[ML]\s*([\d.]+) ([\d.]+)/g)].map(
      ([, x, y]) => {
        const spot = new DOMPoint(Number(x), Number(y)).matrixTransform(
          element.getScreenCTM(),
        );
        return { x: spot.x, y: spot.y };
      },
    ),
  );

const drawnLines = (page: Page) =>
  page.getByTestId('chart-lines').locator('path[stroke-width][fill=none]');

for (const width of [390, 1280]) {
  test(`tests on 1, 2 and 31 March sit at 0, 1/30 and the full width, at ${width} px`, async ({
    page,
    keeper,
  }) => {
    await page.setViewportSize({ width, height: 900 });
    const tankId = await keeper.addTank();
    await keeper.addMany(
      'reading',
      Object.entries({ '01': 7.5, '02': 9, '31': 8.25 }).map(
        ([day, value]) => ({
          tankId,
          paramKey: 'alkalinity',
          value,
          source: 'manual',
          takenAt: `2026-03-${day}T12:00:00Z`,
        }),
      ),
    );
    await keeper.open(page, `/tanks/${tankId}/parameters/alkalinity`);
    await page.getByRole('button', { name: 'Show all time' }).click();

    const band = await page.getByTestId('target-band').boundingBox();
    const at = (across: number, down: number) => ({
      x: expect.closeTo(band.x + across * band.width, -0.3),
      y: expect.closeTo(band.y + down * band.height, -0.3),
    });
    const expected = [at(0, 1), at(1 / 30, 0), at(1, 0.5)];
    expect(await corners(page.getByTestId('reading-marks'))).toEqual(expected);
    const line = drawnLines(page).first();
    await expect
      .poll(async () => (await corners(line)).slice(-3))
      .toEqual(expected);
  });
}

test('the span changes the figures, and the pointer reads the nearest test and its note', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const tested = (value: number, days: number, more = {}) => ({
    tankId,
    paramKey: 'alkalinity',
    value,
    source: 'manual',
    takenAt: daysAgo(days),
    ...more,
  });
  await keeper.addMany('reading', [
    tested(7, 60),
    tested(9.6, 20, { note: 'Doser stuck on' }),
    tested(8, 2),
    tested(8.2, 1),
    tested(12, 10, { source: 'icp' }),
  ]);
  await keeper.open(page, `/tanks/${tankId}/parameters/alkalinity`);
  await choose(page, '30 days');
  const figures = page.getByTestId('series-figures');
  const readout = page.getByTestId('chart-readout');
  await expect(figures).toHaveText('3 testsLow8.0Mean8.6High9.6In range67%');
  await expect(page.getByTestId('lab-marks')).toBeAttached();

  const [spike] = await corners(page.getByTestId('high-marks'));
  await page.mouse.move(spike.x + 6, spike.y + 30);
  await expect(readout).toContainText(/9\.6 dKH, high.*Doser stuck on/);
  await page
    .getByRole('slider', { name: 'Alkalinity chart' })
    .press('ArrowRight');
  await expect(readout).toContainText(/12\.0 dKH, high.*Lab/);

  await choose(page, '7 days');
  await expect(figures).toContainText(/^2 tests.*100%$/);
  await choose(page, '90 days');
  await expect(figures).toContainText(/^4 testsLow7\.0.*50%$/);
});

test("a year of a probe's readings keeps its one spike, apart from the tests", async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const controllerId = randomUUID();
  await keeper.addMany(
    'reading',
    Array.from({ length: 8000 }, (_, hour) => ({
      tankId,
      controllerId,
      paramKey: 'ph',
      source: 'controller',
      takenAt: daysAgo(hour / 24),
      value: hour === 4321 ? 7.3 : 8.1 + 0.1 * Math.sin(hour),
    })),
  );
  await keeper.addDailyTests(tankId, 'ph', [8.2, 8.2]);
  await keeper.open(page, `/tanks/${tankId}/parameters/ph`);
  await choose(page, 'Year');
  await expect(page.getByTestId('series-figures')).toHaveText([
    /Controller, 8,000 readingsLow7\.30.*99%/,
    /^2 testsLow8\.20/,
  ]);
  await expect(drawnLines(page)).toHaveCount(2);
  expect(await corners(page.getByTestId('low-marks'))).toHaveLength(1);
});

test('the trend is drawn from where it began, and its forecast ends on the bound', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.addMany(
    'reading',
    [7.8, 8, 8.3, 8.5, 8.8, 9].map((value, week) => ({
      tankId,
      paramKey: 'alkalinity',
      value,
      source: 'manual',
      takenAt: daysAgo(7 * week),
    })),
  );
  await keeper.open(page, `/tanks/${tankId}/parameters/alkalinity`);
  await expect(drawnLines(page)).toHaveCount(3);
  const [tests, [start, end], [from, to]] = await Promise.all(
    (await drawnLines(page).all()).map(corners),
  );
  const band = await page.getByTestId('target-band').boundingBox();
  const near = (figure) => expect.closeTo(figure, -0.3);
  expect([start.x, end.x]).toEqual([tests[0].x, tests.at(-1).x].map(near));
  expect(from).toEqual({ x: near(end.x), y: near(end.y) });
  expect(to).toEqual({
    x: near(band.x + band.width),
    y: near(band.y + band.height),
  });
});

test("a lab element's chart opens on all its reports", async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.addMany(
    'reading',
    [100, 200, 400].map((days) => ({
      tankId,
      paramKey: 'tin',
      value: 0.002,
      source: 'icp',
      takenAt: daysAgo(days),
    })),
  );
  await keeper.open(page, `/tanks/${tankId}/parameters/tin`);
  expect(await corners(page.getByTestId('lab-marks'))).toHaveLength(3);
});

test('a wide window draws one point and a flat line together, on one span', async ({
  page,
  keeper,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  const tankId = await keeper.addTank();
  await keeper.addDailyTests(tankId, 'alkalinity', [8]);
  await keeper.addDailyTests(tankId, 'calcium', [420, 420, 420]);
  await keeper.open(page, '/parameters');
  await choose(page, 'Charts');
  const marks = (key: string) =>
    corners(page.getByTestId(`chart-${key}`).getByTestId('reading-marks'));
  expect(await marks('alkalinity')).toHaveLength(1);
  expect(new Set((await marks('calcium')).map(({ y }) => y)).size).toBe(1);

  const dates = (key: string) =>
    page
      .getByTestId(`chart-${key}`)
      .locator('text[text-anchor=middle]')
      .allTextContents();
  expect((await dates('calcium')).length).toBeGreaterThan(2);
  expect(await dates('alkalinity')).toEqual(await dates('calcium'));
  const [left, right] = await Promise.all(
    ['alkalinity', 'calcium'].map((key) =>
      page.getByTestId(`chart-${key}`).boundingBox(),
    ),
  );
  expect(right.y).toBe(left.y);
});
