import { displayUnit } from '@reef/core/parameters/units';
import { type Alert, alertsOf, overdueOf } from '@reef/core/verdict/alerts';
import { describeAlert } from '@reef/core/verdict/alertWording';
import type { Verdict } from '@reef/core/verdict/verdict';
import { describeAge } from '@reef/core/verdict/wording';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useClock } from '@/hooks/clock';
import { useGo } from '@/hooks/navigation';
import { useSettings } from '@/hooks/settings';
import { useSourceNamer } from '@/hooks/verdicts';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { rangeLook } from './RangePill';
import { tankStanding } from './tankStanding';
import { DRIFT_ICONS } from './trendLooks';

const SHOWN_AT_FIRST = 3;

function AlertRow({ alert, tankId }: { alert: Alert; tankId: string }) {
  const go = useGo();
  const { parameter } = alert.verdict;
  const { newest, range, stale, drift } = alert.series;
  const { title, detail } = describeAlert(
    alert,
    displayUnit(parameter, useSettings()),
  );
  const source = `${useSourceNamer()(newest)}, ${describeAge(newest.takenAt, useClock())}`;
  const { icon, tone } =
    range === 'in' && drift
      ? { icon: DRIFT_ICONS[drift.direction], tone: 'warn' as const }
      : rangeLook(range, stale);
  return (
    <ListRow
      testID="alert"
      icon={icon}
      tone={tone}
      title={title}
      detail={detail}
      badges={<AppText variant="small">{source}</AppText>}
      onPress={() =>
        go.to('ParameterDetail', { tankId, paramKey: parameter.key })
      }
    />
  );
}

export function AlertPanel({
  tankId,
  verdicts,
}: {
  tankId: string;
  verdicts: Verdict[];
}) {
  const go = useGo();
  const [expanded, setExpanded] = useState(false);
  const { label, tone, icon } = tankStanding(verdicts);
  const alerts = alertsOf(verdicts);
  const overdue = overdueOf(verdicts).map(({ parameter }) => parameter);
  // A button for one more row would take the room of that row.
  const shown =
    expanded || alerts.length <= SHOWN_AT_FIRST + 1
      ? alerts
      : alerts.slice(0, SHOWN_AT_FIRST);
  const content = (
    <>
      <Icon icon={icon} colour={tone} />
      <AppText variant="strong" colour={tone} level={2}>
        {label}
      </AppText>
    </>
  );
  return (
    <ListCard testID="alerts" strip={{ tone, content }}>
      {shown.map((alert, index) => (
        <AlertRow key={index} alert={alert} tankId={tankId} />
      ))}
      {shown.length < alerts.length && (
        <Button
          variant="plain"
          compact
          label={`Show ${alerts.length - shown.length} more alerts`}
          onPress={() => setExpanded(true)}
        />
      )}
      {overdue[0] && (
        <ListRow
          icon={Clock}
          tone="warn"
          title="Overdue for a test"
          detail={overdue.map((parameter) => parameter.label).join(', ')}
          onPress={() =>
            go.to('LogTest', { tankId, paramKey: overdue[0]?.key })
          }
        />
      )}
    </ListCard>
  );
}
