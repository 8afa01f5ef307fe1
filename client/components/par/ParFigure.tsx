import { roundTo } from '@reef/core/numbers/formatNumber';
import type { ParPoint } from '@reef/core/par/interpolate';
import { useState } from 'react';
import { type GestureResponderEvent, Pressable, View } from 'react-native';
import { useMediaFile } from '@/hooks/media';
import { Segmented } from '../Choices';
import { Picture } from '../media/Picture';
import { HeatOverlay } from './HeatOverlay';
import { ParLegend } from './ParLegend';
import { ParMarker } from './ParMarker';
import { Zoomed } from './Zoomed';

export type Spot = Pick<ParPoint, 'x' | 'y'>;

interface ParFigureProps {
  mediaId: string;
  points: ParPoint[];
  onPressSpot?: (spot: Spot) => void;
  onPressPoint?: (index: number) => void;
}

/** Until the photo has loaded, and if it can't be had. */
const USUAL_ASPECT = 4 / 3;

const ZOOMS = [1, 2, 4].map((value) => ({ value, label: `${value}×` }));

/** A key press has no place, and lands in the middle. */
const shareOf = (offset: number | undefined, length: number) =>
  offset === undefined
    ? 0.5
    : roundTo(Math.min(1, Math.max(0, offset / length)), 4);

function spotOf(
  { nativeEvent }: GestureResponderEvent,
  size: { width: number; height: number },
) {
  // In a browser this is the DOM's click.
  const click = nativeEvent as Partial<Record<'offsetX' | 'offsetY', number>>;
  return {
    x: shareOf(nativeEvent.locationX ?? click.offsetX, size.width),
    y: shareOf(nativeEvent.locationY ?? click.offsetY, size.height),
  };
}

/** Lies over the thumbnail, which is too coarse to zoom into. */
function Original({ mediaId }: { mediaId: string }) {
  const { data: photo } = useMediaFile(mediaId, 'original');
  return photo && <Picture file={photo} contentFit="fill" />;
}

export function ParFigure({
  mediaId,
  points,
  onPressSpot,
  onPressPoint,
}: ParFigureProps) {
  const { data: photo } = useMediaFile(mediaId, 'thumbnail');
  const [aspect, setAspect] = useState(USUAL_ASPECT);
  const [zoom, setZoom] = useState(1);

  return (
    <View className="gap-3">
      <Segmented label="Zoom" options={ZOOMS} value={zoom} onChange={setZoom} />
      <Zoomed aspect={aspect} zoom={zoom}>
        {(size) => (
          <>
            <View className="absolute inset-0 overflow-hidden rounded-xl bg-line">
              {photo && (
                <Picture
                  file={photo}
                  contentFit="fill"
                  onLoad={({ source }) =>
                    setAspect(source.width / source.height)
                  }
                />
              )}
              {zoom > 1 && <Original mediaId={mediaId} />}
              <HeatOverlay points={points} aspect={aspect} />
            </View>
            {onPressSpot && (
              <Pressable
                role="button"
                aria-label="Add a reading"
                onPress={(event) => onPressSpot(spotOf(event, size))}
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
          </>
        )}
      </Zoomed>
      {points.length > 0 && <ParLegend points={points} />}
    </View>
  );
}
