import { inCatalogueOrder } from '@reef/core/parameters/catalogue';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useCatalogue } from '@/hooks/parameters';
import { useSeriesHeads } from '@/hooks/readings';
import type { HistoryFilter } from '@/lib/readings/history';
import { Select } from '../form/ChoiceFields';
import { Field } from '../form/Field';
import { MomentInput } from '../form/MomentInput';
import { IconButton } from '../IconButton';

export interface Filters extends Omit<HistoryFilter, 'tankId'> {
  /** The last local date to show. */
  until?: string;
}

const SOURCES = [
  { value: undefined, label: 'All sources' },
  { value: 'manual', label: 'Manual tests' },
  { value: 'icp', label: 'Lab results' },
  { value: 'controller', label: 'Controllers' },
] as const;

interface HistoryFiltersProps {
  tankId: string;
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function HistoryFilters({
  tankId,
  filters,
  onChange,
}: HistoryFiltersProps) {
  const catalogue = useCatalogue();
  const { data: heads = [] } = useSeriesHeads(tankId);
  const [dating, setDating] = useState(false);
  const keys = new Set(
    inCatalogueOrder(heads, catalogue).map(({ paramKey }) => paramKey),
  );
  const parameters = [
    { value: undefined, label: 'All values' },
    ...[...keys].map((key) => ({
      value: key,
      label: catalogue.get(key).label,
    })),
  ];
  return (
    <View className="gap-3 wide:max-w-lg">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Select
            label="Parameter"
            options={parameters}
            value={filters.paramKey}
            onChange={(paramKey) => onChange({ ...filters, paramKey })}
          />
        </View>
        <View className="flex-1">
          <Select
            label="Source"
            options={SOURCES}
            value={filters.source}
            onChange={(source) => onChange({ ...filters, source })}
          />
        </View>
        <IconButton
          icon={dating ? X : CalendarSearch}
          colour="primary"
          label={dating ? 'Back to the newest' : 'Go to a date'}
          onPress={() => {
            setDating(!dating);
            onChange({ ...filters, until: undefined });
          }}
        />
      </View>
      {dating && (
        <Field label="On or before">
          <MomentInput
            mode="date"
            label="On or before"
            value={filters.until}
            onChange={(until) => onChange({ ...filters, until })}
          />
        </Field>
      )}
    </View>
  );
}
