import type { ParPoint } from '@reef/core/par/interpolate';
import { Pressable, View } from 'react-native';
import { oneTap } from '@/lib/feedback/oneTap';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText } from '../AppText';

interface ParMarkerProps {
  point: ParPoint;
  onPress?: () => void;
}

const CENTRED = 'absolute -ml-6 -mt-6 h-12 w-12 items-center justify-center';

export function ParMarker({ point: { x, y, par }, onPress }: ParMarkerProps) {
  const label = `PAR ${par}, ${Math.round(x * 100)}% across and ${Math.round(y * 100)}% down`;
  const place = { left: `${x * 100}%`, top: `${y * 100}%` } as const;
  const value = (
    <View className="rounded-full border border-outline bg-card px-1.5 py-0.5">
      <AppText variant="small" colour="ink" maxFontSizeMultiplier={1.2}>
        {Math.round(par)}
      </AppText>
    </View>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={oneTap(onPress)}
      style={place}
      className={`${CENTRED} ${PRESSABLE}`}
    >
      {value}
    </Pressable>
  ) : (
    <View
      accessible
      role="img"
      aria-label={label}
      style={place}
      className={CENTRED}
    >
      {value}
    </View>
  );
}
