import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { oneTap } from '@/lib/feedback/oneTap';
import { PRESSABLE, type Tone, TONES } from '@/lib/theme/tones';

const SURFACE = 'overflow-hidden rounded-2xl border border-line bg-card';
const SHADOW = { boxShadow: '0 1px 3px rgba(10, 30, 50, 0.06)' };

interface CardProps {
  children: ReactNode;
  /** A tinted band across the top. */
  strip?: { tone: Tone; content: ReactNode };
  /** Leaves the padding to the children. */
  flush?: boolean;
  /** The card becomes one button, so it can hold no others. */
  onPress?: () => void;
  testID?: string;
  className?: string;
}

export function Card({
  children,
  strip,
  flush,
  onPress,
  testID,
  className = '',
}: CardProps) {
  const content = (
    <>
      {strip && (
        <View
          className={`flex-row items-center gap-2 px-4 py-3 ${TONES[strip.tone].tint}`}
        >
          {strip.content}
        </View>
      )}
      <View className={flush ? 'grow' : 'grow gap-3 p-4'}>{children}</View>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={oneTap(onPress)}
      testID={testID}
      style={SHADOW}
      className={`${SURFACE} ${PRESSABLE} ${className}`}
    >
      {content}
    </Pressable>
  ) : (
    <View testID={testID} style={SHADOW} className={`${SURFACE} ${className}`}>
      {content}
    </View>
  );
}

/** A card of rows with hairlines between them. */
export function ListCard({
  children,
  ...card
}: Pick<CardProps, 'children' | 'strip' | 'testID'>) {
  return (
    <Card flush {...card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View className="h-px bg-line" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
