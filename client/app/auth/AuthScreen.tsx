import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { LinearGradient } from 'expo-linear-gradient';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { KeptCopies } from '@/components/auth/KeptCopies';
import { ServerAddressButton } from '@/components/auth/ServerAddressButton';
import { Button } from '@/components/Button';
import { KeyboardAwareScrollView } from '@/components/keyboard';
import { Logo } from '@/components/Logo';
import { Notice } from '@/components/Notice';
import { useColours } from '@/hooks/theme';
import { useTopInset } from '@/hooks/topInset';
import { useServerInfo } from '@/lib/api/serverInfo';

export type AuthParams = { SignIn: undefined; SignUp: undefined };

export function AuthScreen({
  route,
  navigation,
}: NativeStackScreenProps<AuthParams>) {
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const top = useTopInset();
  const signUpsClosed = useServerInfo((info) => info.signUpsClosed);
  const isNew = route.name === 'SignUp';
  return (
    <KeyboardAwareScrollView
      role="main"
      bottomOffset={96}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <LinearGradient
        colors={[colours.header, colours['header-glow']]}
        style={{ paddingTop: top, backgroundColor: colours.header }}
      >
        <View className="items-center gap-2 px-6 pb-20 pt-10 wide:pt-16">
          <Logo size={64} />
          <AppText
            variant="title"
            colour="on-header"
            level={1}
            className="text-center"
          >
            Reef Aquarium Manager
          </AppText>
          <AppText colour="on-header-muted" className="text-center">
            In range? Drifting? Stable? Know at once.
          </AppText>
        </View>
      </LinearGradient>
      <View className="-mt-12 w-full max-w-md gap-2 self-center px-4 pb-8">
        {!isNew && <KeptCopies />}
        {isNew && signUpsClosed ? (
          <Notice
            title="This server takes no new accounts"
            message="Ask whoever runs it."
          />
        ) : (
          <CredentialsForm isNew={isNew} />
        )}
        {(isNew || !signUpsClosed) && (
          <Button
            variant="plain"
            label={
              isNew
                ? 'I already have an account'
                : 'New here? Create an account'
            }
            onPress={() =>
              isNew ? navigation.popTo('SignIn') : navigation.navigate('SignUp')
            }
          />
        )}
        {Platform.OS !== 'web' && <ServerAddressButton />}
      </View>
    </KeyboardAwareScrollView>
  );
}
