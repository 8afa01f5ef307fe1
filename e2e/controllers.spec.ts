import {
  mockHomeAssistant,
  mockReefPi,
} from '@reef/server/controllers/testing/mockControllers';
import { test as base, expect } from './support/fixtures';
import { createKeeper } from './support/keeper';
import { grantPremium } from './support/premium';
import { press } from './support/screens';
import { startServer } from './support/server';

const minutesAgo = (minutes) => Date.now() - minutes * 60_000;

const test = base.extend({
  listing: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const settings = { CONTROLLER_NETWORKS: '127.0.0.1/32' };
      const server = await startServer('serve', settings);
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  /** A Premium keeper of a tank, on a server that may call loopback. */
  owner: async ({ listing }, use) => {
    const keeper = await createKeeper(listing);
    await grantPremium(listing, keeper);
    const tankId = await keeper.addTank();
    await use({ ...keeper, tankId, path: `/tanks/${tankId}/controllers` });
  },
  // eslint-disable-next-line no-empty-pattern
  pi: async ({}, use) => {
    const pi = await mockReefPi('Asia/Tokyo');
    await use(pi);
    await pi.close();
  },
  // eslint-disable-next-line no-empty-pattern
  home: async ({}, use) => {
    const thermometer = (name, first, second) => ({
      name,
      unit: '°C',
      states: [
        [minutesAgo(120), first],
        [minutesAgo(60), second],
      ],
    });
    const home = await mockHomeAssistant({
      'sensor.room': thermometer('Room', 20.1, 20.3),
      'sensor.tank': thermometer('Tank', 25.4, 25.6),
    });
    await use(home);
    await home.close();
  },
});

const pick = (page, name) => page.getByRole('radio', { name }).click();

const linkPi = (owner, pi) =>
  owner.api('POST', '/controllers', {
    tankId: owner.tankId,
    name: 'Sump Pi',
    intervalMinutes: 30,
    access: pi.access,
    feeds: [
      {
        paramKey: 'temperature',
        sensorId: 'tcs/1',
        sensorName: 'Display',
        unit: '°C',
      },
    ],
  });

const linkHome = (owner, home, sensorId) =>
  owner.api('POST', '/controllers', {
    tankId: owner.tankId,
    name: 'Home hub',
    intervalMinutes: 30,
    access: home.access,
    feeds: [
      {
        paramKey: 'temperature',
        sensorId,
        sensorName: home.state.entities[sensorId].name,
        unit: '°C',
      },
    ],
  });

async function findPiSensors(page, address, password) {
  await page.getByLabel('Address', { exact: true }).fill(address);
  await page.getByLabel('User name').fill('reef-pi');
  await page.getByLabel('reef-pi password').fill(password);
  await press(page, 'Find sensors');
}

test('a reef-pi is added, read, changed and removed', async ({
  page,
  owner,
  pi,
}) => {
  pi.state.thermometer.current = [25.5, -1, 85, 0, 25.6].map((value, at) => [
    minutesAgo(20 - at),
    value,
  ]);
  await owner.open(page, `/tanks/${owner.tankId}`);
  await press(page, 'Controllers');
  await press(page, 'Add controller');
  await findPiSensors(page, `127.0.0.1:${pi.port}`, 'wrong');
  await expect(
    page.getByText('refused the user name or password'),
  ).toBeVisible();
  await findPiSensors(page, `127.0.0.1:${pi.port}`, 'coral');

  await press(page, 'Save controller');
  await expect(page.getByText('at least one parameter')).toBeVisible();
  await press(page, 'Temperature sensor');
  await pick(page, 'Display');
  await press(page, 'Save controller');
  await expect(
    page.getByText('2 readings added, 3 impossible values skipped'),
  ).toBeVisible();
  const card = page.getByTestId('controller');
  await expect(card).toContainText('Connected');

  pi.state.thermometer.current.push([minutesAgo(2), 25.8]);
  await press(page, 'Refresh now');
  await expect(page.getByText('1 reading added')).toBeVisible();

  await press(page, 'Edit reef-pi');
  await press(page, 'Read every');
  await pick(page, '6 hours');
  await press(page, 'Save controller');
  await expect(card).toContainText('6 hours');

  await press(page, 'Remove reef-pi');
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(card).toBeHidden();
  expect(await owner.stored('reading')).toHaveLength(3);
});

test('leaving a controller form asks only once something is typed', async ({
  page,
  owner,
  pi,
}) => {
  const question = page.getByText('Leave without saving?');
  const list = page.getByText('Let your probes log for you');
  await owner.open(page, owner.path);
  await press(page, 'Add controller');
  await press(page, 'Back');
  await expect(list).toBeVisible();

  await press(page, 'Add controller');
  await page.getByLabel('reef-pi password').fill('coral');
  for (const leave of [() => press(page, 'Back'), () => page.goBack()]) {
    await leave();
    await press(page, 'Stay');
    await expect(question).toBeHidden();
    await expect(page.getByLabel('reef-pi password')).toHaveValue('coral');
    await expect(page).toHaveURL(/controllers\/new$/);
  }
  const browserAsks = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await browserAsks).dismiss();

  await findPiSensors(page, pi.address, 'coral');
  await expect(page.getByText('Step 2 of 2')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Leave');
  await expect(list).toBeVisible();
  await press(page, 'Add controller');
  await expect(page.getByLabel('reef-pi password')).toHaveValue('');
});

test('Home Assistant asks for the unit that a sensor leaves out', async ({
  page,
  owner,
}) => {
  const home = await mockHomeAssistant({
    'sensor.alk': { name: 'Trident', unit: ' ', states: [[minutesAgo(9), 3]] },
  });
  try {
    await owner.open(page, `${owner.path}/new`);
    await pick(page, 'Home Assistant');
    await page.getByLabel('Address', { exact: true }).fill(home.address);
    await page.getByLabel('Access token').fill(home.state.token);
    await press(page, 'Find sensors');
    await press(page, 'Another parameter');
    await pick(page, 'Alkalinity');
    await press(page, 'Alkalinity sensor');
    await pick(page, 'Trident');
    await pick(page, 'meq/L');
    await press(page, 'Save controller');
    await expect(page.getByText('1 reading added')).toBeVisible();
    const [reading] = await owner.stored('reading');
    expect(reading.value).toBeCloseTo(8.4);
  } finally {
    await home.close();
  }
});

test('an unavailable sensor is named, and marks the tank on Home', async ({
  page,
  owner,
  home,
}) => {
  home.state.entities['sensor.tank'].states.push([
    minutesAgo(30),
    'unavailable',
  ]);
  await linkHome(owner, home, 'sensor.tank');
  await owner.open(page, '/', { remember: true });
  await expect(page.getByText('Home hub: error')).toBeVisible();
  await expect(page.getByText('All in range')).toBeHidden();

  await page.goto(new URL(`/tanks/${owner.tankId}`, page.url()).href);
  await expect(
    page.getByText('The sensor “Tank” is unavailable, so Temperature'),
  ).toBeVisible();
});

test("the wrong sensor's readings are replaced by the right one's", async ({
  page,
  owner,
  home,
}) => {
  await linkHome(owner, home, 'sensor.room');
  await owner.open(page, owner.path, { remember: true });
  await press(page, 'Edit Home hub');
  await expect(page.getByText('Readings so far')).toBeHidden();
  await press(page, 'Temperature sensor');
  await pick(page, /^Tank/);
  await pick(page, 'Replace them');
  await press(page, 'Save controller');
  await expect(page.getByText('2 readings added')).toBeVisible();
  const readings = await owner.stored('reading');
  expect(readings.map(({ value }) => value).sort()).toEqual([25.4, 25.6]);

  await page.goto(
    new URL(`/tanks/${owner.tankId}/parameters/temperature`, page.url()).href,
  );
  await press(page, 'All readings');
  await expect(page.getByText('2 controller readings')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await expect(page.getByText('No tests match')).toBeHidden();
});

test('check 10: an expired credential shows Reconnect and adds no readings', async ({
  page,
  owner,
  pi,
}) => {
  await linkPi(owner, pi);
  const opened = page.waitForResponse('**/controllers/refresh');
  await owner.open(page, owner.path);
  await opened;
  const card = page.getByTestId('controller');
  await expect(card).toContainText('Connected');

  Object.assign(pi.state, { password: 'changed', cookie: 'auth=second' });
  pi.state.thermometer.current = [[minutesAgo(5), 25.4]];
  await press(page, 'Refresh now');
  await expect(card).toContainText('Expired');
  expect(await owner.stored('reading')).toEqual([]);

  await press(page, 'Reconnect');
  await expect(page.getByLabel('User name')).toHaveValue('reef-pi');
  await page.getByLabel('reef-pi password').fill('changed');
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(card).toContainText('Connected');
  expect(await owner.stored('reading')).toMatchObject([{ value: 25.4 }]);
});

test('opening the app reads the probe, which hides no low test', async ({
  page,
  owner,
  pi,
}) => {
  await owner.add('reading', {
    tankId: owner.tankId,
    paramKey: 'salinity',
    value: 32.5,
    source: 'manual',
    takenAt: new Date(minutesAgo(20)).toISOString(),
  });
  pi.state.probe.chart.unit = 'ppt';
  const { id } = await linkPi(owner, pi);
  await owner.api('PATCH', `/controllers/${id}`, {
    feeds: [
      {
        paramKey: 'salinity',
        sensorId: 'phprobes/2',
        sensorName: 'Salt',
        unit: 'ppt',
      },
    ],
  });
  pi.state.probe.current = [[minutesAgo(5), 35]];

  await owner.open(page, `/tanks/${owner.tankId}`);
  await expect(page.getByTestId('controller-chips')).toContainText('Connected');
  await expect(
    page.getByRole('button', { name: /Salinity.*35\.0/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Salinity.*low.*32\.5/i }),
  ).toBeVisible();
});

test('offline, controllers say that they need a connection', async ({
  page,
  context,
  owner,
  pi,
}) => {
  await linkPi(owner, pi);
  await owner.open(page, owner.path);
  await expect(page.getByTestId('controller')).toBeVisible();
  await context.setOffline(true);
  await expect(
    page.getByText('Needs connection', { exact: true }),
  ).toBeVisible();
  await press(page, 'Refresh now');
  await expect(page.getByText('Needs connection. Check')).toBeVisible();
  await expect(page.getByTestId('controller')).toContainText('Connected');
});

test('by default a private address is refused, naming the setting', async ({
  page,
  server,
  keeper,
  pi,
}) => {
  await grantPremium(server, keeper);
  await keeper.open(page, `/tanks/${await keeper.addTank()}/controllers/new`);
  await findPiSensors(page, pi.address, 'coral');
  await expect(page.getByText('CONTROLLER_NETWORKS')).toBeVisible();
  expect(pi.requests).toEqual([]);
});

test("the demo's stand-in gives readings, and can be set to expire", async ({
  page,
  demo,
}) => {
  const keeper = await createKeeper(demo);
  await keeper.api('POST', '/premium/verify', {
    store: 'local',
    receipt: 'local',
  });
  await keeper.open(page, `/tanks/${await keeper.addTank()}/controllers`);
  await press(page, 'Add controller');
  await pick(page, 'Demo controller');
  await press(page, 'Find sensors');
  await press(page, 'pH sensor');
  await pick(page, /^pH/);
  await press(page, 'Save controller');
  await expect(page.getByText(/1,44\d readings added/)).toBeVisible();

  await press(page, 'Edit Demo controller');
  await press(page, 'Address and sign-in');
  await page.getByRole('switch', { name: 'Act as expired' }).click();
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(page.getByText('Sign in again to choose')).toBeVisible();
  expect(await keeper.stored('controllerLink')).toMatchObject([
    { status: 'expired' },
  ]);
});
