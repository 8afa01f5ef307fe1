import { displayUnit, forgetUnit } from '@reef/core/parameters/units';
import Ruler from 'lucide-react-native/icons/ruler';
import TestTube from 'lucide-react-native/icons/test-tube';
import { View } from 'react-native';
import { useCatalogue } from '@/hooks/parameters';
import { useGo } from '@/hooks/navigation';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { ListCard } from '../Card';
import { Segmented } from '../Choices';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { UNIT_SYSTEMS } from './options';

const GALLONS = [
  { value: 'us', label: 'US gallons' },
  { value: 'uk', label: 'UK gallons' },
] as const;

const SAMPLE_KEYS = ['alkalinity', 'salinity', 'temperature'];

export function UnitsPanel() {
  const go = useGo();
  const catalogue = useCatalogue();
  const settings = useSettings();
  const { mutate: update } = useUpdateSettings();
  const sample = SAMPLE_KEYS.map(
    (key) => displayUnit(catalogue.get(key), settings).label,
  );
  return (
    <Section title="Units">
      <ListCard>
        <View className="gap-3 p-4">
          <Segmented
            label="Unit system"
            options={UNIT_SYSTEMS}
            value={settings.unitSystem}
            onChange={(unitSystem) =>
              update({ unitSystem, ...forgetUnit('temperature', settings) })
            }
          />
          {settings.unitSystem === 'imperial' && (
            <Segmented
              label="Gallon"
              options={GALLONS}
              value={settings.gallon ?? 'us'}
              onChange={(gallon) => update({ gallon })}
            />
          )}
        </View>
        <ListRow
          icon={Ruler}
          tone="blue"
          title="Parameter units"
          detail={`${sample.join(', ')} and more`}
          onPress={() => go.to('Units')}
        />
        <ListRow
          icon={TestTube}
          tone="violet"
          title="Custom parameters"
          onPress={() => go.to('CustomParameters')}
        />
      </ListCard>
    </Section>
  );
}
