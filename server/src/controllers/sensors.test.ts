import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  change as newRecord,
  deletion,
  iso,
  readingChange,
} from '../testing/changes';
import { ago, feed, tankWithHome, tankWithPi } from './testing/linkedTank';

const DAYS = 24 * 60;
const values = (readings) => readings.map(({ value }) => value);
const dropout = (minutesAgo, value) => [
  [ago(minutesAgo + 5), 'unavailable'],
  [ago(minutesAgo), value],
];

describe("Home Assistant's repeats", () => {
  it('are one reading, over several days and refreshes', async () => {
    const { alk, link, refresh, readings } = await tankWithHome([
      [ago(9 * DAYS), 8.2],
      ...dropout(5 * DAYS, 8.2),
      ...dropout(DAYS, '8.20'),
    ]);
    const { id } = (await link()).body;
    alk.states.push(...dropout(100, 8.2));
    expect(await refresh(id)).toMatchObject({ added: 0, status: 'connected' });
    expect(await readings()).toMatchObject([
      { takenAt: new Date(ago(9 * DAYS)).toISOString() },
    ]);

    alk.states.push(...dropout(60, 8.3), [ago(20), 8.2]);
    await refresh(id);
    expect(values(await readings())).toEqual([8.2, 8.3, 8.2]);
  });

  it('are one reading after a restart, with no history to tell', async () => {
    const { alk, link, refresh } = await tankWithHome([[ago(DAYS), 8.2]], {
      recorded: false,
    });
    const { id, added } = (await link()).body;
    alk.states = [[ago(5), 8.2]];
    expect([added, (await refresh(id)).added]).toEqual([1, 0]);
  });

  it('do not make a test from before the catch-up look fresh', async () => {
    const { link } = await tankWithHome([
      [ago(40 * DAYS), 8.2],
      ...dropout(DAYS, 8.2),
    ]);
    expect((await link()).body.added).toBe(0);
  });

  it('are not how reef-pi works: its steady value is measured each time', async () => {
    const { pi, link } = await tankWithPi();
    pi.state.thermometer.current = [60, 30, 1].map((at) => [ago(at), 25.5]);
    expect((await link()).body.added).toBe(3);
  });
});

describe('a sensor in trouble', () => {
  it('is named while it is unavailable, and its earlier values are kept', async () => {
    const { alk, link, refresh, stored } = await tankWithHome([
      [ago(5 * DAYS), 8.2],
      [ago(4 * DAYS), 'unavailable'],
    ]);
    const { id, added } = (await link()).body;
    expect(added).toBe(1);
    expect((await stored('controllerLink'))[0].data).toMatchObject({
      status: 'error',
      problem:
        'The sensor “Trident” is unavailable, so Alkalinity is not being read.',
    });
    expect((await refresh(id)).status).toBe('error');
    alk.states.push([ago(5), 8.4]);
    expect(await refresh(id)).toEqual({
      added: 1,
      skipped: 0,
      status: 'connected',
    });
  });

  it('is named on reef-pi when it is silent, or sends only nonsense', async () => {
    const { pi, link } = await tankWithPi();
    pi.state.thermometer.current = [[ago(2 * DAYS), 25.5]];
    pi.state.probe.current = [90, 45, 1].map((at) => [ago(at), 0]);
    const { body } = await link({
      feeds: [feed('temperature', 'tcs/1'), feed('ph', 'phprobes/2')],
    });
    expect(body.status).toBe('error');
    expect(body.problem).toMatch(
      /is unavailable, so Temperature .* sends impossible values, so pH /,
    );
  });
});

it("keeps a spike that leaves the tank's own target", async () => {
  const { keeper, tank, pi, link, readings } = await tankWithPi();
  const target = { paramKey: 'temperature', min: 25, max: 25.6 };
  await keeper.push(newRecord('tankTarget', { tankId: tank.id, ...target }));
  pi.state.thermometer.current = [25.3, 25.4, 25.9, 25.4, 25.2].map(
    (value, at) => [ago(10 - at), value],
  );
  await link();
  expect(values(await readings())).toEqual([25.3, 25.9, 25.2]);
});

describe('choosing another sensor', () => {
  /** Three thermometers that were sampled at the same times. */
  async function withThermometers() {
    const linked = await tankWithHome([[ago(DAYS), 8.2]]);
    const { home, link, change, readings } = linked;
    const bases = { room: 20, tank: 25, sump: 26 };
    const sample = (minutesAgo, tenths) => {
      for (const [name, base] of Object.entries(bases)) {
        home.state.entities[`sensor.${name}`] ??= { unit: '°C', states: [] };
        const { states } = home.state.entities[`sensor.${name}`];
        states.push([ago(minutesAgo), base + tenths / 10]);
      }
    };
    const feedsOf = (name) => [
      feed('alkalinity', 'sensor.alk'),
      ...(name ? [feed('temperature', `sensor.${name}`)] : []),
    ];
    sample(300, 1);
    sample(200, 2);
    const { id } = (await link({ feeds: feedsOf('room') })).body;
    return {
      ...linked,
      id,
      sample,
      choose: (name, replaceReadings?) =>
        change(id, { feeds: feedsOf(name), replaceReadings }),
      all: async () => values(await readings()),
    };
  }

  it("replaces the wrong one's readings by the right one's history", async () => {
    const { keeper, tank, id, choose, refresh, all } = await withThermometers();
    const byHand = newRecord('reading', {
      tankId: tank.id,
      paramKey: 'temperature',
      value: 24,
      takenAt: new Date(ago(10)).toISOString(),
      source: 'manual',
    });
    await keeper.push(byHand);
    // The second is what a device sends when the first answer was lost.
    for (let time = 0; time < 2; time += 1) {
      expect((await choose('tank', ['temperature'])).body.added).toBe(2);
      await refresh(id);
      expect(await all()).toEqual([8.2, 25.1, 25.2, 24]);
    }
  });

  it('keeps them unless asked, and never replaces an earlier sensor’s', async () => {
    const { sample, choose, all } = await withThermometers();
    sample(100, 3);
    await choose('tank');
    expect(await all()).toEqual([8.2, 20.1, 20.2, 25.3]);
    await choose('sump', ['temperature']);
    expect(await all()).toEqual([8.2, 20.1, 20.2, 26.3]);
  });

  it('deletes them when the parameter is no longer read', async () => {
    const { choose, all } = await withThermometers();
    await choose(undefined, ['temperature']);
    expect(await all()).toEqual([8.2]);
    await choose('tank');
    expect(await all()).toEqual([8.2, 25.1, 25.2]);
  });
});

describe('a sensor that reports every few seconds', () => {
  it('is stored at its interval, up to the newest value', async () => {
    const states = Array.from({ length: 16_000 }, (_, at) => [
      ago(5 + (15_999 - at) / 20),
      at % 2 ? 8.3 : 8.2,
    ]);
    const { link, readings } = await tankWithHome(states);
    expect((await link()).body.status).toBe('connected');
    const times = (await readings()).map(({ takenAt }) => Date.parse(takenAt));
    const gaps = times.slice(1).map((time, at) => (time - times[at]) / 60_000);
    expect([times[0], times.at(-1)]).toEqual([states[0][0], ago(5)]);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(7.5);
    expect(Math.max(...gaps)).toBeLessThanOrEqual(22.5);
  });
});

describe('adding a controller again', () => {
  it('carries on its series, and brings back nothing that was deleted', async () => {
    const { keeper, pi, link, readings, stored } = await tankWithPi();
    const { current } = pi.state.thermometer;
    current.push([ago(90), 25.1], [ago(60), 25.2]);
    const { id } = (await link()).body;
    const [mistake] = await stored('reading');
    await keeper.push(deletion(mistake));
    for (const [minutesAgo, value] of [
      [30, 25.3],
      [5, 25.4],
    ]) {
      await keeper.delete(`/controllers/${id}`);
      current.push([ago(minutesAgo), value]);
      const again = await link({ intervalMinutes: 60 });
      expect(again.body).toMatchObject({ id, added: 1 });
    }
    expect(values(await readings())).toEqual([25.2, 25.3, 25.4]);
    expect(await stored('controllerLink')).toHaveLength(1);
  });

  it('carries on from its readings when nothing else is left of it', async () => {
    const { server, keeper, pi, link, readings } = await tankWithPi();
    const { current } = pi.state.thermometer;
    current.push([ago(90), 25.1], [ago(60), 25.2]);
    const { id } = (await link()).body;
    await keeper.delete(`/controllers/${id}`);
    await server.context.db
      .deleteFrom('removedControllers')
      .where('id', '=', id)
      .execute();
    current.push([ago(5), 25.3]);
    expect((await link()).body).toMatchObject({ id, added: 1 });
    expect(values(await readings())).toEqual([25.1, 25.2, 25.3]);
  });

  it('does not take over an id that only a reading names', async () => {
    const { keeper, pi, tank, link } = await tankWithPi();
    pi.state.thermometer.current.push([ago(60), 25.2]);
    const controllerId = randomUUID();
    const [result] = await keeper.push(
      readingChange(tank.id, {
        paramKey: 'temperature',
        value: 25,
        takenAt: iso(ago(30)),
        source: 'controller',
        controllerId,
      }),
    );
    expect(result.status).toBe('applied');
    const { body } = await link();
    expect([body.id === controllerId, body.added]).toEqual([false, 1]);
  });

  it('starts a new series for other sensors', async () => {
    const { keeper, pi, link } = await tankWithPi();
    pi.state.probe.current = [[ago(5), 8.1]];
    const { id } = (await link()).body;
    await keeper.delete(`/controllers/${id}`);
    const { body } = await link({ feeds: [feed('ph', 'phprobes/2')] });
    expect([body.id === id, body.added]).toEqual([false, 1]);
  });

  it('is refused while it is still linked', async () => {
    const { link } = await tankWithPi();
    const replies = await Promise.all([link(), link()]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('is forgotten with its tank', async () => {
    const { server, keeper, tank, link } = await tankWithPi();
    await keeper.delete(`/controllers/${(await link()).body.id}`);
    const remembered = () =>
      server.context.db.selectFrom('removedControllers').select('id').execute();
    expect(await remembered()).toHaveLength(1);
    await keeper.push(deletion(tank));
    expect(await remembered()).toEqual([]);
  });
});
