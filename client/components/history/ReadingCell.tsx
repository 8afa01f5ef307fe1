import type { Parameter } from '@reef/core/parameters/catalogue';
import { exactValue } from '@reef/core/parameters/exactValue';
import {
  formatReading,
  kitFigure,
  withUnit,
} from '@reef/core/parameters/format';
import { rangeOf, type Target } from '@reef/core/parameters/targets';
import { displayUnit, type Unit } from '@reef/core/parameters/units';
import { Pressable } from 'react-native';
import { useCatalogue, useTargets } from '@/hooks/parameters';
import { useSettings } from '@/hooks/settings';
import { oneTap } from '@/lib/feedback/oneTap';
import type { Saved } from '@/lib/store/recordStore';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText } from '../AppText';
import { RangeMark } from '../entry/RangeMark';
import { RANGE_LOOKS } from '../verdict/looks';

interface ReadingCellProps {
  reading: Saved<'reading'>;
  parameter: Parameter;
  unit: Unit;
  target: Target;
  /** Its column gives its name and unit, and only trouble is marked. */
  inTable?: boolean;
  onPress: () => void;
}

/** Looks up what a tank's cells need once, and not in each of them. */
export function useCellFacts(tankId: string) {
  const catalogue = useCatalogue();
  const settings = useSettings();
  const targetOf = useTargets(tankId);
  return (reading: Saved<'reading'>) => {
    const parameter = catalogue.get(reading.paramKey);
    const unit = displayUnit(parameter, settings);
    return { reading, parameter, unit, target: targetOf(parameter) };
  };
}

export function ReadingCell({
  reading,
  parameter,
  unit,
  target,
  inTable,
  onPress,
}: ReadingCellProps) {
  const range = parameter.isUnknown
    ? undefined
    : rangeOf(exactValue(reading), target);
  const figure = formatReading(reading, unit, target);
  const typed = kitFigure(reading, parameter, unit);
  const isOut = !!range && range !== 'in';
  const beside = typed && <AppText variant="small">{typed}</AppText>;
  if (inTable) {
    const name = [
      parameter.label,
      withUnit(figure, unit),
      typed,
      range && RANGE_LOOKS[range].label,
    ];
    return (
      <Pressable
        role="button"
        aria-label={name.filter(Boolean).join(' ')}
        onPress={oneTap(onPress)}
        className={`min-h-11 justify-center rounded-lg px-2 py-0.5 ${isOut ? 'bg-bad-tint' : ''} ${PRESSABLE}`}
      >
        <AppText variant="strong">{figure}</AppText>
        {beside}
        {isOut && <RangeMark range={range} />}
      </Pressable>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={oneTap(onPress)}
      className={`grow rounded-xl px-2.5 py-2 ${isOut ? 'bg-bad-tint' : 'bg-sunken'} ${PRESSABLE}`}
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
      {beside}
      {range && <RangeMark range={range} />}
    </Pressable>
  );
}
