import { LinearGradient } from 'expo-linear-gradient';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useGo } from '@/hooks/navigation';
import { useColours } from '@/hooks/theme';
import { oneTap } from '@/lib/feedback/oneTap';
import { hapticTick } from '@/lib/feedback/haptics';
import { TAB_NAMES, type TabName } from '@/lib/navigation/screens';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText, type AppTextProps } from '../AppText';
import { Icon } from '../Icon';
import { TAB_ICONS } from './tabs';

const HEIGHT = 64;
const BUTTON = 58;
const NOTCH = BUTTON / 2 + 6;
const SHOULDER = 10;
/** `longestInEms` is the width of "Maintenance", with a little to spare. */
const LABEL = { size: 12, largest: 14, longestInEms: 6.4 };

function outline(width: number, height: number) {
  const left = width / 2 - NOTCH;
  const right = width / 2 + NOTCH;
  return [
    `M-1 0.5 H${left - SHOULDER} Q${left - 1} 0.5 ${left + 1} ${SHOULDER}`,
    `A${NOTCH} ${NOTCH} 0 0 0 ${right - 1} ${SHOULDER}`,
    `Q${right + 1} 0.5 ${right + SHOULDER} 0.5 H${width + 1} V${height + 1} H-1 Z`,
  ].join(' ');
}

/** It grows with the system's text only as far as its tab has room. */
function Label(props: Pick<AppTextProps, 'colour' | 'children'>) {
  const { width, fontScale } = useWindowDimensions();
  const room = (width - 2 * NOTCH) / TAB_NAMES.length;
  const fontSize = Math.min(
    LABEL.size * fontScale,
    LABEL.largest,
    room / LABEL.longestInEms,
  );
  return (
    <AppText
      {...props}
      variant="small"
      numberOfLines={1}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: 16 }}
    />
  );
}

export function TabBar({ active }: { active: string }) {
  const go = useGo();
  const colours = useColours();
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const open = (name: TabName | 'LogTest') => {
    hapticTick();
    go.to(name);
  };

  const tab = (name: TabName) => {
    const colour = name === active ? 'primary' : 'muted';
    return (
      <Pressable
        key={name}
        role="button"
        aria-current={name === active ? 'page' : undefined}
        accessibilityState={{ selected: name === active }}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={name}
        onPress={oneTap(() => open(name))}
        className={`flex-1 items-center justify-center gap-[2px] ${PRESSABLE}`}
      >
        <View
          className={`rounded-full px-[16px] py-[4px] ${name === active ? 'bg-primary-tint' : 'bg-transparent'}`}
        >
          <Icon icon={TAB_ICONS[name]} colour={colour} size={22} />
        </View>
        <Label colour={colour}>{name}</Label>
      </Pressable>
    );
  };

  return (
    <View
      role="navigation"
      className="flex-row bg-page"
      style={{ height: HEIGHT + bottom, paddingBottom: bottom }}
    >
      <View aria-hidden className="absolute inset-0">
        <Svg width={width} height={HEIGHT + bottom}>
          <Path
            d={outline(width, HEIGHT + bottom)}
            fill={colours.card}
            stroke={colours.line}
          />
        </Svg>
      </View>
      {TAB_NAMES.slice(0, 2).map(tab)}
      <Pressable
        role="button"
        onPress={oneTap(() => open('LogTest'))}
        style={{ marginTop: -BUTTON / 2 + 2, width: NOTCH * 2 }}
        className={`items-center justify-between pb-[8px] ${PRESSABLE}`}
      >
        <LinearGradient
          colors={[colours['header-glow'], colours.header]}
          style={{
            width: BUTTON,
            height: BUTTON,
            borderRadius: BUTTON / 2,
            alignItems: 'center',
            justifyContent: 'center',
            boxShadow: '0 3px 8px rgba(5, 25, 45, 0.3)',
          }}
        >
          <Icon icon={FlaskConical} colour="on-header" size={26} />
        </LinearGradient>
        <Label>Log test</Label>
      </Pressable>
      {TAB_NAMES.slice(2).map(tab)}
    </View>
  );
}
