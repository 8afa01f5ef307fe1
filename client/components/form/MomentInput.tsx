import DateTimePicker from '@react-native-community/datetimepicker';
import { correctedNow } from '@reef/core/time/zoned';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { Platform, Pressable } from 'react-native';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { fieldBox } from './Input';
import type { MomentInputProps } from './momentProps';

const MODES = {
  date: {
    stored: 'yyyy-MM-dd',
    shown: 'd MMM yyyy',
    read: (value: string) => new Date(`${value}T12:00`),
  },
  time: {
    stored: 'HH:mm',
    shown: 'HH:mm',
    read: (value: string) => new Date(`2000-01-01T${value}`),
  },
};

export function MomentInput({
  label,
  mode,
  value,
  onChange,
  invalid,
}: MomentInputProps) {
  const [picking, setPicking] = useState<Date>();
  const { stored, shown, read } = MODES[mode];
  const text = value ? format(read(value), shown) : 'Choose';
  const close = () => setPicking(undefined);
  const choose = (moment: Date) => {
    close();
    onChange(format(moment, stored));
  };
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={() =>
          setPicking(value ? read(value) : new Date(correctedNow()))
        }
        className={`px-3 ${fieldBox(invalid)} ${PRESSABLE}`}
      >
        <AppText colour={value ? 'ink' : 'muted'}>{text}</AppText>
      </Pressable>
      {picking &&
        // Android's picker is a dialog of its own; iOS's is a view.
        (Platform.OS === 'android' ? (
          <DateTimePicker
            mode={mode}
            value={picking}
            onValueChange={(_, moment) => choose(moment)}
            onDismiss={close}
          />
        ) : (
          <Sheet
            visible
            title={label}
            onClose={close}
            footer={<Button label="Done" onPress={() => choose(picking)} />}
          >
            <DateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={picking}
              onValueChange={(_, moment) => setPicking(moment)}
            />
          </Sheet>
        ))}
    </>
  );
}
