import { formatDifference } from '@reef/core/parameters/difference';
import { formatMeasured, formatReading } from '@reef/core/parameters/format';
import type { TestChange } from '@reef/core/parameters/testChanges';
import type { Alert } from '@reef/core/verdict/alerts';
import { describeAlert } from '@reef/core/verdict/alertWording';
import { View } from 'react-native';
import { useClock, useToday } from '@/hooks/clock';
import { useGo } from '@/hooks/navigation';
import { useTargets } from '@/hooks/parameters';
import { useUnit } from '@/hooks/verdicts';
import { dayOf } from '@/lib/readings/wording';
import type { Saved } from '@/lib/store/recordStore';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { alertKey } from '../verdict/AlertRow';
import { alertLook } from '../verdict/looks';
import { parameterLook } from '../verdict/parameterLook';
import { CyclePanel } from './CyclePanel';

interface TestOutcomeProps {
  tank: Saved<'tank'>;
  /** Those that this test raised. */
  alerts: Alert[];
  changes: TestChange[];
}

/** Takes the form's place when a saved test has something to say. */
export function TestOutcome({ tank, alerts, changes }: TestOutcomeProps) {
  const go = useGo();
  const tankId = tank.id;
  const compared = changes.filter(({ previous }) => previous);
  const footer = (
    <View className="flex-row gap-3">
      <Button
        variant="secondary"
        label="Open tank"
        className="flex-1"
        onPress={() => go.backTo('TankDashboard', { tankId })}
      />
      <Button label="Done" className="flex-1" onPress={go.back} />
    </View>
  );
  return (
    <Screen narrow title="Test saved" eyebrow={tank.name} footer={footer}>
      <CyclePanel tankId={tankId} />
      {alerts.length > 0 && (
        <Section title="Needs attention" testID="test-alerts">
          <ListCard>
            {alerts.map((alert) => (
              <AlertLine key={alertKey(alert)} tankId={tankId} alert={alert} />
            ))}
          </ListCard>
        </Section>
      )}
      {compared.length > 0 && (
        <Section title="Since last time" testID="test-changes">
          <ListCard>
            {compared.map((change) => (
              <ChangeLine
                key={change.parameter.key}
                tankId={tankId}
                change={change}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}

function AlertLine({ tankId, alert }: { tankId: string; alert: Alert }) {
  const go = useGo();
  const { parameter } = alert.verdict;
  return (
    <ListRow
      {...alertLook(alert)}
      {...describeAlert(alert, useUnit(parameter), useClock())}
      onPress={() =>
        go.to('ParameterDetail', { tankId, paramKey: parameter.key })
      }
    />
  );
}

function ChangeLine({
  tankId,
  change,
}: {
  tankId: string;
  change: TestChange;
}) {
  const { parameter, reading, previous } = change;
  const unit = useUnit(parameter);
  const target = useTargets(tankId)(parameter);
  const today = useToday();
  if (!previous) return null;
  const difference = formatDifference(previous, reading, unit);
  return (
    <ListRow
      {...parameterLook(parameter)}
      title={`${parameter.label} ${formatMeasured(reading, parameter, unit, target)}`}
      detail={`Was ${formatReading(previous, unit)} · ${dayOf(previous.takenAt, today)}`}
      value={difference === '0' ? 'Same' : difference}
    />
  );
}
