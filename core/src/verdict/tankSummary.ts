import { describeRate } from '../dosing/wording';
import type { JournalEntry } from '../journal/entries';
import { formatValue, withUnit } from '../parameters/format';
import { KIND_FACTS } from '../parameters/tankKinds';
import { displayUnit } from '../parameters/units';
import { volumeUnit } from '../parameters/volume';
import type { RecordData } from '../records/kinds';
import type { Settings } from '../records/settings';
import { type Clock, DAY } from '../time/zoned';
import { alertsOf } from './alerts';
import { lastTestOf } from './attention';
import { describeCourse } from './trendWording';
import type { Verdict } from './verdict';
import {
  describeDay,
  describeSpan,
  describeTimeOut,
  newestText,
  sentences,
  standingOf,
} from './wording';

export const RECENT_DAYS = 30;
const MOST_CHANGES = 4;
const MOST_CHARACTERS = 70;

export interface TankFacts {
  tank: RecordData<'tank'>;
  /** The earlier of its first reading and the day that it was added. */
  loggedSince: number;
  tracked: readonly Verdict[];
  plans: readonly {
    plan: RecordData<'dosePlan'>;
    product: RecordData<'product'>;
  }[];
  /** The last `RECENT_DAYS`, newest first. */
  journal: readonly JournalEntry[];
}

const listed = (heading: string, items: string[]) =>
  items.length > 0 && `${heading}: ${items.join('; ')}`;

function shortened(text: string) {
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  return characters.length > MOST_CHARACTERS
    ? `${characters.slice(0, MOST_CHARACTERS - 1).join('')}…`
    : characters.join('');
}

/** Of routine water changes, only the last is news. */
function recentChanges(journal: readonly JournalEntry[], timeZone: string) {
  const lastWaterChange = journal.find(({ kind }) => kind === 'waterChange');
  return journal
    .filter(
      (entry) => entry.kind !== 'waterChange' || entry === lastWaterChange,
    )
    .slice(0, MOST_CHANGES)
    .map(
      ({ time, text }) => `${shortened(text)} (${describeDay(time, timeZone)})`,
    );
}

/** About ten lines that a forum or a shop asks for before it can help. */
export function summariseTank(
  { tank, loggedSince, tracked, plans, journal }: TankFacts,
  settings: Settings,
  clock: Clock,
) {
  const { now, timeZone } = clock;
  const unitOf = ({ parameter }: Verdict) => displayUnit(parameter, settings);
  const dayOf = ({ takenAt }: { takenAt: string }) =>
    describeDay(Date.parse(takenAt), timeZone, 'd MMM yyyy');
  const lastTest = lastTestOf(tracked);
  const testDay = lastTest && dayOf(lastTest);

  const valueOf = (verdict: Verdict) =>
    sentences(
      verdict.parameter.label,
      newestText({ verdict, series: verdict }, unitOf(verdict)),
      dayOf(verdict.newest) !== testDay && `(${dayOf(verdict.newest)})`,
    );
  function inFull(verdict: Verdict) {
    const unit = unitOf(verdict);
    const [alert] = alertsOf([verdict]);
    const series = alert?.series ?? verdict.headline ?? verdict;
    const isOther = series.newest !== verdict.newest;
    return sentences(
      `${valueOf(verdict)}, ${standingOf(verdict)}.`,
      isOther &&
        `${series.newest.source === 'manual' ? 'By hand' : 'By controller'} ${newestText({ verdict, series }, unit)}, ${standingOf(series)}.`,
      describeTimeOut(series),
      describeCourse({ verdict, series }, unit, clock, { onlyNews: true }),
    );
  }
  const tested = tracked.filter(({ headline }) => headline);
  const hasNews = (verdict: Verdict) =>
    alertsOf([verdict]).length > 0 || verdict.trend?.direction !== 'level';
  const litres = volumeUnit(settings);
  const age = (now - loggedSince) / DAY;

  return [
    `${tank.name}: ${[
      withUnit(formatValue(tank.volumeLiters, litres), litres),
      tank.kind && KIND_FACTS[tank.kind].label,
      age >= 1 && `logged for ${describeSpan(age)}`,
    ]
      .filter(Boolean)
      .join(', ')}`,
    testDay && `Last tested ${testDay}`,
    ...tested.filter(hasNews).map(inFull),
    listed(
      'In range and level',
      tested.filter((verdict) => !hasNews(verdict)).map(valueOf),
    ),
    listed(
      'Lab, out of range',
      alertsOf(tracked.filter(({ headline }) => !headline)).map(
        ({ verdict }) => `${valueOf(verdict)}, ${verdict.range}`,
      ),
    ),
    listed(
      'Dosing',
      plans
        .filter(({ plan }) => plan.active)
        .map(({ plan, product }) => `${product.name} ${describeRate(plan)}`),
    ),
    listed('Recent changes', recentChanges(journal, timeZone)),
  ]
    .filter(Boolean)
    .join('\n');
}
