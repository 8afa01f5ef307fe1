import type { UseQueryResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/theme';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { Loaded } from '../Loaded';
import { pullToSync } from '../pullToSync';
import { Screen } from '../Screen';

interface TileScreenProps<T> {
  title: string;
  query: UseQueryResult<T[]>;
  isShown?: (item: T) => boolean;
  columns: [narrow: number, wide: number];
  tile: (item: T) => ReactElement;
  add: { label: string; onPress: () => void };
  empty: Omit<ComponentProps<typeof EmptyState>, 'action'>;
  /** Scrolls with the tiles. */
  header?: ReactElement;
  /** Stays above them. */
  children?: ReactNode;
}

/** A grid that opens only the thumbnails near the screen. */
export function TileScreen<T extends { id: string }>(
  props: TileScreenProps<T>,
) {
  const { query, isShown = () => true, header } = props;
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const count = props.columns[wide ? 1 : 0];
  const items = query.data?.filter(isShown) ?? [];
  const add = { ...props.add, icon: Plus };
  return (
    <Screen
      ownScroll
      title={props.title}
      actions={items.length > 0 && <IconButton onHeader {...add} />}
    >
      {props.children}
      <Loaded query={query}>
        {() => (
          <FlatList
            key={count}
            data={items}
            numColumns={count}
            // In small batches, so that the first tiles don't wait for the rest.
            initialNumToRender={2}
            maxToRenderPerBatch={2}
            refreshControl={pullToSync}
            windowSize={3}
            contentContainerStyle={{
              padding: wide ? 26 : 10,
              paddingBottom: bottom + 48,
            }}
            ListHeaderComponent={
              header && <View className="p-1.5 pb-2.5">{header}</View>
            }
            ListEmptyComponent={<EmptyState {...props.empty} action={add} />}
            renderItem={({ item }) => (
              <View className="p-1.5" style={{ width: `${100 / count}%` }}>
                {props.tile(item)}
              </View>
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
