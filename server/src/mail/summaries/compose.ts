import type { MailSection, SummaryFrequency } from '@reef/core/mail/contract';
import { agendaOf } from '@reef/core/maintenance/agenda';
import { readCompletions } from '@reef/core/maintenance/dueDate';
import { describeDue } from '@reef/core/maintenance/wording';
import {
  type Catalogue,
  createCatalogue,
} from '@reef/core/parameters/catalogue';
import type { Identified } from '@reef/core/records/kinds';
import type { Settings } from '@reef/core/records/settings';
import type { Clock } from '@reef/core/time/zoned';
import { attentionOf } from '@reef/core/verdict/attention';
import { counted } from '@reef/core/verdict/wording';
import type { Account, Context } from '../../app/context';
import { latestRecords } from '../../records/scan';
import { judgeStoredTank, READING_DAYS } from './readings';
import { describeWater, type WaterLines } from './waterLines';

/** Far more than a keeper has, and few enough to hold up nobody else. */
const MOST = { tanks: 50, parameters: 200, tasks: 500, completions: 5_000 };
const DAYS_AHEAD: Record<SummaryFrequency, number> = { weekly: 7, monthly: 31 };

const NO_READINGS = {
  title: 'No readings',
  detail: `None in the last ${READING_DAYS} days.`,
};

const MORE_TANKS = {
  heading: 'Other tanks',
  lines: [
    {
      title: 'Not in this summary',
      detail: `It holds ${MOST.tanks} tanks. Open the app for the rest.`,
    },
  ],
};

interface Reader {
  context: Context;
  account: Account;
  settings: Settings;
  clock: Clock;
  catalogue: Catalogue;
}

export const clockOf = (context: Context, settings: Settings): Clock => ({
  now: context.now(),
  timeZone: settings.timeZone ?? 'UTC',
});

async function waterLines(
  { context, account, settings, clock, catalogue }: Reader,
  tankId: string,
): Promise<WaterLines> {
  const verdicts = await judgeStoredTank(context, account, tankId, {
    catalogue,
    clock,
  });
  if (verdicts.length === 0) return { alerts: [], others: [NO_READINGS] };
  const said = await latestRecords(context, account, 'alertSetting', {
    tankId,
    most: catalogue.all.length,
  });
  return describeWater(attentionOf(verdicts, said, clock.now), settings, clock);
}

async function upcomingTasks(
  { context, account, clock }: Reader,
  frequency: SummaryFrequency,
) {
  const tasks = await latestRecords(context, account, 'task', {
    most: MOST.tasks,
  });
  const completions = await readCompletions(tasks, clock.now, (from) =>
    latestRecords(context, account, 'taskCompletion', {
      from,
      most: MOST.completions,
    }),
  );
  const { due, upcoming } = agendaOf(tasks, completions, clock);
  return [...due, ...upcoming].filter(
    ({ daysAway }) => daysAway < DAYS_AHEAD[frequency],
  );
}

const byName = (a: Identified<'tank'>, b: Identified<'tank'>) =>
  a.name.localeCompare(b.name);

/** Each tank's alerts, tasks and other values, in the app's own words. */
export async function composeSummary(
  context: Context,
  account: Account,
  settings: Settings,
  frequency: SummaryFrequency,
) {
  const catalogue = createCatalogue(
    await latestRecords(context, account, 'parameterDef', {
      most: MOST.parameters,
    }),
  );
  const reader = {
    context,
    account,
    settings,
    catalogue,
    clock: clockOf(context, settings),
  };
  const agenda = await upcomingTasks(reader, frequency);
  const sections: MailSection[] = [];
  let alerts = 0;
  const tanks = await latestRecords(context, account, 'tank', {
    most: MOST.tanks + 1,
  });
  for (const tank of tanks.slice(0, MOST.tanks).sort(byName)) {
    const water = await waterLines(reader, tank.id);
    const tasks = agenda
      .filter(({ task }) => task.tankId === tank.id)
      .map(({ task, daysAway }) => ({
        title: task.title,
        detail: `${describeDue(daysAway)}.`,
        urgent: daysAway < 0,
      }));
    alerts += water.alerts.length;
    sections.push({
      heading: tank.name,
      lines: [...water.alerts, ...tasks, ...water.others],
    });
  }
  if (tanks.length > MOST.tanks) sections.push(MORE_TANKS);
  return {
    subject: `Your ${frequency} reef summary${alerts > 0 ? `: ${counted(alerts, 'alert')}` : ''}`,
    sections,
    link: { label: 'Open your tanks', url: `${context.config.publicUrl}/` },
  };
}
