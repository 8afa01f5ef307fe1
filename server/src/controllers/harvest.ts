import { setImmediate } from 'node:timers/promises';
import type { Feed, Sensor } from '@reef/core/controllers/contract';
import { createCatalogue } from '@reef/core/parameters/catalogue';
import { targetFor } from '@reef/core/parameters/targets';
import { MINUTE } from '@reef/core/time/zoned';
import type { Account, Context } from '../app/context';
import { latestRecords } from '../records/scan';
import type { RecordWrite } from '../records/write';
import { ControllerFailure } from './failure';
import type { Link } from './links';
import { CATCH_UP, NOT_STARTED, readingId, type Progress } from './progress';
import type { Controller, HistoryPage } from './providers/provider';
import { lineRules } from './settings';
import { sift } from './sifting';
import { visitController } from './visit';

const MOST_PARAMETERS = 1_000;

export interface Harvest {
  readings: RecordWrite[];
  skipped: number;
  /** Only of the parameters that were read. */
  progress: Record<string, Progress>;
  failures: ControllerFailure[];
}

const SAMPLES_AT_ONCE = 15_000;

/** Cuts long pages in even parts, oldest first. Other requests get their turns. */
async function* inShortPages(pages: AsyncIterable<HistoryPage>) {
  for await (const page of pages) {
    await setImmediate();
    const all = page.samples.sort((a, b) => a.time - b.time);
    const parts = Math.ceil(all.length / SAMPLES_AT_ONCE) || 1;
    const size = Math.ceil(all.length / parts);
    for (let part = 0; part < parts; part += 1) {
      if (part > 0) await setImmediate();
      yield { ...page, samples: all.slice(part * size, (part + 1) * size) };
    }
  }
}

/** Reads what is new on a controller. One failing sensor doesn't stop the rest. */
export async function harvest(
  context: Context,
  account: Account,
  link: Link,
): Promise<Harvest> {
  const { access, session } = link.secrets;
  const { tankId, intervalMinutes, feeds = [] } = link.record;
  const now = context.now();
  const most = MOST_PARAMETERS;
  const catalogue = createCatalogue(
    await latestRecords(context, account, 'parameterDef', { most }),
  );
  const targets = await latestRecords(context, account, 'tankTarget', {
    tankId,
    most,
  });
  const found: Harvest = {
    readings: [],
    skipped: 0,
    progress: {},
    failures: [],
  };

  async function readFeed(controller: Controller, feed: Feed, sensor?: Sensor) {
    const { paramKey, sensorName } = feed;
    const parameter = catalogue.get(paramKey);
    const trouble = (what: string) =>
      new ControllerFailure(`The sensor “${sensorName}” ${what}.`);
    if (!sensor) {
      throw trouble(
        `is gone. Edit the controller and choose another for ${parameter.label}`,
      );
    }
    let progress = link.secrets.progress[paramKey] ?? NOT_STARTED;
    const since = () => Math.max(progress.seenUntil, now - CATCH_UP);
    let fault: string | undefined;
    const pages = controller.history(sensor, since(), now);
    for await (const page of inShortPages(pages)) {
      const { values, skipped, seenUntil, lastValue, hasFailed } = sift(
        page.samples,
        {
          parameter,
          target: targetFor(parameter, targets),
          feed,
          since: since(),
          now,
          intervalMs: intervalMinutes * MINUTE,
          listsChanges: controller.listsChanges,
          lastValue: progress.lastValue,
        },
      );
      for (const { time, ...stored } of values) {
        found.readings.push({
          kind: 'reading',
          id: readingId(link.id, paramKey, time, progress),
          data: {
            ...stored,
            paramKey,
            tankId,
            takenAt: new Date(time).toISOString(),
            source: 'controller',
            controllerId: link.id,
          },
        });
      }
      const storedUntil = values.at(-1)?.time ?? progress.storedUntil;
      progress = { ...progress, seenUntil, storedUntil, lastValue };
      found.progress[paramKey] = progress;
      found.skipped += skipped;
      if (page.isUnavailable) fault = 'is unavailable';
      else fault = hasFailed ? 'sends impossible values' : undefined;
    }
    if (fault)
      throw trouble(`${fault}, so ${parameter.label} is not being read`);
  }

  async function readFeeds(controller: Controller) {
    const sensors = await controller.sensors();
    for (const feed of feeds) {
      const sensor = sensors.find(({ id }) => id === feed.sensorId);
      await readFeed(controller, feed, sensor).catch((error: unknown) => {
        if (!(error instanceof ControllerFailure)) throw error;
        if (error.status === 'expired') throw error;
        found.failures.push(error);
      });
    }
    return found;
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
    return { readings: [], skipped: 0, progress: {}, failures: [failure] };
  }
}
