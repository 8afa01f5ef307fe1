import { useIsFocused } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Screen } from '@/components/Screen';
import { useGo, useRouteTankId } from '@/hooks/navigation';
import { useTank } from '@/hooks/tanks';

function MissingTank() {
  const go = useGo();
  return (
    <Screen title="Tank not found">
      <EmptyState
        icon={SearchX}
        title="This tank isn't here"
        message="It was deleted, or it hasn't reached this device yet."
        action={{ label: 'Go to Home', onPress: () => go.to('Home') }}
      />
    </Screen>
  );
}

/** Lets every screen take for granted that the tank in its URL exists. */
export function ScreenGuard({ children }: { children: ReactNode }) {
  const tankId = useRouteTankId();
  const missing = !useTank(tankId) && !!tankId;
  // A browser would let the keyboard wander into the tabs behind this one.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View role="main" style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>
      <ErrorBoundary>{missing ? <MissingTank /> : children}</ErrorBoundary>
    </View>
  );
}
