import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { View } from 'react-native';
import { useChartRange } from '@/hooks/charts';
import { useGo } from '@/hooks/navigation';
import { useVerdicts } from '@/hooks/verdicts';
import { SPANS } from '@/lib/charts/spans';
import { Button } from '../Button';
import { Card } from '../Card';
import { Segmented } from '../Choices';
import { EmptyState } from '../EmptyState';
import { Grid } from '../Grid';
import { ListRow } from '../ListRow';
import { Loaded } from '../Loaded';
import { parameterLook } from '../verdict/parameterLook';
import { VerdictPills } from '../verdict/VerdictPills';
import { ParameterChart } from './ParameterChart';

/** Every parameter of a tank, on one time span. */
export function TankCharts({ tankId }: { tankId: string }) {
  const go = useGo();
  const { query, verdicts = [] } = useVerdicts(tankId);
  const { span, setSpan, range } = useChartRange(tankId);
  const [withLab, setWithLab] = useState(false);
  const water = verdicts.filter(({ headline }) => headline);
  const shown = withLab ? verdicts : water;

  return (
    <Loaded query={query}>
      {() =>
        verdicts.length === 0 ? (
          <EmptyState
            icon={ChartLine}
            title="Nothing to chart yet"
            message="Each parameter that you log gets its own chart."
            action={{
              label: 'Log a test',
              onPress: () => go.to('LogTest', { tankId }),
            }}
          />
        ) : (
          <View className="gap-3">
            <Segmented
              label="Time span"
              options={SPANS}
              value={span}
              onChange={setSpan}
            />
            <Grid columns={[1, 2]}>
              {range &&
                shown.map((verdict) => {
                  const { key, label } = verdict.parameter;
                  return (
                    <Card
                      key={key}
                      flush
                      testID={`chart-${key}`}
                      className="grow"
                    >
                      <ListRow
                        {...parameterLook(verdict.parameter)}
                        title={label}
                        badges={<VerdictPills verdict={verdict} />}
                        onPress={() =>
                          go.to('ParameterDetail', { tankId, paramKey: key })
                        }
                      />
                      <View className="px-4 pb-4">
                        <ParameterChart
                          tankId={tankId}
                          verdict={verdict}
                          range={range}
                          height={170}
                          form="compact"
                          onShowAll={() => setSpan('all')}
                        />
                      </View>
                    </Card>
                  );
                })}
            </Grid>
            {shown.length < verdicts.length && (
              <Button
                variant="secondary"
                label={`Show ${verdicts.length - shown.length} more from lab reports`}
                onPress={() => setWithLab(true)}
              />
            )}
          </View>
        )
      }
    </Loaded>
  );
}
