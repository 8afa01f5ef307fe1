import { DAY, HOUR, MINUTE } from '@reef/core/time/zoned';
import ipaddr from 'ipaddr.js';
import { describe, expect, it, onTestFinished } from 'vitest';
import { mockHomeAssistant, mockReefPi } from '../testing/mockControllers';
import { visitController } from '../visit';

const rules = { networks: [ipaddr.parseCIDR('127.0.0.1/32')] };
const hour = Math.floor(Date.now() / HOUR) * HOUR;

async function started(mock) {
  const controller = await mock;
  onTestFinished(controller.close);
  return controller;
}

const sensorsOf = ({ access }, session = {}) =>
  visitController(access, session, rules, (found) => found.sensors());

const firstHistory = ({ access }, since) =>
  visitController(access, {}, rules, async (found) => {
    const [sensor] = await found.sensors();
    const samples = [];
    for await (const page of found.history(sensor, since, Date.now()))
      samples.push(...page.samples);
    return samples.map(({ time, value }) => [time, value]);
  });

describe('reef-pi', () => {
  it('lists thermometers and probes with their units', async () => {
    const pi = await started(mockReefPi());
    pi.state.thermometer.fahrenheit = true;
    expect(await sensorsOf(pi)).toEqual([
      { id: 'tcs/1', name: 'Display', unit: '°F' },
      { id: 'phprobes/2', name: 'pH', unit: 'pH' },
    ]);
  });

  it.each(['UTC', 'Pacific/Honolulu', 'Asia/Kathmandu'])(
    'turns the wall clock of %s into true times',
    async (timeZone) => {
      const pi = await started(mockReefPi(timeZone));
      pi.state.thermometer.current = [[hour - MINUTE, 25.4]];
      expect(await firstHistory(pi, 0)).toEqual([[hour - MINUTE, 25.4]]);
    },
  );

  it('takes hourly means only for the time before its samples', async () => {
    const pi = await started(mockReefPi('UTC'));
    pi.state.thermometer.current = [[hour - 30 * MINUTE, 25.4]];
    pi.state.thermometer.historical = [
      [hour - 2 * HOUR, 25.1],
      [hour - HOUR, 25.3],
    ];
    expect(await firstHistory(pi, 0)).toEqual([
      [hour - 2 * HOUR, 25.1],
      [hour - 30 * MINUTE, 25.4],
    ]);
  });

  it('signs in again when its cookie has run out', async () => {
    const pi = await started(mockReefPi());
    const session = { cookie: 'auth=old' };
    expect(await sensorsOf(pi, session)).toHaveLength(2);
    expect(session.cookie).toBe('auth=first');
    expect(pi.state.signIns).toBe(1);
  });

  it('is expired on a wrong password', async () => {
    const pi = await started(mockReefPi());
    pi.state.password = 'changed';
    await expect(sensorsOf(pi)).rejects.toMatchObject({ status: 'expired' });
  });
});

describe('Home Assistant', () => {
  const temperature = (states, more = {}) =>
    started(
      mockHomeAssistant({
        'sensor.reef': { name: 'Reef', unit: '°C', states, ...more },
      }),
    );

  it('lists the entities that measure something', async () => {
    const home = await started(
      mockHomeAssistant({
        'sensor.ph': { name: 'Apex pH', unit: ' ', states: [[hour, 8.1]] },
        'sensor.alk': { unit: 'dKh', states: [[hour, 'unavailable']] },
        'sensor.mode': { name: 7, unit: null, states: [[hour, 'feeding']] },
        'zone.home': { states: [[hour, 2]] },
      }),
    );
    expect(await sensorsOf(home)).toEqual([
      { id: 'sensor.ph', name: 'Apex pH', unit: '' },
      { id: 'sensor.alk', name: 'sensor.alk', unit: 'dKh' },
    ]);
  });

  it('reads many days from the state at their start, less empty states', async () => {
    const home = await temperature([
      [hour - 20 * DAY, 24],
      [hour - 8 * DAY, 25.1],
      [hour - 5 * DAY, ''],
      [hour - 2 * DAY, 25.2],
      [hour - DAY, 'unavailable'],
    ]);
    expect(await firstHistory(home, hour - 10 * DAY)).toEqual([
      [hour - 10 * DAY, 24],
      [hour - 8 * DAY, 25.1],
      [hour - 2 * DAY, 25.2],
    ]);
  });

  it('reads the present state of an entity with no history', async () => {
    const home = await temperature([[hour, 25.2]], { recorded: false });
    expect(await firstHistory(home, hour - DAY)).toEqual([[hour, 25.2]]);
  });

  it('is expired on a wrong token', async () => {
    const home = await temperature([[hour, 25.2]]);
    home.state.token = 'revoked';
    await expect(sensorsOf(home)).rejects.toMatchObject({ status: 'expired' });
  });
});
