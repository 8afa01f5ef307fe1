import type { Parameter } from '@reef/core/parameters/catalogue';
import type { Unit } from '@reef/core/parameters/units';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type Ref, useState } from 'react';
import {
  Platform,
  Pressable,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';
import { useColours } from '@/hooks/theme';
import { oneTap } from '@/lib/feedback/oneTap';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PickerSheet } from '../PickerSheet';

/** Any larger, and 1.0264 no longer fits in the box. */
const MOST_TEXT_GROWTH = 1.2;

const BOXES = {
  plain: 'border-outline bg-card',
  good: 'border-good bg-good-tint',
  warn: 'border-warn bg-warn-tint',
  bad: 'border-bad bg-bad-tint',
};

type FieldTone = keyof typeof BOXES;

export const unitOptions = ({ units }: Parameter) =>
  units.map((unit) => ({
    value: unit,
    label: unit.label,
    detail: unit.name.startsWith(unit.label) ? undefined : unit.name,
  }));

/** The decimal pad has no minus sign. */
export const keypadFor = ({
  possible,
}: Pick<Parameter, 'possible'>): TextInputProps =>
  possible.min >= 0
    ? { inputMode: 'decimal' }
    : Platform.select<TextInputProps>({
        ios: { keyboardType: 'numbers-and-punctuation' },
        android: { keyboardType: 'numeric' },
        default: { inputMode: 'text' },
      });

interface ValueFieldProps extends TextInputProps {
  ref: Ref<TextInput>;
  parameter: Parameter;
  unit: Unit;
  tone: FieldTone;
  onUnit: (unit: Unit) => void;
}

/** A figure with its unit beside it, which is a button where there is a choice. */
export function ValueField({
  parameter,
  unit,
  tone,
  onUnit,
  ...input
}: ValueFieldProps) {
  const [choosing, setChoosing] = useState(false);
  // A browser selects a moment after focus, which would eat a quick first digit.
  const [startedFilled] = useState(!!input.value);
  const colours = useColours();
  const unitLabel = (
    <AppText
      variant="small"
      numberOfLines={2}
      maxFontSizeMultiplier={MOST_TEXT_GROWTH}
      className="shrink"
    >
      {unit.label}
    </AppText>
  );
  return (
    <View
      className={`min-h-12 w-36 flex-row rounded-xl border web:outline-2 web:outline-offset-1 web:outline-primary web:focus-within:outline wide:w-48 ${BOXES[tone]}`}
    >
      <TextInput
        {...keypadFor(parameter)}
        {...input}
        aria-label={parameter.label}
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus={startedFilled}
        maxLength={20}
        maxFontSizeMultiplier={MOST_TEXT_GROWTH}
        returnKeyType="next"
        submitBehavior="submit"
        // react-native-web knows only this older name for the line above.
        blurOnSubmit={false}
        placeholderTextColor={colours.muted}
        className="min-w-0 flex-1 pl-2 pr-1 text-right font-heavy text-[18px] text-ink web:scroll-my-36 web:outline-none"
      />
      {parameter.units.length > 1 ? (
        <Pressable
          role="button"
          aria-label={`Unit of ${parameter.label}: ${unit.label}`}
          onPress={oneTap(() => setChoosing(true))}
          className={`w-16 flex-row items-center justify-between rounded-r-xl px-1 ${PRESSABLE}`}
        >
          {unitLabel}
          <Icon icon={ChevronDown} size={14} />
        </Pressable>
      ) : (
        <View className="w-16 flex-row items-center px-1">{unitLabel}</View>
      )}
      <PickerSheet
        visible={choosing}
        label={`${parameter.label} unit`}
        options={unitOptions(parameter)}
        value={unit}
        onChange={onUnit}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
}
