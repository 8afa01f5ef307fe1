import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type AppTextProps } from '../../AppText';

/** Text in a picture keeps its size and its one line, as the picture does. */
export function Lettering(props: AppTextProps) {
  return (
    <AppText
      variant="small"
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
    />
  );
}

/** Centres a row of slips in the picture. */
export function Desk({ children }: { children: ReactNode }) {
  return (
    <View className="w-full max-w-[400px] flex-1 flex-row items-center justify-center gap-2 self-center px-4">
      {children}
    </View>
  );
}

/** One of the app's cards, in miniature. */
export function Slip({
  children,
  className = '',
}: {
  children: ReactNode;
  className?: string;
}) {
  return (
    <View className={`rounded-xl bg-card p-3 ${className}`}>{children}</View>
  );
}
