import { instant } from '@reef/core/records/fields';
import { DAY } from '@reef/core/time/zoned';
import * as z from 'zod';
import { ControllerFailure } from '../failure';
import { longList, readReply, type Line } from '../line';
import type { Controller, Sample } from './provider';

const stateSchema = z.object({
  state: z.string(),
  last_changed: instant.transform(Date.parse),
  // Integrations put anything here, and one odd entity must not hide the rest.
  attributes: z
    .object({
      unit_of_measurement: z.string().optional().catch(undefined),
      friendly_name: z.string().optional().catch(undefined),
    })
    .optional(),
});
const entitiesSchema = longList(stateSchema.extend({ entity_id: z.string() }));
/** A list of states for each entity that has any, and one is asked for. */
const historySchema = z
  .custom<unknown[]>(Array.isArray)
  .transform(([states = []]) => states)
  .pipe(longList(stateSchema));

type State = z.output<typeof stateSchema>;

/** A busy sensor's month would pass the size limit in one reply. */
const HISTORY_PAGE = 3 * DAY;

const SENSOR_ID = /^(sensor|number|input_number)\.\w+$/;
const NO_VALUE = ['unavailable', 'unknown'];
const isNumber = (state: string) =>
  state.trim() !== '' && Number.isFinite(Number(state));
const unitOf = (state?: State) => state?.attributes?.unit_of_measurement;

const toSamples = (states: State[], unit: string): Sample[] =>
  states
    .filter(({ state }) => isNumber(state))
    .map((row) => ({ time: row.last_changed, value: Number(row.state), unit }));

export function homeAssistant(line: Line, token: string): Controller {
  async function get<T>(path: string, schema: z.ZodType<T>) {
    const headers = { authorization: `Bearer ${token}` };
    const reply = await line(path, { headers });
    if (reply.status === 401) {
      throw new ControllerFailure(
        'Home Assistant refused the access token.',
        'expired',
      );
    }
    return readReply(reply, schema, 'Home Assistant');
  }

  async function historyPage(entityId: string, start: number, end: number) {
    const query = new URLSearchParams({
      filter_entity_id: entityId,
      end_time: new Date(end).toISOString(),
    });
    return get(
      `/api/history/period/${new Date(start).toISOString()}?${query}&minimal_response`,
      historySchema,
    );
  }

  return {
    listsChanges: true,

    sensors: async () =>
      (await get('/api/states', entitiesSchema))
        .filter(({ entity_id }) => SENSOR_ID.test(entity_id))
        .filter(({ state }) => isNumber(state) || NO_VALUE.includes(state))
        .map((entity) => ({
          id: entity.entity_id,
          name: entity.attributes?.friendly_name ?? entity.entity_id,
          unit: unitOf(entity)?.trim() ?? '',
        })),

    async *history(sensor, since, now) {
      // The present state counts too: the recorder may leave this entity out.
      const present = await get(`/api/states/${sensor.id}`, stateSchema);
      let [start, samples] = [since, [] as Sample[]];
      while (start < now) {
        if (samples.length > 0) yield { samples };
        const end = Math.min(start + HISTORY_PAGE, now);
        const states = await historyPage(sensor.id, start, end);
        // A state stamped with the start was carried in, not measured then.
        // The first page's stays, to show what a later one only repeats.
        const rows = states.filter(
          (row) => start === since || row.last_changed > start,
        );
        samples = toSamples(rows, unitOf(states[0]) ?? sensor.unit);
        start = end;
      }
      yield {
        samples: [...samples, ...toSamples([present], sensor.unit)],
        isUnavailable: !isNumber(present.state),
      };
    },
  };
}
