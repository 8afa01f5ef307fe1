import { roundTo } from '@reef/core/numbers/formatNumber';
import type { ParPoint } from '@reef/core/par/interpolate';
import { useState } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  useWindowDimensions,
  View,
} from 'react-native';
import { useMediaFile } from '@/hooks/media';
import { Picture } from '../media/Picture';
import { HeatOverlay } from './HeatOverlay';
import { ParLegend } from './ParLegend';
import { ParMarker } from './ParMarker';

export type Spot = Pick<ParPoint, 'x' | 'y'>;

interface ParFigureProps {
  mediaId: string;
  points: ParPoint[];
  onPressSpot?: (spot: Spot) => void;
  onPressPoint?: (index: number) => void;
}

/** Until the photo has loaded, and if it can't be had. */
const USUAL_ASPECT = 4 / 3;

/** A key press has no place, and lands in the middle. */
const shareOf = (offset: number | undefined, length: number) =>
  offset === undefined
    ? 0.5
    : roundTo(Math.min(1, Math.max(0, offset / length)), 4);

export function ParFigure({
  mediaId,
  points,
  onPressSpot,
  onPressPoint,
}: ParFigureProps) {
  const { data: photo } = useMediaFile(mediaId, 'thumbnail');
  const [aspect, setAspect] = useState(USUAL_ASPECT);
  const [size, setSize] = useState({ width: 1, height: 1 });
  const tallest = Math.max(320, useWindowDimensions().height * 0.62);

  function press({ nativeEvent }: GestureResponderEvent) {
    // In a browser this is the DOM's click.
    const click = nativeEvent as Partial<Record<'offsetX' | 'offsetY', number>>;
    onPressSpot?.({
      x: shareOf(nativeEvent.locationX ?? click.offsetX, size.width),
      y: shareOf(nativeEvent.locationY ?? click.offsetY, size.height),
    });
  }

  return (
    <View className="gap-3">
      <View
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={{ aspectRatio: aspect, maxWidth: tallest * aspect }}
        className="w-full self-center"
      >
        <View className="absolute inset-0 overflow-hidden rounded-xl bg-line">
          {photo && (
            <Picture
              file={photo}
              contentFit="fill"
              onLoad={({ source }) => setAspect(source.width / source.height)}
            />
          )}
          <HeatOverlay points={points} aspect={aspect} />
        </View>
        {onPressSpot && (
          <Pressable
            role="button"
            aria-label="Add a reading"
            onPress={press}
            className="absolute inset-0"
          />
        )}
        {points.map((point, index) => (
          <ParMarker
            key={index}
            point={point}
            onPress={onPressPoint && (() => onPressPoint(index))}
          />
        ))}
      </View>
      {points.length > 0 && <ParLegend points={points} />}
    </View>
  );
}
