import type { Feed, Sensor } from '@reef/core/controllers/contract';
import { createCatalogue } from '@reef/core/parameters/catalogue';
import { controllerReadingId } from '@reef/core/records/ids';
import { DAY, MINUTE } from '@reef/core/time/zoned';
import type { Context } from '../app/context';
import type { RecordWrite } from '../records/write';
import { ControllerFailure } from './failure';
import type { Link, Progress } from './links';
import type { Controller } from './providers/provider';
import { lineRules } from './settings';
import { sift } from './sifting';
import { visitController } from './visit';

/** As much as reef-pi keeps, and more than any verdict looks at. */
const CATCH_UP = 30 * DAY;

const catalogue = createCatalogue();

export interface Harvest {
  readings: RecordWrite[];
  skipped: number;
  /** Only of the parameters that were read. */
  progress: Record<string, Progress>;
  failure?: ControllerFailure;
}

async function readFeed(
  controller: Controller,
  sensor: Sensor | undefined,
  { link, feed, now }: { link: Link; feed: Feed; now: number },
) {
  const { paramKey } = feed;
  const parameter = catalogue.get(paramKey);
  if (!sensor) {
    throw new ControllerFailure(
      `The sensor “${feed.sensorName}” is gone. Edit the controller and choose another for ${parameter.label}.`,
    );
  }
  const before = link.secrets.progress[paramKey];
  const since = Math.max(before?.seenUntil ?? 0, now - CATCH_UP);
  const intervalMs = link.record.intervalMinutes * MINUTE;
  const { values, skipped, seenUntil } = sift(
    await controller.history(sensor, since, now),
    { parameter, feed, since, now, intervalMs },
  );
  const readings = values.map(({ time, ...stored }): RecordWrite => ({
    kind: 'reading',
    id: controllerReadingId(link.id, paramKey, time),
    data: {
      ...stored,
      paramKey,
      tankId: link.record.tankId,
      takenAt: new Date(time).toISOString(),
      source: 'controller',
      controllerId: link.id,
    },
  }));
  const storedUntil = values.at(-1)?.time ?? before?.storedUntil ?? 0;
  return { readings, skipped, progress: { seenUntil, storedUntil } };
}

/** Reads what is new on a controller. One failing sensor doesn't stop the rest. */
export async function harvest(context: Context, link: Link): Promise<Harvest> {
  const { access, session } = link.secrets;
  const now = context.now();
  const gathered: Harvest = { readings: [], skipped: 0, progress: {} };

  async function readFeeds(controller: Controller) {
    const sensors = await controller.sensors();
    for (const feed of link.record.feeds ?? []) {
      const sensor = sensors.find(({ id }) => id === feed.sensorId);
      try {
        const read = await readFeed(controller, sensor, { link, feed, now });
        gathered.readings.push(...read.readings);
        gathered.skipped += read.skipped;
        gathered.progress[feed.paramKey] = read.progress;
      } catch (error) {
        if (!(error instanceof ControllerFailure)) throw error;
        if (error.status === 'expired') throw error;
        gathered.failure ??= error;
      }
    }
    return gathered;
  }

  try {
    return await visitController(
      access,
      session,
      lineRules(context),
      readFeeds,
    );
  } catch (failure) {
    if (!(failure instanceof ControllerFailure)) throw failure;
    return { readings: [], skipped: 0, progress: {}, failure };
  }
}
