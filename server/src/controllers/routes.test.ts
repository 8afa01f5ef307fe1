import { expect, it, onTestFinished } from 'vitest';
import { grantPremium, revokePremium } from '../premium/purchases';
import { deletion } from '../testing/changes';
import { startTestServer } from '../testing/testServer';
import { ago, feed, tankWithPi } from './testing/linkedTank';
import { mockReefPi } from './testing/mockControllers';

const secretRows = ({ context }) =>
  context.db.selectFrom('controllerSecrets').selectAll().execute();

it('keeps credentials sealed, and out of every answer', async () => {
  const { server, keeper, link } = await tankWithPi();
  const { body } = await link();
  const sensors = await keeper.get(`/controllers/${body.id}/sensors`);
  expect(sensors.body.sensors).toHaveLength(2);
  const [{ sealed }] = await secretRows(server);
  const seen = JSON.stringify([body, sensors.body, await keeper.pull()]);
  expect(seen + sealed.toString('latin1')).not.toMatch(/coral|auth=first/);
});

it('names the setting and calls nothing when the network is not listed', async () => {
  const { pi, link, stored } = await tankWithPi({ networks: '' });
  const { status, body } = await link();
  expect(status).toBe(422);
  expect(body.error.message).toContain('CONTROLLER_NETWORKS');
  expect(pi.requests).toEqual([]);
  expect(await stored('controllerLink')).toEqual([]);
});

it('applies the rule to every refresh, not only the first', async () => {
  const { server, pi, link, refresh } = await tankWithPi();
  const { id } = (await link()).body;
  await server.restart({ CONTROLLER_NETWORKS: '' });
  pi.requests.length = 0;
  expect((await refresh(id)).problem).toContain('CONTROLLER_NETWORKS');
  expect(pi.requests).toEqual([]);
});

it('refuses to start on a range that it cannot read', () =>
  expect(
    startTestServer({ env: { CONTROLLER_NETWORKS: '127.0.0.1/32, home' } }),
  ).rejects.toThrow(/CONTROLLER_NETWORKS.*192\.168\.1\.0\/24/));

it('takes a new address only with its credentials', async () => {
  const { pi, link, change } = await tankWithPi();
  const other = await mockReefPi();
  onTestFinished(other.close);
  const { id } = (await link()).body;
  const access = { provider: 'reef-pi', address: other.address };
  expect((await change(id, { access })).status).toBe(400);
  expect(other.requests).toEqual([]);

  pi.requests.length = 0;
  expect((await change(id, { access: other.access })).status).toBe(200);
  expect(other.state.signIns).toBe(1);
  expect(pi.requests).toEqual([]);
});

it('reconnects only with credentials that work, and catches up', async () => {
  const { pi, link, refresh, change } = await tankWithPi();
  const { id } = (await link()).body;
  Object.assign(pi.state, { password: 'new', cookie: 'auth=second' });
  pi.state.thermometer.current = [[ago(5), 25.3]];
  await refresh(id);
  const signInWith = (password) =>
    change(id, { access: { ...pi.access, password } });
  expect(await signInWith('wrong')).toMatchObject({
    status: 422,
    body: { error: { code: 'controller_expired' } },
  });
  expect((await signInWith('new')).body).toEqual({
    added: 1,
    skipped: 0,
    status: 'connected',
  });
});

it("hides one keeper's link from another", async () => {
  const { server, link } = await tankWithPi();
  const path = `/controllers/${(await link()).body.id}`;
  const other = await server.signUp();
  await grantPremium(server.context, other.account);
  const replies = [
    await other.post(`${path}/refresh`),
    await other.get(`${path}/sensors`),
    await other.send('PATCH', path, { name: 'Mine' }),
    await other.delete(path),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

it('answers 402 before the body, but lets a free account remove a link', async () => {
  const { server, keeper, pi, link, readings } = await tankWithPi();
  pi.state.thermometer.current = [[ago(5), 25.3]];
  const { id } = (await link()).body;
  await revokePremium(server.context, keeper.account);
  expect((await keeper.post('/controllers', { junk: 1 })).status).toBe(402);
  expect((await keeper.post(`/controllers/${id}/refresh`)).status).toBe(402);
  expect((await keeper.delete(`/controllers/${id}`)).status).toBe(204);
  expect(await secretRows(server)).toEqual([]);
  expect(await readings()).toHaveLength(1);
});

it('forgets the credentials with their tank', async () => {
  const { server, keeper, tank, link } = await tankWithPi();
  await link();
  await keeper.push(deletion(tank));
  expect((await link()).status).toBe(404);
  expect(await secretRows(server)).toEqual([]);
});

const standIn = { access: { provider: 'demo' }, feeds: [feed('ph', 'ph')] };

it('has no stand-in outside the demo', async () => {
  const { link } = await tankWithPi();
  expect((await link(standIn)).status).toBe(422);
});

it('has a stand-in in the demo, which can be set to expire', async () => {
  const { link, change } = await tankWithPi({ demo: true });
  const { body } = await link({ ...standIn, intervalMinutes: 1440 });
  expect(body.added).toBe(30);
  const access = { provider: 'demo', expired: true };
  expect((await change(body.id, { access })).body).toMatchObject({
    added: 0,
    status: 'expired',
  });
});
