import { formatRange, withUnit } from '@reef/core/parameters/format';
import Plus from 'lucide-react-native/icons/plus';
import TestTube from 'lucide-react-native/icons/test-tube';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { CustomParameterSheet } from '@/components/targets/CustomParameterSheet';
import { useCatalogue } from '@/hooks/parameters';
import { useRecords } from '@/hooks/records';

export function CustomParametersScreen() {
  const custom = useCatalogue().all.filter(({ group }) => group === 'custom');
  const definitions = useRecords('parameterDef').data;
  const [sheet, setSheet] = useState<{ key?: string }>();
  const add = {
    label: 'Add parameter',
    icon: Plus,
    onPress: () => setSheet({}),
  };

  return (
    <Screen
      narrow
      eyebrow="All tanks"
      title="Custom parameters"
      footer={custom.length > 0 && <Button {...add} />}
    >
      {custom.length === 0 ? (
        <EmptyState
          icon={TestTube}
          title="Track anything else"
          message="Give it a name, a unit and a range, and it gets a chart and a verdict like the rest."
          action={add}
        />
      ) : (
        <ListCard>
          {custom.map((parameter) => {
            const {
              key,
              label,
              units: [unit],
            } = parameter;
            return (
              <ListRow
                key={key}
                icon={TestTube}
                title={label}
                value={withUnit(formatRange(parameter, unit), unit)}
                onPress={() => setSheet({ key })}
              />
            );
          })}
        </ListCard>
      )}
      {sheet && (
        <CustomParameterSheet
          definition={definitions?.find(({ key }) => key === sheet.key)}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
