import { HOUR, MINUTE } from '@reef/core/time/zoned';
import * as z from 'zod';
import { ControllerFailure } from '../failure';
import { longList, readReply, type Line } from '../line';
import type { Controller, Sample, Session } from './provider';

/** The Pi's wall clock has no zone, so it is first read as if it were UTC. */
const wallClock = (pattern: RegExp) =>
  z
    .string()
    .regex(pattern)
    .transform((text) => Date.parse(text.replace(pattern, '$2 $1 $4 $3 UTC')))
    .pipe(z.number());

const sampleTime = wallClock(/^(\w{3})-(\d\d)-(\d\d:\d\d), (\d{4})$/);
const infoSchema = z.object({
  current_time: wallClock(/^\w{3} (\w{3}) +(\d+) ([\d:]{8}), (\d{4})$/),
});

/** Go writes an empty list as `null`. */
const listOf = <T>(item: z.ZodType<T>) =>
  longList(item)
    .nullish()
    .transform((items) => items ?? []);

const named = z.object({ id: z.string().regex(/^\w+$/), name: z.string() });
const thermometers = listOf(named.extend({ fahrenheit: z.boolean() }));
const probes = listOf(
  named.extend({ chart: z.object({ unit: z.string().optional() }).nullish() }),
);
const samples = listOf(z.object({ value: z.number(), time: sampleTime }));
const historySchema = z.object({ current: samples, historical: samples });

/** Zones differ by quarter hours; rounding keeps a sample's time the same. */
const ZONE_STEP = 15 * MINUTE;

/** It samples every minute by default, and stops when a sensor is off. */
const LONGEST_SILENCE = 6 * HOUR;

export function reefPi(
  line: Line,
  { user, password }: { user: string; password: string },
  session: Session,
): Controller {
  async function signIn() {
    session.cookie = undefined;
    const reply = await line('/auth/signin', { body: { user, password } });
    if (reply.status === 401) {
      throw new ControllerFailure(
        'reef-pi refused the user name or password.',
        'expired',
      );
    }
    await readReply(reply, z.null(), 'reef-pi');
    session.cookie = reply.cookies
      .find((cookie) => cookie.startsWith('auth='))
      ?.split(';')[0];
  }

  async function get<T>(path: string, schema: z.ZodType<T>) {
    const ask = () => line(path, { headers: { cookie: session.cookie ?? '' } });
    let reply = session.cookie ? await ask() : undefined;
    if (!reply || reply.status === 401) {
      await signIn();
      reply = await ask();
    }
    return readReply(reply, schema, 'reef-pi');
  }

  return {
    listsChanges: false,

    sensors: async () => [
      ...(await get('/api/tcs', thermometers)).map((sensor) => ({
        id: `tcs/${sensor.id}`,
        name: sensor.name,
        unit: sensor.fahrenheit ? '°F' : '°C',
      })),
      ...(await get('/api/phprobes', probes)).map((probe) => ({
        id: `phprobes/${probe.id}`,
        name: probe.name,
        unit: probe.chart?.unit ?? '',
      })),
    ],

    async *history({ id, unit }, _since, now) {
      const info = await get('/api/info', infoSchema);
      const zoneOffset =
        Math.round((info.current_time - now) / ZONE_STEP) * ZONE_STEP;
      const { current, historical } = await get(
        `/api/${id}/${id.startsWith('tcs/') ? 'usage' : 'readings'}`,
        historySchema,
      );
      // The hourly means overlap the samples; they fill only the time before.
      const oldest = current.reduce((t, s) => Math.min(t, s.time), Infinity);
      const means = historical.filter(({ time }) => time + HOUR <= oldest);
      const read = [...means, ...current].map(({ time, value }) => ({
        time: time - zoneOffset,
        value,
        unit,
      }));
      const isOld = ({ time }: Sample) => now - time > LONGEST_SILENCE;
      yield {
        samples: read,
        isUnavailable: read.length > 0 && read.every(isOld),
      };
    },
  };
}
