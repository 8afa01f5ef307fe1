import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText } from './AppText';
import { Checkable } from './Checkable';
import { Icon } from './Icon';

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
}

export interface ChoiceProps<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
}: ChipProps) {
  return (
    <Checkable
      role={role}
      checked={selected}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 ${selected ? 'border-primary bg-primary' : 'border-line bg-card'} ${PRESSABLE}`}
    >
      {selected && <Icon icon={Check} colour="on-primary" size={14} />}
      <AppText
        variant="label"
        colour={selected ? 'on-primary' : 'ink'}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </AppText>
    </Checkable>
  );
}

export function ChipGroup<T>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function Segmented<T>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-xl border border-line bg-card p-0.5"
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Checkable
            key={String(option.value)}
            role="radio"
            checked={selected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 items-center justify-center rounded-[10px] px-1 ${selected ? 'bg-primary' : 'bg-card'} ${PRESSABLE}`}
          >
            <AppText
              variant="label"
              colour={selected ? 'on-primary' : 'muted'}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Checkable>
        );
      })}
    </View>
  );
}
