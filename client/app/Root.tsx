import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense, useEffect } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DemoBanner } from '@/components/DemoBanner';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { KeyboardProvider } from '@/components/keyboard';
import { Spinner } from '@/components/Loaded';
import { Overlays } from '@/components/overlays/Overlays';
import { loadServerInfo } from '@/lib/api/serverInfo';
import { isShielded } from '@/lib/feedback/tapShield';
import { rememberOpenedPath } from '@/lib/navigation/openedPath';
import { resumeSession } from '@/lib/session/actions';
import { useSession } from '@/lib/session/session';
import { FONTS } from '@/lib/theme/fonts';
import { SignedOutApp } from './auth/SignedOutApp';

// A browser fetches the signed-in app only once it is needed.
const SignedInApp = lazy(() => import('./SignedInApp'));

rememberOpenedPath();
void preventAutoHideAsync();

export function Root() {
  const status = useSession((session) => session.status);
  const store = useSession((session) => session.store);
  const userId = useSession((session) => session.user?.id);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const ready = (fontsLoaded || !!fontError) && status !== 'starting';

  useEffect(() => {
    void resumeSession();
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
          {ready && <DemoBanner />}
          <ErrorBoundary>
            <Suspense fallback={<Spinner />}>
              {ready &&
                (status === 'signedIn' && store ? (
                  <SignedInApp key={userId} store={store} />
                ) : (
                  <SignedOutApp />
                ))}
            </Suspense>
          </ErrorBoundary>
          <Overlays base />
        </View>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
