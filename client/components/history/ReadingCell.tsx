import type { Parameter } from '@reef/core/parameters/catalogue';
import { exactValue } from '@reef/core/parameters/exactValue';
import {
  formatReading,
  kitFigure,
  withUnit,
} from '@reef/core/parameters/format';
import { rangeOf, type Target } from '@reef/core/parameters/targets';
import type { Unit } from '@reef/core/parameters/units';
import { Pressable } from 'react-native';
import { oneTap } from '@/lib/feedback/oneTap';
import type { Saved } from '@/lib/store/recordStore';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText } from '../AppText';
import { RangeMark } from '../entry/RangeMark';

interface ReadingCellProps {
  reading: Saved<'reading'>;
  parameter: Parameter;
  unit: Unit;
  target: Target;
  onPress: () => void;
}

export function ReadingCell({
  reading,
  parameter,
  unit,
  target,
  onPress,
}: ReadingCellProps) {
  const range = parameter.isUnknown
    ? undefined
    : rangeOf(exactValue(reading), target);
  const figure = formatReading(reading, unit, target);
  const typed = kitFigure(reading, parameter, unit);
  return (
    <Pressable
      role="button"
      onPress={oneTap(onPress)}
      className={`grow rounded-xl px-2.5 py-2 ${range && range !== 'in' ? 'bg-bad-tint' : 'bg-sunken'} ${PRESSABLE}`}
    >
      <AppText variant="small" numberOfLines={1}>
        {parameter.label}
      </AppText>
      <AppText variant="heading">
        {figure}
        <AppText variant="small">
          {withUnit(figure, unit).slice(figure.length)}
        </AppText>
      </AppText>
      {typed && <AppText variant="small">{typed}</AppText>}
      {range && <RangeMark range={range} />}
    </Pressable>
  );
}
