import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

/** Room for the labels of readings on the photo's edge. */
const MARGIN = { paddingHorizontal: 16, paddingVertical: 12 };

interface ZoomedProps {
  /** The picture's width over its height. */
  aspect: number;
  zoom: number;
  children: (size: { width: number; height: number }) => ReactNode;
}

/** At 1 the picture fits the screen. Larger, it scrolls sideways, and down with the page. */
export function Zoomed({ aspect, zoom, children }: ZoomedProps) {
  const scroller = useRef<ScrollView>(null);
  const [frame, setFrame] = useState(0);
  const tallest = Math.max(320, useWindowDimensions().height * 0.62);
  const room = frame - 2 * MARGIN.paddingHorizontal;
  const width = zoom * Math.max(1, Math.min(room, tallest * aspect));
  const size = { width, height: width / aspect };
  return (
    <ScrollView
      horizontal
      ref={scroller}
      tabIndex={zoom > 1 ? 0 : undefined}
      className="-mx-4 -my-3"
      contentContainerStyle={{
        ...MARGIN,
        flexGrow: 1,
        justifyContent: 'center',
      }}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout.width)}
      onContentSizeChange={(whole) =>
        scroller.current?.scrollTo({ x: (whole - frame) / 2, animated: false })
      }
    >
      <View style={size}>{children(size)}</View>
    </ScrollView>
  );
}
