import { Socket } from 'node:net';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { RECORD_KINDS } from '@reef/core/records/kinds';
import { DAY } from '@reef/core/time/zoned';
import { describeApi } from '../openapi/describeApi';
import { grantPremium } from '../premium/purchases';
import { readingChange, tankChange } from '../testing/changes';
import { serverForTest } from '../testing/forTest';
import { anyJunk, brokenBody, nearly } from '../testing/junk';
import { POSTGRES_URL } from '../testing/storage';

const RUNS = {
  seed: Number(process.env.JUNK_SEED ?? 1),
  numRuns: Number(process.env.JUNK_RUNS ?? 40),
  timeout: 20_000,
  endOnFailure: true,
};

// Junk may read as a controller's address, and must never be looked up.
vi.mock('node:dns/promises', () => ({
  lookup: () => Promise.reject(new Error('No look-ups in this test')),
}));

/** Nor dialled: only the test's own servers can be reached. */
function allowOnly(...urls) {
  const allowed = urls.filter(Boolean).map((url) => new URL(url).host);
  const { connect } = Socket.prototype;
  vi.spyOn(Socket.prototype, 'connect').mockImplementation(function (...args) {
    const [first, second] = args.flat();
    const { host = second, port = first } = first;
    if (allowed.includes(`${host}:${port}`)) return connect.apply(this, args);
    process.nextTick(() => this.destroy(new Error('No other connections')));
    return this;
  });
}
afterEach(() => vi.restoreAllMocks());

function requestsFor(path, method, { parameters = [], requestBody }, ids) {
  const encoded = (value) =>
    encodeURIComponent(
      (typeof value === 'string' ? value : JSON.stringify(value))
        .slice(0, 500)
        .toWellFormed(),
    );
  const url = fc
    .tuple(...parameters.map(({ schema }) => nearly(schema, ids).map(encoded)))
    .map((values) =>
      parameters.reduce(
        (text, { name, in: place }, index) =>
          place === 'path'
            ? text.replace(`{${name}}`, values[index])
            : `${text}&${name}=${values[index]}`,
        `${path}?`,
      ),
    );
  if (method === 'get') return fc.record({ url });
  const schema = requestBody?.content['application/json']?.schema;
  const json = (schema ? nearly(schema, ids) : anyJunk).map((value) => ({
    body: JSON.stringify(value),
    headers: { 'content-type': 'application/json' },
  }));
  return fc
    .tuple(
      url,
      fc.oneof(
        { weight: schema ? 4 : 1, arbitrary: json },
        { weight: 2, arbitrary: brokenBody },
      ),
    )
    .map(([url, content]) => ({ url, ...content }));
}

const pushesFor = ({ Change, ...schemas }, ids) =>
  fc.array(
    fc.oneof(
      nearly(Change, ids),
      ...RECORD_KINDS.map((type) =>
        fc.record({
          id: nearly(Change.properties.id, ids),
          type: fc.constant(type),
          updatedAt: nearly(Change.properties.updatedAt, ids),
          data: nearly(schemas[type], ids),
        }),
      ),
    ),
    { minLength: 30 },
  );

// The demo's stand-ins let junk reach what is behind mail and controllers.
test.for([{ demo: false }, { demo: true }])(
  'junk gets no 500 and no hang from any route or job, with demo $demo',
  { timeout: 300_000 },
  async ({ demo }) => {
    const server = await serverForTest({ demo });
    allowOnly(server.url, POSTGRES_URL);
    vi.spyOn(console, 'log').mockReturnValue();
    const logged = vi.spyOn(server.context.log, 'error');
    const { paths, components } = await describeApi(server.context);
    const user = await server.signUp();
    await grantPremium(server.context, user.account);
    const tank = tankChange();
    const reading = readingChange(tank.id);
    const ids = [tank.id, tank.id.toUpperCase(), reading.id];
    await user.push(tank, reading);

    // First, so that every other route meets the odd records that are valid.
    const statuses = new Set();
    await fc.assert(
      fc.asyncProperty(pushesFor(components.schemas, ids), async (changes) => {
        const kept = changes.filter(
          (change) => !(change?.deleted && change.type === 'tank'),
        );
        const { body } = await user.post('/sync/push', { changes: kept });
        expect(body.results).toHaveLength(kept.length);
        for (const { status } of body.results) statuses.add(status);
      }),
      RUNS,
    );
    expect([...statuses].sort()).toEqual(['applied', 'rejected', 'stale']);

    const failures = [];
    let { seed } = RUNS;
    for (const [path, operations] of Object.entries(paths)) {
      for (const [method, operation] of Object.entries(operations)) {
        await server.context.db.deleteFrom('rateLimits').execute();
        const property = fc.asyncProperty(
          requestsFor(path, method, operation, ids),
          async ({ url, body, headers }) => {
            const reply = await user.send(
              method.toUpperCase(),
              url,
              body,
              headers,
            );
            expect(reply.status).not.toBe(500);
            if (reply.status >= 400 && typeof reply.body !== 'string') {
              expect(Object.keys(reply.body.error)).toEqual([
                'code',
                'message',
              ]);
            }
          },
        );
        const outcome = await fc.check(property, {
          ...RUNS,
          seed: (seed += 1),
        });
        if (!outcome.failed) continue;
        const sent = fc.stringify(outcome.counterexample).slice(0, 500);
        failures.push(
          `${method} ${path}: ${outcome.errorInstance} for ${sent}`,
        );
        await user.signIn();
      }
    }
    expect(failures).toEqual([]);

    server.advanceClock(40 * DAY);
    await server.runJobs();
    expect(logged.mock.calls).toEqual([]);
  },
);
