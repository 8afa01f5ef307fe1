import { MINUTE } from '@reef/core/time/zoned';
import { expect, it, onTestFinished } from 'vitest';
import { revokePremium } from '../premium/purchases';
import { deletion } from '../testing/changes';
import { ago, feed, tankWithPi } from './testing/linkedTank';
import { mockHomeAssistant } from './testing/mockControllers';

const values = (readings) => readings.map(({ value }) => value);

it('stores 78 °F as 25.6 °C, converted once', async () => {
  const { pi, link, readings } = await tankWithPi();
  Object.assign(pi.state.thermometer, {
    fahrenheit: true,
    current: [[ago(5), 78]],
  });
  const { body } = await link({ feeds: [feed('temperature', 'tcs/1', '°F')] });
  expect(await readings()).toMatchObject([
    {
      value: 25.6,
      entered: { value: 78, unit: '°F' },
      takenAt: new Date(ago(5)).toISOString(),
      source: 'controller',
      controllerId: body.id,
    },
  ]);
});

it('of 25.5, −1, 85, 0 and 25.6 °C stores two and reports three, once', async () => {
  const { pi, link, refresh, readings, stored } = await tankWithPi();
  pi.state.thermometer.current = [25.5, -1, 85, 0, 25.6].map((value, at) => [
    ago(10 - at),
    value,
  ]);
  const { body } = await link();
  expect(body).toMatchObject({ added: 2, skipped: 3, status: 'connected' });
  expect(await refresh(body.id)).toMatchObject({ added: 0, skipped: 0 });
  expect(values(await readings())).toEqual([25.5, 25.6]);
  expect((await stored('controllerLink'))[0].data.skipped).toBe(3);
});

it('sorts a history that is out of order', async () => {
  const { pi, link, refresh, readings } = await tankWithPi();
  pi.state.thermometer.current = [
    [ago(30), 25.2],
    [ago(2), 25.3],
    [ago(60), 25.1],
  ];
  const { id } = (await link()).body;
  expect(values(await readings())).toEqual([25.1, 25.2, 25.3]);
  expect((await refresh(id)).added).toBe(0);
});

it('keeps one series when a probe is renamed', async () => {
  const { pi, link, refresh, readings } = await tankWithPi();
  pi.state.thermometer.current = [[ago(30), 25.2]];
  const { id } = (await link()).body;
  pi.state.thermometer.name = 'Sump';
  pi.state.thermometer.current.push([ago(5), 25.3]);
  await refresh(id);
  const series = { paramKey: 'temperature', controllerId: id };
  expect(await readings()).toMatchObject([series, series]);
});

it('signs in once for ten refreshes, then expires and stops trying', async () => {
  const { server, keeper, pi, link, refresh, readings } = await tankWithPi();
  const { id } = (await link()).body;
  for (let count = 0; count < 10; count += 1) await refresh(id);
  expect(pi.state.signIns).toBe(1);

  Object.assign(pi.state, { password: 'changed', cookie: 'auth=second' });
  pi.state.thermometer.current = [[ago(5), 25.3]];
  expect(await refresh(id)).toMatchObject({ added: 0, status: 'expired' });

  const asked = pi.requests.length;
  await keeper.post('/controllers/refresh');
  server.advanceClock(60 * MINUTE);
  await server.runJobs();
  expect(pi.requests).toHaveLength(asked);
  await keeper.signIn();
  expect(await readings()).toEqual([]);
});

it('refreshes at the interval, across a restart, while Premium lasts', async () => {
  const { server, keeper, pi, link } = await tankWithPi();
  await link({ intervalMinutes: 30 });
  await server.restart();
  const visitsAfter = async (minutes) => {
    pi.requests.length = 0;
    server.advanceClock(minutes * MINUTE);
    await server.runJobs();
    return pi.requests.filter((path) => path.endsWith('usage')).length;
  };
  expect(await visitsAfter(20)).toBe(0);
  expect(await visitsAfter(10)).toBe(1);
  expect(await visitsAfter(20)).toBe(0);
  expect(pi.state.signIns).toBe(1);
  await revokePremium(server.context, keeper.account);
  expect(await visitsAfter(30)).toBe(0);
});

it('makes no twins when refreshes meet', async () => {
  const { pi, link, refresh, readings } = await tankWithPi();
  const { id } = (await link()).body;
  pi.state.thermometer.current = [[ago(5), 25.3]];
  await Promise.all([id, id, id].map(refresh));
  expect(values(await readings())).toEqual([25.3]);
});

it('never brings back a deleted reading', async () => {
  const { keeper, pi, link, change, stored } = await tankWithPi();
  pi.state.thermometer.current = [[ago(5), 25.3]];
  const { id } = (await link()).body;
  await keeper.push((await stored('reading')).map((each) => deletion(each)));
  await change(id, { feeds: [feed('temperature', 'tcs/1', '°C')] });
  expect(await stored('reading')).toEqual([]);
});

it('reads the other sensors when one is gone, and recovers', async () => {
  const { pi, link, refresh } = await tankWithPi();
  pi.state.probe.current = [[ago(5), 8.1]];
  pi.state.thermometer.id = '7';
  const { body } = await link({
    feeds: [feed('temperature', 'tcs/1'), feed('ph', 'phprobes/2')],
  });
  expect(body).toMatchObject({ added: 1, status: 'error' });
  expect(body.problem).toContain('choose another for Temperature');
  pi.state.thermometer.id = '1';
  expect(await refresh(body.id)).toEqual({
    added: 0,
    skipped: 0,
    status: 'connected',
  });
});

it('reads skipped values again once their unit is put right', async () => {
  const { link, change, readings } = await tankWithPi();
  const home = await mockHomeAssistant({
    'sensor.temp': { unit: ' ', states: [[ago(5), 78]] },
  });
  onTestFinished(home.close);
  const feedsIn = (unit) => [feed('temperature', 'sensor.temp', unit)];
  const { body } = await link({ access: home.access, feeds: feedsIn('°C') });
  expect(body).toMatchObject({ added: 0, skipped: 1 });
  await change(body.id, { feeds: feedsIn('°F') });
  expect(values(await readings())).toEqual([25.6]);
});

it('does not wait out a clock that ran fast and was corrected', async () => {
  const { server, pi, link } = await tankWithPi();
  await link({ intervalMinutes: 30 });
  server.advanceClock(480 * MINUTE);
  await server.runJobs();
  server.advanceClock(-480 * MINUTE);
  pi.requests.length = 0;
  await server.runJobs();
  expect(pi.requests.filter((path) => path.endsWith('usage'))).toHaveLength(1);
});
