import type { Attention } from '@reef/core/verdict/attention';
import { describeLabAlerts } from '@reef/core/verdict/alertWording';
import { counted } from '@reef/core/verdict/wording';
import Clock from 'lucide-react-native/icons/clock';
import Microscope from 'lucide-react-native/icons/microscope';
import { useState } from 'react';
import { useFailingControllers } from '@/hooks/alerts';
import { useClock } from '@/hooks/clock';
import { useGo } from '@/hooks/navigation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { STATUS_LOOK } from '../controllers/status';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { alertKey, AlertRow, SeenButton } from './AlertRow';
import { OverdueSheet } from './OverdueSheet';
import { tankStanding } from './tankStanding';

const SHOWN_AT_FIRST = 3;

interface AlertPanelProps {
  tankId: string;
  attention: Attention;
}

/** However many results it holds, a lab report is one row until it is opened. */
function LabFold({ tankId, attention: { lab } }: AlertPanelProps) {
  const [isOpen, setOpen] = useState(false);
  const { title, detail } = describeLabAlerts(lab, useClock());
  return (
    <>
      <ListRow
        testID="lab-alerts"
        icon={Microscope}
        tone="violet"
        title={title}
        detail={isOpen ? undefined : detail}
        action={<SeenButton tankId={tankId} alerts={lab} title={title} />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen &&
        lab.map((alert) => (
          <AlertRow key={alertKey(alert)} tankId={tankId} alert={alert} />
        ))}
    </>
  );
}

export function AlertPanel({ tankId, attention }: AlertPanelProps) {
  const go = useGo();
  const [expanded, setExpanded] = useState(false);
  const [showsSeen, setShowsSeen] = useState(false);
  const [showsOverdue, setShowsOverdue] = useState(false);
  const failing = useFailingControllers(tankId);
  const { alerts, lab, seen, overdue } = attention;
  const { label, tone, icon } = tankStanding(attention, failing.length > 0);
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
    <>
      <ListCard testID="alerts" strip={{ tone, content }}>
        {shown.map((alert) => (
          <AlertRow key={alertKey(alert)} alert={alert} tankId={tankId} />
        ))}
        {shown.length < alerts.length && (
          <Button
            variant="plain"
            compact
            label={`Show ${alerts.length - shown.length} more alerts`}
            onPress={() => setExpanded(true)}
          />
        )}
        {failing.map(({ id, name, status, problem }) => (
          <ListRow
            key={id}
            {...STATUS_LOOK[status]}
            title={`${name ?? 'A controller'} needs attention`}
            detail={problem}
            onPress={() => go.to('Controllers', { tankId })}
          />
        ))}
        {overdue.length > 0 && (
          <ListRow
            icon={Clock}
            tone="warn"
            title="Overdue for a test"
            detail={overdue.map(({ parameter }) => parameter.label).join(', ')}
            onPress={() => setShowsOverdue(true)}
          />
        )}
        {lab.length > 0 && <LabFold tankId={tankId} attention={attention} />}
        {seen.length > 0 && (
          <Button
            variant="plain"
            compact
            label={`${showsSeen ? 'Hide' : 'Show'} ${counted(seen.length, 'seen alert')}`}
            onPress={() => setShowsSeen(!showsSeen)}
          />
        )}
        {showsSeen &&
          seen.map((alert) => (
            <AlertRow key={alertKey(alert)} isSeen {...{ tankId, alert }} />
          ))}
      </ListCard>
      <OverdueSheet
        tankId={tankId}
        overdue={overdue}
        visible={showsOverdue}
        onClose={() => setShowsOverdue(false)}
      />
    </>
  );
}
