import type { Parameter } from '@reef/core/parameters/catalogue';
import { forecastOf } from '@reef/core/verdict/trendWording';
import type { Verdict } from '@reef/core/verdict/verdict';
import { describeAge } from '@reef/core/verdict/wording';
import { View } from 'react-native';
import { useClock } from '@/hooks/clock';
import { useUnit } from '@/hooks/verdicts';
import { AppText } from '../AppText';
import { Sparkline } from '../charts/Sparkline';
import { LookLine } from '../verdict/LookLine';
import { rangeLook, trendLook } from '../verdict/looks';
import { ReadingValue } from '../verdict/ReadingValue';

interface ValueRowProps {
  parameter: Parameter;
  verdict?: Verdict;
  /** The age that the card already gives, which is not repeated. */
  testedAgo?: string;
}

/** One parameter on a tank's card: its value, range, trend and recent shape. */
export function ValueRow({ parameter, verdict, testedAgo }: ValueRowProps) {
  const unit = useUnit(parameter);
  const clock = useClock();
  const testID = `headline-${parameter.key}`;
  if (!verdict) {
    return (
      <View testID={testID} className="flex-row justify-between gap-2">
        <AppText variant="label">{parameter.label}</AppText>
        <AppText variant="caption">Not tested</AppText>
      </View>
    );
  }
  const range = rangeLook(verdict);
  const trend = trendLook(verdict, unit);
  const age = describeAge(verdict.newest.takenAt, clock);
  const forecast =
    verdict.headline?.trend?.outlook === 'leaving' &&
    forecastOf(verdict.headline, unit, clock.now);
  return (
    <View testID={testID} className="gap-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="label" colour="ink" numberOfLines={1}>
            {parameter.label}
            {age !== testedAgo && <AppText variant="small"> · {age}</AppText>}
          </AppText>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <ReadingValue
              verdict={verdict}
              variant="heading"
              colour={range.tone}
            />
            <LookLine {...range} />
          </View>
        </View>
        <View className="w-24">
          <Sparkline verdict={verdict} tone={range.tone} height={40} />
        </View>
      </View>
      <LookLine
        {...trend}
        label={forecast ? `${trend.label}; ${forecast.text}` : trend.label}
      />
    </View>
  );
}
