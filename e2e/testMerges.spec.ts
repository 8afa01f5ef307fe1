import type { Page } from '@playwright/test';
import { expect, test as base } from './support/fixtures';
import { fillValues, saveTest, valueField } from './support/logTest';
import { button } from './support/screens';

type Act = (page: Page) => Promise<unknown>;

const cards = (page: Page) => page.getByTestId('test');

const editing =
  (...steps: Act[]): Act =>
  async (page) => {
    await button(page, 'Edit test').click();
    await valueField(page, 'Note').waitFor();
    for (const step of steps) await step(page);
    await saveTest(page);
  };
const typing = (values) => (page) => fillValues(page, values);
const moving = (page) =>
  page.getByLabel('Date', { exact: true }).fill('2026-03-08');
const deleting = (page) => button(page, 'Delete test').click();

/**
 * Two offline devices hold one test, stored as the first release stored it.
 * A acts, then B; they sync in the order given. Returns both pages.
 */
const test = base.extend<{
  diverge: (a: Act, b: Act, first: string) => Promise<Page[]>;
}>({
  diverge: async ({ page, browser, keeper }, use) => {
    const other = await browser.newPage();
    const tankId = await keeper.addTank();
    const shared = {
      tankId,
      takenAt: '2026-03-09T18:00:00Z',
      source: 'manual',
    };
    await keeper.addMany('reading', [
      { ...shared, paramKey: 'alkalinity', value: 8.3 },
      { ...shared, paramKey: 'calcium', value: 430 },
    ]);
    await use(async (a, b, first) => {
      for (const device of [page, other]) {
        await keeper.open(device, '/parameters');
        await expect(cards(device)).toContainText('430');
        await device.context().setOffline(true);
      }
      await a(page);
      await b(other);
      const order = first === 'A' ? [page, other] : [other, page];
      for (const device of order) {
        const pushedOrPulled = device.waitForResponse(/\/sync\//);
        await device.context().setOffline(false);
        await pushedOrPulled;
        await expect(
          device.getByRole('button', { name: /pending sync/ }),
        ).toHaveCount(0);
      }
      await order[0].evaluate(() => dispatchEvent(new Event('focus')));
      return order;
    });
    await other.close();
  },
});

const ROWS: [string, Act, Act, RegExp[]][] = [
  [
    'A corrects alkalinity and B adds a note',
    editing(typing({ Alkalinity: '8.6' })),
    editing(typing({ Note: 'New kit' })),
    [/^9 Mar.*New kitAlkalinity8\.6 dKH\D*430 ppm\D*$/],
  ],
  [
    'A moves the test and B corrects its calcium',
    editing(moving),
    editing(typing({ Calcium: '440' })),
    [/^8 Mar.*8\.3 dKH\D*440 ppm\D*$/],
  ],
  [
    'both add magnesium',
    editing(typing({ Magnesium: '1300' })),
    editing(typing({ Magnesium: '1350' })),
    [/^9 Mar.*8\.3 dKH\D*430 ppm\D*1350 ppm\D*$/],
  ],
  [
    'A moves the test and B adds magnesium',
    editing(moving),
    editing(typing({ Magnesium: '1350' })),
    [/^8 Mar.*8\.3 dKH\D*430 ppm\D*1350 ppm\D*$/],
  ],
  [
    'A deletes the test and B edits it',
    deleting,
    editing(typing({ Calcium: '440', Magnesium: '1350' })),
    [],
  ],
];

for (const [name, a, b, expected] of ROWS) {
  for (const first of ['A', 'B']) {
    test(`${name}, and ${first} syncs first`, async ({ diverge }) => {
      for (const device of await diverge(a, b, first)) {
        await expect(cards(device)).toHaveText(expected, { timeout: 45_000 });
      }
    });
  }
}
