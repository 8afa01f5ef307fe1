import { expect, test } from './support/fixtures';
import {
  blueChart,
  chooseFile,
  filesOnDisk,
  seedMedia,
  storedWhen,
} from './support/media';
import {
  button,
  choose,
  deleteRecord,
  press,
  textbox,
} from './support/screens';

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
  await keeper.open(page, `/tanks/${tankId}`);
  await press(page, 'Livestock');

  await press(page, 'Add livestock');
  await textbox(page, 'Price').fill('49.999');
  await press(page, 'Save livestock');
  await expect(page.getByText('Enter a name')).toBeVisible();
  await choose(page, 'Coral');
  await textbox(page, 'Name').fill('Gold torch');
  await press(page, 'Save livestock');
  await expect(page.getByText('GBP has at most 2 decimals')).toBeVisible();
  await textbox(page, 'Price').fill('49,50');
  await textbox(page, 'Species').fill('Euphyllia glabrescens');
  await textbox(page, 'Zone').fill('Middle right');
  await textbox(page, 'Care notes').fill('Gentle flow');
  await textbox(page, 'Source').fill('Frag swap');
  await page.getByLabel('Acquired on', { exact: true }).fill('2025-03-09');
  await chooseFile(page, 'Add main photo', await blueChart());
  await expect(page.getByRole('img', { name: 'Main photo' })).toBeVisible();
  await press(page, 'Save livestock');

  await expect(button(page, /Yellow tang/)).toBeVisible();
  await choose(page, 'Corals');
  await expect(button(page, /Yellow tang/)).toBeHidden();
  await button(page, /Gold torch/).click();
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
  await expect(button(page, /^Photo, /)).toHaveCount(2);
  await expect.poll(() => filesOnDisk(server, keeper)).toHaveLength(4);

  await press(page, 'Edit livestock');
  await choose(page, 'Rehomed');
  await press(page, 'Save livestock');
  await expect(button(page, 'Edit livestock')).toBeVisible();
  await expect(page.getByRole('main').getByText('Rehomed on')).toBeVisible();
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

  await press(page, 'Edit livestock');
  await deleteRecord(page, 'livestock');
  await expect(page.getByText('No corals yet')).toBeVisible();
  expect(await storedWhen(keeper, 'livestock', 1)).toMatchObject([
    { name: 'Yellow tang' },
  ]);
  await expect.poll(() => filesOnDisk(server, keeper)).toEqual([]);
});

test("an animal's long album opens a page at a time", async ({
  page,
  server,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const livestockId = await keeper.add('livestock', {
    tankId,
    kind: 'coral',
    name: 'Gold torch',
    status: 'alive',
  });
  const chart = await blueChart();
  for (let photo = 0; photo < 13; photo += 1) {
    await seedMedia(server, keeper, chart, { tankId, livestockId });
  }
  await keeper.open(page, `/tanks/${tankId}/livestock/${livestockId}`);
  const tiles = page.getByRole('button', { name: 'Photo', exact: true });
  await expect(tiles).toHaveCount(12);
  await press(page, 'Show earlier');
  await expect(tiles).toHaveCount(13);
});

test('lost animals can be picked out, and filters give way to a new animal', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const fish = { tankId, kind: 'fish', status: 'alive' };
  await keeper.add('livestock', { ...fish, name: 'Yellow tang' });
  await keeper.add('livestock', { ...fish, name: 'Firefish' });
  await keeper.open(page, `/tanks/${tankId}/livestock`);
  await button(page, /Firefish/).click();
  await press(page, 'Edit livestock');
  await choose(page, 'Lost');
  await expect(page.getByLabel('Lost on', { exact: true })).not.toHaveValue('');
  await page.getByLabel('Lost on', { exact: true }).fill('2026-03-09');
  await press(page, 'Save livestock');
  await expect(page.getByText('9 Mar 2026')).toBeVisible();
  await press(page, 'Back');

  await choose(page, 'Lost');
  await expect(button(page, /Firefish/)).toBeVisible();
  await expect(button(page, /Yellow tang/)).toBeHidden();
  await choose(page, 'Inverts');
  await expect(page.getByText('No lost inverts')).toBeVisible();
  await press(page, 'Add livestock');
  await choose(page, 'Coral');
  await textbox(page, 'Name').fill('Gold torch');
  await press(page, 'Save livestock');
  await expect(button(page, /Gold torch/)).toBeVisible();
});

test('a main photo comes from Photos, and once removed none stands in', async ({
  page,
  server,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const livestockId = await keeper.add('livestock', {
    tankId,
    kind: 'coral',
    name: 'Gold torch',
    status: 'alive',
  });
  const chart = await blueChart();
  await seedMedia(server, keeper, chart, { tankId, livestockId });
  const coverMediaId = await seedMedia(server, keeper, chart, {
    tankId,
    takenAt: '2025-03-09T12:00:00Z',
  });
  await keeper.open(page, `/tanks/${tankId}/livestock`);
  const card = button(page, /Gold torch/);
  await expect(card.locator('img')).toHaveCount(1);

  await card.click();
  await press(page, 'Edit livestock');
  await press(page, 'From Photos');
  await press(page, 'Use photo, 9 Mar 2025');
  await press(page, 'Save livestock');
  await expect
    .poll(() => keeper.stored('livestock'))
    .toMatchObject([{ coverMediaId }]);

  await press(page, 'Edit livestock');
  await press(page, 'Remove main photo');
  await press(page, 'Save livestock');
  await expect(button(page, 'Edit livestock')).toBeVisible();
  await press(page, 'Back');
  await expect(card).toBeVisible();
  await expect(card.locator('img')).toHaveCount(0);
  expect(await keeper.stored('media')).toHaveLength(2);
});
