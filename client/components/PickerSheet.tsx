import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText } from './AppText';
import { Checkable } from './Checkable';
import type { ChoiceProps } from './Choices';
import { Input } from './form/Input';
import { Icon } from './Icon';
import { Sheet } from './Sheet';

const SEARCH_FROM = 12;

interface PickerSheetProps<T> extends ChoiceProps<T> {
  visible: boolean;
  onClose: () => void;
}

export function PickerSheet<T>({
  visible,
  onClose,
  onChange,
  ...choice
}: PickerSheetProps<T>) {
  return (
    <Sheet visible={visible} title={choice.label} onClose={onClose}>
      <OptionList
        {...choice}
        onChange={(value) => {
          onClose();
          onChange(value);
        }}
      />
    </Sheet>
  );
}

function OptionList<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  const [search, setSearch] = useState('');
  const matches = options.filter((option) =>
    `${option.label} ${option.detail ?? ''}`
      .toLowerCase()
      .includes(search.trim().toLowerCase()),
  );
  return (
    <>
      {options.length >= SEARCH_FROM && (
        <Input
          aria-label="Search"
          placeholder="Search"
          value={search}
          onChangeText={setSearch}
        />
      )}
      {matches.length === 0 && (
        <AppText colour="muted">Nothing matches.</AppText>
      )}
      <View role="radiogroup" aria-label={label}>
        {matches.map((option) => (
          <Checkable
            key={String(option.value)}
            role="radio"
            checked={option.value === value}
            onPress={() => onChange(option.value)}
            className={`min-h-12 flex-row items-center gap-3 py-2 ${PRESSABLE}`}
          >
            <View className="flex-1">
              <AppText variant="strong">{option.label}</AppText>
              {!!option.detail && (
                <AppText variant="caption">{option.detail}</AppText>
              )}
            </View>
            {option.value === value && <Icon icon={Check} colour="primary" />}
          </Checkable>
        ))}
      </View>
    </>
  );
}
