import { useRoute } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGo, useRouteTankId } from '@/hooks/navigation';
import { useTank } from '@/hooks/tanks';
import { useColours } from '@/hooks/theme';
import { useTopInset } from '@/hooks/topInset';
import { isTab } from '@/lib/navigation/screens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { SyncButton } from './SyncButton';

export interface HeaderProps {
  title: string;
  /** The small line above the title. It defaults to the route's tank. */
  eyebrow?: string;
  /** `IconButton`s with `onHeader`. */
  actions?: ReactNode;
}

export function Header({
  title,
  eyebrow,
  actions,
  width,
}: HeaderProps & { width: number }) {
  const go = useGo();
  const colours = useColours();
  const top = useTopInset();
  const inner = !isTab(useRoute().name);
  const tank = useTank(useRouteTankId());
  const above = eyebrow ?? tank?.name;
  return (
    <LinearGradient
      colors={[colours.header, colours['header-glow']]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ paddingTop: top, backgroundColor: colours.header }}
    >
      <View
        style={{ maxWidth: width }}
        className="min-h-20 w-full flex-row items-center gap-3 self-center px-4 py-3 wide:px-8"
      >
        {inner && (
          <IconButton
            onHeader
            icon={ChevronLeft}
            label="Back"
            onPress={go.back}
          />
        )}
        <View className="flex-1">
          {!!above && (
            <AppText
              variant="overline"
              colour="on-header-muted"
              numberOfLines={1}
            >
              {above}
            </AppText>
          )}
          <AppText
            variant="title"
            colour="on-header"
            level={1}
            numberOfLines={2}
          >
            {title}
          </AppText>
        </View>
        <View className="flex-row gap-2">
          <SyncButton />
          {actions}
        </View>
      </View>
    </LinearGradient>
  );
}
