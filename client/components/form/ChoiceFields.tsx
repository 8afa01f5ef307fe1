import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ComponentType, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Pressable } from 'react-native';
import { type BoundField, useField } from '@/hooks/forms';
import { oneTap } from '@/lib/feedback/oneTap';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText } from '../AppText';
import { ChipGroup, type ChoiceProps, type Option } from '../Choices';
import { Icon } from '../Icon';
import { PickerSheet } from '../PickerSheet';
import { Toggle } from '../Toggle';
import { Field } from './Field';
import { fieldBox } from './Input';

type ChoiceFieldProps<T extends FieldValues, V> = BoundField<T> & {
  options: readonly Option<V>[];
};

type SelectProps<V> = ChoiceProps<V> & { invalid?: boolean };

/** A box that shows the choice and opens the options in a sheet. */
export function Select<V>({ invalid, ...choice }: SelectProps<V>) {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  const shown = chosen?.label ?? 'Choose';
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${choice.label}: ${shown}`}
        onPress={oneTap(() => setOpen(true))}
        className={`gap-2 px-3 ${fieldBox(invalid)} ${PRESSABLE}`}
      >
        <AppText
          colour={chosen ? 'ink' : 'muted'}
          numberOfLines={1}
          className="flex-1"
        >
          {shown}
        </AppText>
        <Icon icon={ChevronDown} size={18} />
      </Pressable>
      <PickerSheet {...choice} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}

function ChoiceField<T extends FieldValues, V>({
  chooser: Chooser,
  label,
  hint,
  options,
  ...binding
}: ChoiceFieldProps<T, V> & { chooser: ComponentType<SelectProps<V>> }) {
  const { value, error, onChange } = useField<V, T>(binding);
  return (
    <Field label={label} hint={hint} error={error}>
      <Chooser
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        invalid={!!error}
      />
    </Field>
  );
}

export const SelectField = <T extends FieldValues, V>(
  props: ChoiceFieldProps<T, V>,
) => <ChoiceField {...props} chooser={Select<V>} />;

export const ChipField = <T extends FieldValues, V>(
  props: ChoiceFieldProps<T, V>,
) => <ChoiceField {...props} chooser={ChipGroup<V>} />;

export function ToggleField<T extends FieldValues>({
  label,
  hint,
  ...binding
}: BoundField<T>) {
  const { value, onChange } = useField<boolean, T>(binding);
  return (
    <Toggle label={label} detail={hint} value={!!value} onChange={onChange} />
  );
}
