import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DemoBanner } from '@/components/DemoBanner';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { KeyboardProvider } from '@/components/keyboard';
import { Overlays } from '@/components/overlays/Overlays';
import { loadServerInfo } from '@/lib/api/serverInfo';
import { isShielded } from '@/lib/feedback/tapShield';
import { rememberOpenedPath } from '@/lib/navigation/openedPath';
import { resumeSession } from '@/lib/session/actions';
import { useSession } from '@/lib/session/session';
import { SignedOutApp } from './auth/SignedOutApp';
import { loadSignedInApp, SignedInGate } from './SignedInGate';

const FONTS = {
  Figtree400: Figtree_400Regular,
  Figtree600: Figtree_600SemiBold,
  Figtree700: Figtree_700Bold,
};

rememberOpenedPath();
void preventAutoHideAsync();

export function Root() {
  const status = useSession((session) => session.status);
  const store = useSession((session) => session.store);
  const userId = useSession((session) => session.user?.id);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const ready = (fontsLoaded || !!fontError) && status !== 'starting';

  useEffect(() => {
    // The gate reports a failure; this only starts the download sooner.
    void resumeSession(() => void loadSignedInApp().catch(() => {}));
  }, []);
  useEffect(() => {
    if (ready) void loadServerInfo();
  }, [ready, userId]);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <View
          className="flex-1 bg-page"
          onStartShouldSetResponderCapture={isShielded}
        >
          <StatusBar style="light" />
          <Overlays>
            {ready && <DemoBanner />}
            <ErrorBoundary>
              {ready &&
                (status === 'signedIn' && store ? (
                  <SignedInGate key={userId} store={store} />
                ) : (
                  <SignedOutApp />
                ))}
            </ErrorBoundary>
          </Overlays>
        </View>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
