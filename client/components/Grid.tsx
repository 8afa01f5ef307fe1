import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/theme';

interface GridProps {
  /** Columns on a phone, and in a wide window. */
  columns: [narrow: number, wide: number];
  children: ReactNode;
}

/** Give a child `grow` to make it as tall as its row. */
export function Grid({ columns, children }: GridProps) {
  const count = columns[useIsWide() ? 1 : 0];
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.toArray(children).map((cell, index) => (
        <View
          key={isValidElement(cell) ? cell.key : index}
          className="p-1.5"
          style={{ width: `${100 / count}%` }}
        >
          {cell}
        </View>
      ))}
    </View>
  );
}

/** Side by side in a wide window, stacked on a phone. */
export function Columns({ main, side }: { main: ReactNode; side: ReactNode }) {
  return (
    <View className="gap-5 wide:flex-row wide:items-start">
      <View className="gap-5 wide:flex-[3]">{main}</View>
      <View className="gap-5 wide:flex-[2]">{side}</View>
    </View>
  );
}
