import type { Target } from '@reef/core/parameters/targets';
import { LinearGradient } from 'expo-linear-gradient';
import { Fragment } from 'react';
import Svg, { Line, Rect, Text } from 'react-native-svg';
import { useColours } from '@/hooks/theme';
import type { Plot } from '@/lib/charts/plot';

const HALF_DATE_WIDTH = 22;

interface ChartGroundProps {
  plot: Plot;
  target: Target;
  /** Given where the chart runs on into the future, which is then shaded. */
  today?: number;
}

/** The target band and the time axis. */
export function ChartGround({ plot, target, today }: ChartGroundProps) {
  const colours = useColours();
  const { left, right, top, bottom, width, height } = plot;
  const label = { fill: colours.muted, fontSize: 12, fontFamily: 'Figtree400' };
  const bandTop = plot.y(target.max);
  return (
    <>
      <LinearGradient
        testID="target-band"
        colors={[`${colours.good}2B`, `${colours.good}14`]}
        style={{
          position: 'absolute',
          left,
          width: right - left,
          top: bandTop,
          height: Math.max(1, plot.y(target.min) - bandTop),
        }}
      />
      <Svg width={width} height={height} style={{ position: 'absolute' }}>
        {today !== undefined && (
          <>
            <Rect
              x={plot.x(today)}
              y={top}
              width={right - plot.x(today)}
              height={bottom - top}
              fill={colours.outline}
              fillOpacity={0.12}
            />
            <Text
              {...label}
              x={plot.x(today) - 4}
              y={top + 14}
              textAnchor="end"
            >
              Today
            </Text>
          </>
        )}
        {[target.min, target.max].map(plot.y).map((y, index) => (
          <Line
            key={index}
            x1={left}
            x2={right}
            y1={y}
            y2={y}
            stroke={colours.good}
            strokeOpacity={0.45}
          />
        ))}
        {plot.dates.map(({ x, label: text }) => (
          <Fragment key={x}>
            <Line
              x1={x}
              x2={x}
              y1={bottom}
              y2={bottom + 4}
              stroke={colours.outline}
            />
            <Text
              {...label}
              x={Math.min(x, width - HALF_DATE_WIDTH)}
              y={bottom + 18}
              textAnchor="middle"
            >
              {text}
            </Text>
          </Fragment>
        ))}
      </Svg>
    </>
  );
}
