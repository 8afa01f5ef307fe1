import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { Pressable, View } from 'react-native';
import { useGo } from '@/hooks/navigation';
import { useTopInset } from '@/hooks/topInset';
import { TAB_NAMES } from '@/lib/navigation/screens';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Logo } from '../Logo';
import { TAB_ICONS } from './tabs';

interface SideRailProps {
  active: string;
  /** The tank on screen, which a new test is for. */
  tankId?: string;
}

export function SideRail({ active, tankId }: SideRailProps) {
  const go = useGo();
  const top = useTopInset();
  return (
    <View
      role="navigation"
      style={{ paddingTop: top }}
      className="w-56 gap-1 border-r border-line bg-card px-3"
    >
      <View className="h-20 flex-row items-center gap-3 px-2">
        <Logo size={40} />
        <AppText variant="strong" className="flex-1 leading-5">
          Reef Aquarium Manager
        </AppText>
      </View>
      <Button
        label="Log test"
        icon={FlaskConical}
        className="mb-3"
        onPress={() => go.to('LogTest', { tankId })}
      />
      {TAB_NAMES.map((name) => {
        const colour = name === active ? 'primary' : 'muted';
        return (
          <Pressable
            key={name}
            role="button"
            aria-current={name === active ? 'page' : undefined}
            accessibilityState={{ selected: name === active }}
            onPress={() => go.to(name)}
            className={`min-h-12 flex-row items-center gap-3 rounded-xl px-4 ${name === active ? 'bg-primary-tint' : 'bg-transparent'} ${PRESSABLE}`}
          >
            <Icon icon={TAB_ICONS[name]} colour={colour} />
            <AppText variant="strong" colour={colour}>
              {name}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
