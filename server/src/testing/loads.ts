import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { MINUTE } from '@reef/core/time/zoned';
import { serveOnLoopback } from '../controllers/testing/mockControllers';
import { blank, mediaForm } from '../media/testing/uploads';
import { change, deletion, iso, readingChange, tankChange } from './changes';

// The costliest that one account can ask for inside the limits. Each load gets
// ready, and gives the function that sends it and returns the replies.

const times = (length, make) => Array.from({ length }, (_, at) => make(at));
const atOnce = (count, send) => () => Promise.all(times(count, send));

const photos = (path, encode) => async (user) => {
  const photo = await encode(blank(10_000, 10_000)).toBuffer();
  return atOnce(4, () => user.post(path, mediaForm(photo)));
};

const packed = (body) => gzipSync(JSON.stringify(body));
const postPacked = (user, path, bytes) =>
  user.post(path, bytes, {
    'content-type': 'application/json',
    'content-encoding': 'gzip',
  });

const pushes = (count, makeChanges) => async (user) => {
  const bodies = times(count, () => packed({ changes: makeChanges() }));
  return atOnce(count, (at) => postPacked(user, '/sync/push', bodies[at]));
};

const parMaps = (count, points, point) =>
  times(count, () =>
    change('parMap', {
      tankId: randomUUID(),
      mediaId: randomUUID(),
      createdAt: iso(Date.now()),
      points: Array(points).fill(point),
    }),
  );

async function storeReadings(user, count) {
  const tank = tankChange();
  await user.push(tank);
  const keys = { temperature: 25.5, ph: 8.1, alkalinity: 8.2, salinity: 35 };
  const series = Object.entries(keys);
  const controllerId = randomUUID();
  const start = Date.now();
  for (let sent = 0; sent < count; sent += 1_000) {
    const results = await user.push(
      times(1_000, (at) => {
        const [paramKey, value] = series[at % series.length];
        return readingChange(tank.id, {
          paramKey,
          value,
          takenAt: iso(start - (sent + at) * MINUTE * 0.75),
          ...(paramKey !== 'alkalinity' && {
            source: 'controller',
            controllerId,
          }),
        });
      }),
    );
    assert.equal(results[0].status, 'applied');
  }
}

/** A Home Assistant whose every page of history nearly fills a reply. */
async function busyController(user) {
  const tank = tankChange();
  await user.push(tank);
  const now = Date.now();
  const state = (at) => ({
    state: `${25 + (at % 7) / 10}`,
    last_changed: iso(now - at * 2_000),
  });
  const entity = { entity_id: 'sensor.reef', ...state(0) };
  const history = JSON.stringify([times(129_000, state)]);
  const home = await serveOnLoopback(({ request, response, json }) => {
    if (request.url.startsWith('/api/history')) response.end(history);
    else json(request.url === '/api/states' ? [entity] : entity);
  });
  const link = {
    tankId: tank.id,
    name: 'Busy',
    intervalMinutes: 15,
    access: { provider: 'home-assistant', address: home.address, token: 't' },
    feeds: [
      {
        paramKey: 'temperature',
        sensorId: entity.entity_id,
        sensorName: 'Reef',
        unit: '°C',
      },
    ],
  };
  return () =>
    atOnce(1, () => user.post('/controllers', link))().finally(home.close);
}

const progressiveJpeg = (image) =>
  image.jpeg({ progressive: true, chromaSubsampling: '4:4:4' });

/** The receipt scans and the controller need Premium. */
export const LOADS = {
  'progressive JPEGs': photos('/media', progressiveJpeg),
  'interlaced PNGs': photos('/media', (image) =>
    image.ensureAlpha().png({ progressive: true }),
  ),
  'oversized PAR maps': pushes(4, () => parMaps(79, 21_000, {})),
  'PAR maps of empty points': pushes(4, () => parMaps(550, 3_000, {})),
  'summary previews': async (user) => {
    await storeReadings(user, 200_000);
    return atOnce(10, () => user.post('/summaries/preview'));
  },
  'a 5 MB time stamp': pushes(4, () => [
    {
      ...deletion(tankChange()),
      updatedAt: `2026-03-09T18:00:00.${'1'.repeat(5e6)}Z`,
    },
  ]),
  '62 kB records': pushes(20, () => parMaps(80, 2_800, { x: 0, y: 0, par: 0 })),
  'markers for unknown ids': pushes(100, () =>
    times(1_000, () => deletion(readingChange(randomUUID()))),
  ),
  'receipt scans': photos('/receipts/parse', progressiveJpeg),
  'a busy controller': busyController,
  'many settings records': async (user) => {
    const settings = { unitSystem: 'metric', summaryFrequency: 'off' };
    for (let pushed = 0; pushed < 100; pushed += 1)
      await user.push(times(1_000, () => change('settings', settings)));
    return atOnce(50, () => user.get('/account'));
  },
  'full pages pulled': async (user) => {
    await storeReadings(user, 5_000);
    return atOnce(100, () => user.send('HEAD', '/sync/pull'));
  },
  'sign-ins': async ({ post, email, password }) =>
    atOnce(100, () => post('/auth/login', { email, password })),
  '1 MB sign-ins': async (user) => {
    const body = packed({ email: Array(340_000).fill({}) });
    return atOnce(100, () => postPacked(user, '/auth/login', body));
  },
};
