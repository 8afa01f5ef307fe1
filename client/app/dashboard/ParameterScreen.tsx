import type { Verdict } from '@reef/core/verdict/verdict';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { DoseAdviceCard } from '@/components/advice/DoseAdviceCard';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ParameterChart } from '@/components/charts/ParameterChart';
import { ShareChart } from '@/components/charts/ShareChart';
import { Segmented } from '@/components/Choices';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { AroundStart } from '@/components/journal/AroundStart';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { DatedAhead } from '@/components/verdict/DatedAhead';
import { TrackingSwitch } from '@/components/verdict/TrackingSwitch';
import { VerdictCard } from '@/components/verdict/VerdictCard';
import { useAttention } from '@/hooks/alerts';
import { useCatalogue } from '@/hooks/parameters';
import { useChartRange } from '@/hooks/charts';
import { useGo, useParams } from '@/hooks/navigation';
import { useIsWide } from '@/hooks/theme';
import { SPANS } from '@/lib/charts/spans';

function History({ tankId, verdict }: { tankId: string; verdict: Verdict }) {
  const paramKey = verdict.parameter.key;
  const go = useGo();
  const { span, setSpan, range } = useChartRange(tankId, paramKey);
  const height = useIsWide() ? 320 : 220;
  const onShowAll = () => setSpan('all');
  const chart = range && {
    tankId,
    verdict,
    range,
    height,
    onShowAll,
  };
  return (
    <View className="gap-3">
      <Segmented
        label="Time span"
        options={SPANS}
        value={span}
        onChange={setSpan}
      />
      {chart && (
        <Card>
          <ParameterChart form="full" {...chart} />
        </Card>
      )}
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="secondary"
          icon={List}
          label="All readings"
          className="grow"
          onPress={() => go.to('Readings', { tankId, paramKey })}
        />
        {chart && (
          <ShareChart tankId={tankId} verdict={verdict}>
            <ParameterChart form="picture" {...chart} />
          </ShareChart>
        )}
      </View>
    </View>
  );
}

export function ParameterScreen() {
  const { tankId, paramKey } = useParams<'ParameterDetail'>();
  const go = useGo();
  const { label } = useCatalogue().get(paramKey);
  const { query, verdicts, attention, datedAhead } = useAttention(tankId);
  const verdict = verdicts?.find(({ parameter }) => parameter.key === paramKey);
  const log = {
    label: `Log ${label}`,
    onPress: () => go.to('LogTest', { tankId, paramKey }),
  };

  return (
    <Screen
      title={label}
      actions={<IconButton onHeader icon={Plus} {...log} />}
    >
      <DatedAhead
        tankId={tankId}
        readings={datedAhead.filter((each) => each.paramKey === paramKey)}
      />
      <Loaded query={query}>
        {() =>
          verdict ? (
            <>
              <VerdictCard tankId={tankId} verdict={verdict}>
                <AroundStart tankId={tankId} verdict={verdict} />
              </VerdictCard>
              <DoseAdviceCard tankId={tankId} verdict={verdict} />
              <History tankId={tankId} verdict={verdict} />
              <TrackingSwitch
                tankId={tankId}
                verdict={verdict}
                isResting={!!attention?.resting.includes(verdict)}
              />
            </>
          ) : (
            <EmptyState
              icon={FlaskConical}
              title="No readings yet"
              message="Log one, and its verdict and chart appear here."
              action={{ ...log, label: 'Log a test' }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
