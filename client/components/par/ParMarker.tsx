import { parText } from '@reef/core/par/entry';
import type { ParPoint } from '@reef/core/par/interpolate';
import { Pressable, View } from 'react-native';
import { oneTap } from '@/lib/feedback/oneTap';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText } from '../AppText';

interface ParMarkerProps {
  point: ParPoint;
  onPress?: () => void;
}

/** Only the label takes a tap, so that a reading can be added close beside it. */
export function ParMarker({ point: { x, y, par }, onPress }: ParMarkerProps) {
  const label = `PAR ${parText(par)}, ${Math.round(x * 100)}% across and ${Math.round(y * 100)}% down`;
  const look =
    'min-h-6 min-w-6 items-center justify-center rounded-full border border-outline bg-card px-1';
  const value = (
    <AppText variant="small" colour="ink" maxFontSizeMultiplier={1.2}>
      {parText(par)}
    </AppText>
  );
  return (
    <View
      pointerEvents="box-none"
      style={{ left: `${x * 100}%`, top: `${y * 100}%` }}
      className="absolute -ml-8 -mt-4 h-8 w-16 items-center justify-center"
    >
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          onPress={oneTap(onPress)}
          className={`${look} ${PRESSABLE}`}
        >
          {value}
        </Pressable>
      ) : (
        <View accessible role="img" aria-label={label} className={look}>
          {value}
        </View>
      )}
    </View>
  );
}
