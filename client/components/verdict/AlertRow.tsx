import type { Alert } from '@reef/core/verdict/alerts';
import { describeAlert } from '@reef/core/verdict/alertWording';
import { seriesName } from '@reef/core/verdict/series';
import { describeAge } from '@reef/core/verdict/wording';
import { useMarkSeen } from '@/hooks/alerts';
import { useClock } from '@/hooks/clock';
import { useGo } from '@/hooks/navigation';
import { useSourceNamer, useUnit } from '@/hooks/verdicts';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { alertLook } from './looks';

export const alertKey = ({ verdict, series }: Alert) =>
  `${verdict.parameter.key} ${seriesName(series.newest)}`;

interface SeenButtonProps {
  tankId: string;
  alerts: Alert[];
  title: string;
  isSeen?: boolean;
}

export function SeenButton({ tankId, alerts, title, isSeen }: SeenButtonProps) {
  const mark = useMarkSeen(tankId);
  const label = isSeen ? 'Restore' : 'Seen';
  return (
    <Button
      variant="plain"
      compact
      label={label}
      name={`${label}: ${title}`}
      className="-mx-2"
      onPress={() => mark.mutate({ alerts, seen: !isSeen })}
    />
  );
}

interface AlertRowProps {
  tankId: string;
  alert: Alert;
  isSeen?: boolean;
}

export function AlertRow({ tankId, alert, isSeen }: AlertRowProps) {
  const go = useGo();
  const clock = useClock();
  const nameOf = useSourceNamer();
  const { parameter, series } = alert.verdict;
  const { newest, stale } = alert.series;
  const { title, detail } = describeAlert(alert, useUnit(parameter), clock);
  const { icon, tone } = alertLook(alert);
  // A tile gives the source and age of its parameter's newest reading.
  const needsSource =
    stale || newest.source === 'icp' || alert.series !== series[0];
  return (
    <ListRow
      testID={isSeen ? 'seen-alert' : 'alert'}
      icon={icon}
      tone={isSeen ? 'muted' : tone}
      title={title}
      detail={detail}
      badges={
        needsSource && (
          <AppText variant="small">
            {nameOf(newest)}, {describeAge(newest.takenAt, clock)}
          </AppText>
        )
      }
      action={<SeenButton {...{ tankId, title, isSeen }} alerts={[alert]} />}
      onPress={() =>
        go.to('ParameterDetail', { tankId, paramKey: parameter.key })
      }
    />
  );
}
