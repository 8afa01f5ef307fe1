import { kindLabel } from '@reef/core/export/labels';
import { RECORD_KINDS, type RecordKind } from '@reef/core/records/kinds';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Choices';
import { Section } from '../Section';

const COMMON: RecordKind[] = [
  'reading',
  'doseLog',
  'doseRate',
  'taskCompletion',
  'journalNote',
  'livestock',
  'equipment',
  'expense',
];
const ALL = [...new Set([...COMMON, ...RECORD_KINDS])];

interface KindChipsProps {
  value: RecordKind[];
  onChange: (kinds: RecordKind[]) => void;
}

export function KindChips({ value, onChange }: KindChipsProps) {
  const [showsAll, setShowsAll] = useState(false);
  const hasAll = value.length === ALL.length;
  const toggle = (kind: RecordKind) =>
    onChange(ALL.filter((each) => value.includes(each) !== (each === kind)));
  const toggleAll = () => {
    setShowsAll(true);
    onChange(hasAll ? ['reading'] : ALL);
  };
  return (
    <Section
      title="Records"
      action={{
        label: hasAll ? 'Readings only' : 'Select all',
        onPress: toggleAll,
      }}
    >
      <Card>
        <View
          role="group"
          aria-label="Records"
          className="flex-row flex-wrap gap-2"
        >
          {(showsAll ? ALL : COMMON).map((kind) => (
            <Chip
              key={kind}
              role="checkbox"
              label={kindLabel(kind)}
              selected={value.includes(kind)}
              onPress={() => toggle(kind)}
            />
          ))}
          {!showsAll && (
            <Chip label="More…" onPress={() => setShowsAll(true)} />
          )}
        </View>
        {value.length === 0 && (
          <AppText role="alert" variant="caption" colour="bad">
            Choose at least one kind of record
          </AppText>
        )}
      </Card>
    </Section>
  );
}
