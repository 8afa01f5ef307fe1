import { expect, test } from './support/fixtures';
import {
  blueChart,
  chooseFile,
  filesOnDisk,
  storedWhen,
} from './support/media';

test('livestock is added, filtered, edited and deleted with its photos', async ({
  page,
  server,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.add('livestock', {
    tankId,
    kind: 'fish',
    name: 'Yellow tang',
    status: 'alive',
  });
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const field = (name: string) =>
    page.getByRole('textbox', { name, exact: true });
  await keeper.open(page, `/tanks/${tankId}`);
  await button('Livestock').click();

  await button('Add livestock').click();
  await field('Price').fill('49.999');
  await button('Save livestock').click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await page.getByRole('radio', { name: 'Coral' }).click();
  await field('Name').fill('Gold torch');
  await button('Save livestock').click();
  await expect(page.getByText('GBP has at most 2 decimals')).toBeVisible();
  await field('Price').fill('49,50');
  await field('Species').fill('Euphyllia glabrescens');
  await field('Zone').fill('Middle right');
  await field('Care notes').fill('Gentle flow');
  await field('Source').fill('Frag swap');
  await page.getByLabel('Acquired on', { exact: true }).fill('2025-03-09');
  await chooseFile(page, 'Add main photo', await blueChart());
  await expect(page.getByRole('img', { name: 'Main photo' })).toBeVisible();
  await button('Save livestock').click();

  await expect(button(/Yellow tang/)).toBeVisible();
  await page.getByRole('radio', { name: 'Corals' }).click();
  await expect(button(/Yellow tang/)).toBeHidden();
  await button(/Gold torch/).click();
  for (const fact of [
    'Middle right',
    '9 Mar 2025',
    'Frag swap',
    '£49.50',
    'Gentle flow',
  ]) {
    await expect(page.getByText(fact)).toBeVisible();
  }
  await chooseFile(page, 'Add photo or video', await blueChart());
  await expect(button(/^Photo, /)).toHaveCount(2);
  await expect.poll(() => filesOnDisk(server, keeper)).toHaveLength(4);

  await button('Edit livestock').click();
  await page.getByRole('radio', { name: 'Rehomed' }).click();
  await button('Save livestock').click();
  await expect(page.getByRole('main').getByText('Rehomed')).toBeVisible();
  await expect
    .poll(() => keeper.stored('livestock'))
    .toContainEqual(
      expect.objectContaining({
        kind: 'coral',
        status: 'rehomed',
        price: 49.5,
        currency: 'GBP',
      }),
    );

  await button('Edit livestock').click();
  await button('Delete livestock').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No corals yet')).toBeVisible();
  expect(await storedWhen(keeper, 'livestock', 1)).toMatchObject([
    { name: 'Yellow tang' },
  ]);
  await expect.poll(() => filesOnDisk(server, keeper)).toEqual([]);
});
