import type { AgendaItem } from '../maintenance/agenda';
import type { Identified } from '../records/kinds';
import { type Clock, localDate, localInstant } from '../time/zoned';
import { comingDays } from './comingDays';

/** What a home screen widget says from an instant on. */
export interface WidgetEntry {
  from: number;
  headline: string;
  count: number;
  /** The first few tasks, the longest overdue first. */
  lines: string[];
}

const MOST_LINES = 8;
const MOST_ENTRIES = 60;

export const WIDGET_OFF: WidgetEntry = {
  from: 0,
  headline: 'Due today',
  count: 0,
  lines: ['Turn on the widget in Settings'],
};

/**
 * An entry for now and one for each midnight at which a task falls due, so a
 * widget stays right without the app. A task stays due until it is done.
 */
export function widgetTimeline(
  tanks: readonly Identified<'tank'>[],
  agenda: readonly AgendaItem[],
  { now, timeZone }: Clock,
): WidgetEntry[] {
  const today = localDate(now, timeZone);
  const tasks = agenda.flatMap((item) => {
    const { title, tankId } = item.task;
    const tank = tanks.find(({ id }) => id === tankId);
    if (!tank) return [];
    return {
      day: comingDays(item, today, 1)[0]!,
      line: tanks.length > 1 ? `${title} · ${tank.name}` : title,
    };
  });
  return [...new Set([today, ...tasks.map(({ day }) => day)])]
    .slice(0, MOST_ENTRIES)
    .map((date) => {
      const due = tasks.filter(({ day }) => day <= date);
      return {
        from: localInstant(date, '00:00', timeZone),
        headline: `${due.length || 'Nothing'} due today`,
        count: due.length,
        lines: due.slice(0, MOST_LINES).map(({ line }) => line),
      };
    });
}

export const entryAt = (timeline: readonly WidgetEntry[], now: number) =>
  timeline.filter(({ from }) => from <= now).at(-1) ??
  timeline[0] ??
  WIDGET_OFF;

/** As many lines as fit in `rows`, the last of them counting the rest. */
export function linesWithin({ lines, count }: WidgetEntry, rows: number) {
  const fitting = Math.min(rows, MOST_LINES);
  if (count <= fitting) return lines;
  return [...lines.slice(0, fitting - 1), `+${count - fitting + 1} more`];
}
