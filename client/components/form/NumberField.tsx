import { formatNumber } from '@reef/core/numbers/formatNumber';
import { numberCandidates } from '@reef/core/numbers/parseNumber';
import type { Unit } from '@reef/core/parameters/units';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type TextInputProps, View } from 'react-native';
import { type BoundField, useField } from '@/hooks/forms';
import { Chip } from '../Choices';
import { Field } from './Field';
import { Input } from './Input';

type NumberFieldProps<T extends FieldValues> = BoundField<T> &
  TextInputProps & {
    suffix?: string;
    /** Shows and takes figures in this unit, while the form stays canonical. */
    unit?: Unit;
    whole?: boolean;
  };

const MOST_DECIMALS = 6;

const isTooLarge = (figure: number) => Math.abs(figure) > 1e9;

/** Holds a number; undefined when blank and NaN when it can't be read. */
export function NumberField<T extends FieldValues>({
  control,
  name,
  label,
  hint,
  suffix,
  unit,
  whole,
  ...input
}: NumberFieldProps<T>) {
  const { value, error, onChange, attach } = useField<number, T>({
    control,
    name,
  });
  const [typed, setTyped] = useState<{
    text: string;
    value?: number;
    unitId?: string;
  }>();

  const figuresIn = (text: string) => {
    const figures = numberCandidates(text);
    return whole && figures.length > 1
      ? figures.filter(Number.isInteger)
      : figures;
  };

  const type = (text: string) => {
    const [figure = NaN, other] = figuresIn(text);
    const read = other === undefined && !isTooLarge(figure) ? figure : NaN;
    const next = text.trim() ? (unit?.toCanonical(read) ?? read) : undefined;
    setTyped({ text, value: next, unitId: unit?.id });
    onChange(next);
  };

  const shown = (canonical: number) =>
    unit
      ? formatNumber(unit.fromCanonical(canonical), unit.decimals + 2)
      : formatNumber(canonical, MOST_DECIMALS);
  const isAsTyped =
    typed && Object.is(typed.value, value) && typed.unitId === unit?.id;
  const text = isAsTyped
    ? typed.text
    : value === undefined || Number.isNaN(value)
      ? ''
      : shown(value);
  const readings = figuresIn(text);
  const ambiguous = readings.length > 1;
  const doubt = ambiguous
    ? `${text} can be read two ways. Which is it?`
    : readings.some(isTooLarge)
      ? 'That number is too large'
      : undefined;

  return (
    <Field label={label} hint={hint} error={doubt ?? error}>
      <Input
        inputMode={whole ? 'numeric' : 'decimal'}
        {...input}
        ref={attach}
        aria-label={label}
        invalid={!!error}
        suffix={suffix ?? unit?.label}
        value={text}
        onChangeText={type}
      />
      {ambiguous && (
        <View className="flex-row gap-2">
          {readings.map(String).map((figure) => (
            <Chip key={figure} label={figure} onPress={() => type(figure)} />
          ))}
        </View>
      )}
    </Field>
  );
}
