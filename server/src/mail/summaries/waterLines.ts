import type { MailSection } from '@reef/core/mail/contract';
import { displayUnit, type UnitSettings } from '@reef/core/parameters/units';
import type { Clock } from '@reef/core/time/zoned';
import { findingsOf } from '@reef/core/verdict/alerts';
import {
  describeAlert,
  describeLabAlerts,
} from '@reef/core/verdict/alertWording';
import type { Attention } from '@reef/core/verdict/attention';
import { describeVerdict } from '@reef/core/verdict/trendWording';
import type { SeriesVerdict, Verdict } from '@reef/core/verdict/verdict';
import {
  counted,
  describeAge,
  describeStability,
  sentences,
  SOURCE_NAMES,
} from '@reef/core/verdict/wording';

export type WaterLines = Record<'alerts' | 'others', MailSection['lines']>;

/** An alert that was seen is an ordinary line, and what isn't tracked is left out. */
export function describeWater(
  { tracked, alerts, lab }: Attention,
  settings: UnitSettings,
  clock: Clock,
): WaterLines {
  const unitOf = ({ parameter }: Verdict) => displayUnit(parameter, settings);
  const dated = (title: string, { newest }: SeriesVerdict) => {
    const source =
      newest.source === 'manual'
        ? ''
        : `${SOURCE_NAMES[newest.source].toLowerCase()}, `;
    return `${title} (${source}${describeAge(newest.takenAt, clock)})`;
  };
  const alerting = [...alerts, ...lab].flatMap(findingsOf);
  const calm = tracked.filter(
    (verdict) => !alerting.some((finding) => finding.verdict === verdict),
  );
  const labInRange = calm.filter(
    ({ headline, range }) => !headline && range === 'in',
  );

  const others: WaterLines['others'] = calm
    .filter(({ headline }) => headline)
    .map((verdict) => {
      const stability = describeStability(verdict);
      return {
        title: dated(verdict.parameter.label, verdict),
        detail: sentences(
          describeVerdict(verdict, unitOf(verdict), clock),
          stability && `Stability ${stability}.`,
        ),
      };
    });
  if (lab.length > 0) {
    others.unshift(describeLabAlerts(lab, clock));
  } else if (labInRange.length > 0) {
    const detail = `${counted(labInRange.length, 'value')} in range.`;
    others.push({ title: 'Lab results', detail });
  }
  return {
    alerts: alerts.map((alert) => {
      const { title, detail } = describeAlert(
        alert,
        unitOf(alert.verdict),
        clock,
      );
      return { title: dated(title, alert.series), detail, urgent: true };
    }),
    others,
  };
}
