import type { Target } from '@reef/core/parameters/targets';
import { LinearGradient } from 'expo-linear-gradient';
import { Fragment } from 'react';
import Svg, { Line, Text } from 'react-native-svg';
import { useColours } from '@/hooks/theme';
import type { Plot } from '@/lib/charts/plot';

const HALF_DATE_WIDTH = 22;

/** The target band and the two axes. */
export function ChartGround({ plot, target }: { plot: Plot; target: Target }) {
  const colours = useColours();
  const { left, right, bottom, width, height } = plot;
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
        {plot.rows.map(({ y, label: text }) => (
          <Fragment key={y}>
            <Line x1={left} x2={right} y1={y} y2={y} stroke={colours.line} />
            <Text {...label} x={left - 8} y={y + 4} textAnchor="end">
              {text}
            </Text>
          </Fragment>
        ))}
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
        <Line
          x1={left}
          x2={right}
          y1={bottom}
          y2={bottom}
          stroke={colours.outline}
        />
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
