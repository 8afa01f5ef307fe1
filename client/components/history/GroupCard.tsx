import { inCatalogueOrder } from '@reef/core/parameters/catalogue';
import { memo } from 'react';
import { View } from 'react-native';
import { useCatalogue } from '@/hooks/parameters';
import { useIsCramped } from '@/hooks/theme';
import { Card } from '../Card';
import { GroupActions, GroupHeading, type GroupProps } from './GroupParts';
import { ReadingCell, useCellFacts } from './ReadingCell';

export const GroupCard = memo(function GroupCard(props: GroupProps) {
  const { tankId, readings } = props.group;
  const factsOf = useCellFacts(tankId);
  const isCramped = useIsCramped();
  // A daily alkalinity test takes one line, not a card of empty cells.
  const isLone = readings.length === 1 && !isCramped;
  const gridCell = isCramped ? 'w-1/2' : 'w-1/3';

  const cells = inCatalogueOrder(readings, useCatalogue()).map((reading) => (
    <View key={reading.id} className={`p-1 ${isLone ? 'w-[34%]' : gridCell}`}>
      <ReadingCell
        {...factsOf(reading)}
        onPress={() => props.onOpen(reading)}
      />
    </View>
  ));

  return (
    <Card flush testID="test">
      <View className="flex-row items-center p-1 pl-4">
        <GroupHeading {...props} />
        {isLone && cells}
        <GroupActions {...props} />
      </View>
      {!isLone && (
        <View className="-mt-1 flex-row flex-wrap px-2 pb-2">{cells}</View>
      )}
    </Card>
  );
});
