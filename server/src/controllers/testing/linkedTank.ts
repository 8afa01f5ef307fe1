import { MINUTE } from '@reef/core/time/zoned';
import { onTestFinished } from 'vitest';
import { grantPremium } from '../../premium/purchases';
import { tankChange } from '../../testing/changes';
import { startTestServer } from '../../testing/testServer';
import { mockHomeAssistant, mockReefPi } from './mockControllers';

export const feed = (paramKey, sensorId, unit = '') => ({
  paramKey,
  sensorId,
  sensorName: 'Probe',
  unit,
});

const thisMinute = Math.floor(Date.now() / MINUTE) * MINUTE;
export const ago = (minutes) => thisMinute - minutes * MINUTE;

/** A server of its own, a Premium keeper with a tank, and a reef-pi to link. */
export async function tankWithPi({
  networks = '127.0.0.1/32',
  demo = false,
} = {}) {
  const env = { CONTROLLER_NETWORKS: networks };
  const server = await startTestServer({ env, demo });
  const pi = await mockReefPi('Asia/Kolkata');
  onTestFinished(() => Promise.all([server.close(), pi.close()]));
  const keeper = await server.signUp();
  await grantPremium(server.context, keeper.account);
  const tank = tankChange();
  await keeper.push(tank);

  const stored = async (type) =>
    (await keeper.pull()).changes.filter((c) => c.type === type && !c.deleted);
  return {
    server,
    pi,
    keeper,
    tank,
    stored,
    link: (changes = {}) =>
      keeper.post('/controllers', {
        tankId: tank.id,
        name: 'Sump',
        intervalMinutes: 15,
        access: pi.access,
        feeds: [feed('temperature', 'tcs/1')],
        ...changes,
      }),
    refresh: async (id) =>
      (await keeper.post(`/controllers/${id}/refresh`)).body,
    change: (id, body) => keeper.send('PATCH', `/controllers/${id}`, body),
    readings: async () =>
      (await stored('reading'))
        .map(({ data }) => data)
        .sort((a, b) => a.takenAt.localeCompare(b.takenAt)),
  };
}

/** The same, with a Home Assistant whose sensor `sensor.alk` is linked. */
export async function tankWithHome(states, more = {}) {
  const linked = await tankWithPi();
  const alk = { name: 'Trident', unit: 'dKH', states, ...more };
  const home = await mockHomeAssistant({ 'sensor.alk': alk });
  onTestFinished(home.close);
  const feeds = [{ ...feed('alkalinity', 'sensor.alk'), sensorName: alk.name }];
  const link = (changes = {}) =>
    linked.link({ access: home.access, feeds, ...changes });
  return { ...linked, home, alk, link };
}
