import type { MailSection, SummaryFrequency } from '@reef/core/mail/contract';
import { agendaOf } from '@reef/core/maintenance/agenda';
import { readCompletions } from '@reef/core/maintenance/dueDate';
import { describeDue } from '@reef/core/maintenance/wording';
import {
  type Catalogue,
  createCatalogue,
} from '@reef/core/parameters/catalogue';
import { targetFor } from '@reef/core/parameters/targets';
import type { Identified } from '@reef/core/records/kinds';
import type { Settings } from '@reef/core/records/settings';
import { type Clock, DAY } from '@reef/core/time/zoned';
import { attentionOf } from '@reef/core/verdict/attention';
import { judgeTank } from '@reef/core/verdict/verdict';
import { counted } from '@reef/core/verdict/wording';
import type { Account, Context } from '../../app/context';
import { listRecords } from '../../records/read';
import { describeWater, type WaterLines } from './waterLines';

/** Lab results, which stay fresh the longest, go stale at this age. */
const READING_DAYS = 120;
const DAYS_AHEAD: Record<SummaryFrequency, number> = { weekly: 7, monthly: 31 };

const NO_READINGS = {
  title: 'No readings',
  detail: `None in the last ${READING_DAYS} days.`,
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
  const from = clock.now - READING_DAYS * DAY;
  const readings = await listRecords(context, account, 'reading', {
    tankId,
    from,
  });
  if (readings.length === 0) return { alerts: [], others: [NO_READINGS] };
  const targets = await listRecords(context, account, 'tankTarget', { tankId });
  const verdicts = judgeTank(
    readings,
    catalogue,
    (parameter) => targetFor(parameter, targets),
    clock,
  );
  const said = await listRecords(context, account, 'alertSetting', { tankId });
  return describeWater(attentionOf(verdicts, said, clock.now), settings, clock);
}

async function upcomingTasks(
  { context, account, clock }: Reader,
  frequency: SummaryFrequency,
) {
  const tasks = await listRecords(context, account, 'task');
  const completions = await readCompletions(tasks, clock.now, (from) =>
    listRecords(context, account, 'taskCompletion', { from }),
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
    await listRecords(context, account, 'parameterDef'),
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
  for (const tank of (await listRecords(context, account, 'tank')).sort(
    byName,
  )) {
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
  return {
    subject: `Your ${frequency} reef summary${alerts > 0 ? `: ${counted(alerts, 'alert')}` : ''}`,
    sections,
    link: { label: 'Open your tanks', url: `${context.config.publicUrl}/` },
  };
}
