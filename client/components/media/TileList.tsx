import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/theme';

interface TileListProps<T> {
  items: T[];
  columns: [narrow: number, wide: number];
  tile: (item: T) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

/** A grid that opens only the thumbnails near the screen. It scrolls itself. */
export function TileList<T extends { id: string }>({
  items,
  columns,
  tile,
  header,
  empty,
}: TileListProps<T>) {
  const wide = useIsWide();
  const count = columns[wide ? 1 : 0];
  const { bottom } = useSafeAreaInsets();
  return (
    <FlatList
      key={count}
      data={items}
      numColumns={count}
      initialNumToRender={6}
      windowSize={5}
      contentContainerStyle={{
        padding: wide ? 26 : 10,
        paddingBottom: bottom + 48,
      }}
      ListHeaderComponent={
        header && <View className="p-1.5 pb-2.5">{header}</View>
      }
      ListEmptyComponent={empty}
      renderItem={({ item }) => (
        <View className="p-1.5" style={{ width: `${100 / count}%` }}>
          {tile(item)}
        </View>
      )}
    />
  );
}
