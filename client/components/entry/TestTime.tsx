import { correctedNow } from '@reef/core/time/zoned';
import { subDays } from 'date-fns/subDays';
import { View } from 'react-native';
import { Card } from '../Card';
import { Chip } from '../Choices';
import { DateTimeInput } from '../form/DateFields';
import { Field } from '../form/Field';

interface TestTimeProps {
  /** Null while the date or the time is blank. */
  value: string | null;
  error?: string;
  onChange: (value: string | null) => void;
  /** Returns to dating the test when it is saved. */
  onNow?: () => void;
}

export function TestTime({ value, error, onChange, onNow }: TestTimeProps) {
  return (
    <Card>
      <Field label="Tested at" error={error}>
        <DateTimeInput
          value={value ?? undefined}
          invalid={!!error}
          onChange={(time) => onChange(time ?? null)}
        />
      </Field>
      {onNow && (
        <View className="flex-row gap-2">
          <Chip
            label="A day earlier"
            onPress={() =>
              onChange(subDays(value ?? correctedNow(), 1).toISOString())
            }
          />
          <Chip label="Now" onPress={onNow} />
        </View>
      )}
    </Card>
  );
}
