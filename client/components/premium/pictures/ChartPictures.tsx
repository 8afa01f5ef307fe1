import RadioTower from 'lucide-react-native/icons/radio-tower';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColours } from '@/hooks/theme';
import { pathThrough, type Spot } from '@/lib/charts/shapes';
import type { Tone } from '@/lib/theme/tones';
import { Icon } from '../../Icon';
import { Desk, Lettering, Slip } from './parts';

const STROKE = {
  fill: 'none',
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  vectorEffect: 'non-scaling-stroke',
} as const;

/** Stretches drawings on a 100 by 100 grid over the width. */
const STRETCHED = {
  width: '100%',
  viewBox: '0 0 100 100',
  preserveAspectRatio: 'none',
} as const;

const FALLING_TESTS = [20, 30, 27, 44, 50, 63, 72].map((y, week): Spot => [
  4 + week * 9,
  y,
]);

export function DosePicture() {
  const colours = useColours();
  return (
    <Desk>
      <Slip className="flex-1 gap-1.5">
        <View className="flex-row justify-between">
          <Lettering colour="ink">Alkalinity</Lettering>
          <Lettering colour="warn">Falling</Lettering>
        </View>
        <Svg height={64} {...STRETCHED}>
          <Rect y={6} width={100} height={72} fill={colours['good-tint']} />
          <Path
            d="M58 72L84 97"
            {...STROKE}
            stroke={colours.accent}
            strokeDasharray="1 5"
          />
          <Path
            d="M58 72C70 72 76 42 97 40"
            {...STROKE}
            stroke={colours.good}
            strokeDasharray="5 5"
          />
          <Path
            d={pathThrough(FALLING_TESTS)}
            {...STROKE}
            stroke={colours.primary}
          />
          <Path
            d={FALLING_TESTS.map(([x, y]) => `M${x} ${y}h0.01`).join('')}
            {...STROKE}
            stroke={colours.primary}
            strokeWidth={7}
          />
        </Svg>
        <View>
          <Lettering>The tank uses about 0.63 dKH a day.</Lettering>
          <Lettering variant="label" colour="ink">
            Raise Part B to 36 ml a day.
          </Lettering>
        </View>
      </Slip>
    </Desk>
  );
}

const PROBES: { name: string; value: string; tone: Tone }[] = [
  { name: 'Temperature', value: '25.6 °C', tone: 'accent' },
  { name: 'pH', value: '8.21', tone: 'violet' },
  { name: 'Salinity', value: '35.0 ppt', tone: 'blue' },
];

/** Three days of a probe's daily swing, which is smaller in each later row. */
const swing = (row: number) =>
  pathThrough(
    Array.from({ length: 48 }, (_, step): Spot => [
      2 + step * 2,
      50 +
        (36 - row * 12) * Math.sin(step / 2.5 + row * 2) +
        5 * Math.sin(step * 1.9),
    ]),
  );

export function ControllerPicture() {
  const colours = useColours();
  return (
    <Desk>
      <Slip className="flex-1 gap-2">
        <View className="flex-row items-center gap-1.5">
          <Icon icon={RadioTower} colour="good" size={14} />
          <Lettering colour="ink" className="flex-1">
            Sump probes
          </Lettering>
          <Lettering colour="good">Just now</Lettering>
        </View>
        {PROBES.map(({ name, value, tone }, row) => (
          <View key={name} className="flex-row items-center gap-2">
            <Lettering className="w-[74px]">{name}</Lettering>
            <View className="flex-1">
              <Svg height={26} {...STRETCHED}>
                <Path d={swing(row)} {...STROKE} stroke={colours[tone]} />
              </Svg>
            </View>
            <Lettering variant="label" colour="ink" className="w-16 text-right">
              {value}
            </Lettering>
          </View>
        ))}
      </Slip>
    </Desk>
  );
}
