import { existsSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createCatalogue } from '@reef/core/parameters/catalogue';
import { targetFor } from '@reef/core/parameters/targets';
import { RECORD_KINDS } from '@reef/core/records/kinds';
import { DAY, systemClock } from '@reef/core/time/zoned';
import { alertsOf } from '@reef/core/verdict/alerts';
import { judgeTank } from '@reef/core/verdict/verdict';
import { signUpAt } from '../testing/client';
import { startTestServer } from '../testing/testServer';
import { demoConfig, SAMPLE_EMAIL } from './demo';

let server, keeper, changes;
beforeAll(async () => {
  server = await startTestServer({ demo: true });
  keeper = await signUpAt(() => server.url, {
    email: SAMPLE_EMAIL,
    route: '/auth/login',
  });
  ({ changes } = await keeper.pull());
});
afterAll(() => server.close());

const ofType = (type) => changes.filter((change) => change.type === type);

function alertsFor(tankName) {
  const tank = ofType('tank').find(({ data }) => data.name === tankName);
  const readings = ofType('reading')
    .map(({ data }) => data)
    .filter(({ tankId }) => tankId === tank.id);
  const targetOf = (parameter) => targetFor(parameter, []);
  return alertsOf(
    judgeTank(readings, createCatalogue(), targetOf, systemClock()),
  ).map(({ kind, verdict }) => `${verdict.parameter.key} ${kind}`);
}

test('it says that it is a demo, and whom to sign in as', async () => {
  expect((await server.get('/health')).body).toMatchObject({
    demo: true,
    sampleEmail: SAMPLE_EMAIL,
  });
});

test('the sample account is free, with two tanks and a year of history', () => {
  expect(keeper.session.user.premium).toBe(false);
  expect(ofType('tank')).toHaveLength(2);
  const times = ofType('reading').map(({ data }) => Date.parse(data.takenAt));
  expect(Math.min(...times)).toBeLessThan(Date.now() - 360 * DAY);
  expect(Math.max(...times)).toBeLessThan(Date.now());
  const optional = [
    'settings',
    'parameterDef',
    'tankTarget',
    'alertSetting',
    'controllerLink',
  ];
  const missing = RECORD_KINDS.filter(
    (kind) => !optional.includes(kind) && !ofType(kind).length,
  );
  expect(missing).toEqual([]);
});

test('one tank has a value just out, a slow fall and lab results to read', () => {
  expect(alertsFor('Living room reef')).toEqual([
    'phosphate justOut',
    'alkalinity trend',
    'iodine lab',
    'tin lab',
  ]);
  expect(alertsFor('Office nano')).toEqual([]);
});

test('any password signs in, to a new account for a new address', async () => {
  const { status, body } = await server.post('/auth/login', {
    email: 'new@example.com',
    password: 'x',
  });
  expect(status).toBe(200);
  expect(body.user.id).not.toBe(keeper.id);
});

test('it stays on loopback and off real data, whatever is set', () => {
  const env = {
    HOST: '0.0.0.0',
    DATA_DIR: '/srv/reef',
    DATABASE_URL: 'postgres://localhost/reef',
  };
  expect(demoConfig(env, server.env.DATA_DIR)).toMatchObject({
    host: '127.0.0.1',
    dataDir: server.env.DATA_DIR,
    databaseUrl: undefined,
  });
  expect(existsSync(`${server.env.DATA_DIR}/reef.sqlite`)).toBe(false);
});
