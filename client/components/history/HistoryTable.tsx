import {
  inCatalogueOrder,
  type Parameter,
} from '@reef/core/parameters/catalogue';
import { displayUnit } from '@reef/core/parameters/units';
import { memo } from 'react';
import { View } from 'react-native';
import { useCatalogue } from '@/hooks/parameters';
import { useSettings } from '@/hooks/settings';
import { AppText } from '../AppText';
import { GroupActions, GroupHeading, type GroupProps } from './GroupParts';
import { ReadingCell, useCellFacts } from './ReadingCell';

const ROW = 'flex-row items-center pl-4 pr-1';
const WHEN = 'min-w-36 flex-[2] flex-row';
const COLUMN = 'min-w-0 flex-1 px-0.5';
const ACTIONS = 'w-[88px] flex-row justify-end';

export function TableHead({ columns }: { columns: Parameter[] }) {
  const settings = useSettings();
  return (
    <View
      testID="table-head"
      className={`rounded-t-2xl border border-line bg-sunken py-2 ${ROW}`}
    >
      <AppText variant="small" className={WHEN}>
        Tested
      </AppText>
      {columns.map((parameter) => (
        <View key={parameter.key} className={COLUMN}>
          <AppText
            variant="small"
            colour="ink"
            numberOfLines={1}
            className="pl-2"
          >
            {parameter.label}
          </AppText>
          <AppText variant="small" className="pl-2">
            {displayUnit(parameter, settings).label || ' '}
          </AppText>
        </View>
      ))}
      <View className={ACTIONS} />
    </View>
  );
}

/** Readings that have no column go on a line of their own, with their names. */
export const GroupRow = memo(function GroupRow({
  columns,
  ...props
}: GroupProps & { columns: Parameter[] }) {
  const { tankId, readings } = props.group;
  const factsOf = useCellFacts(tankId);
  const inColumns = columns.map(({ key }) =>
    readings.find(({ paramKey }) => paramKey === key),
  );
  const others = inCatalogueOrder(readings, useCatalogue()).filter(
    (reading) => !inColumns.includes(reading),
  );
  return (
    <View testID="test" className="-mt-px border border-line bg-card py-1">
      <View className={ROW}>
        <View className={WHEN}>
          <GroupHeading {...props} />
        </View>
        {inColumns.map((reading, column) => (
          <View key={column} className={COLUMN}>
            {reading && (
              <ReadingCell
                inTable
                {...factsOf(reading)}
                onPress={() => props.onOpen(reading)}
              />
            )}
          </View>
        ))}
        <View className={ACTIONS}>
          <GroupActions {...props} />
        </View>
      </View>
      {others.length > 0 && (
        <View className="flex-row flex-wrap gap-2 px-4 pb-2 pt-1">
          {others.map((reading) => (
            <View key={reading.id} className="min-w-28">
              <ReadingCell
                {...factsOf(reading)}
                onPress={() => props.onOpen(reading)}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
});
