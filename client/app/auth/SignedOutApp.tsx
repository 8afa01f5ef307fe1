import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContainerProps } from '../navigation/useContainerProps';
import { AuthScreen, type AuthParams } from './AuthScreen';

const Stack = createNativeStackNavigator<AuthParams>();

const LINKING = {
  prefixes: [],
  config: { screens: { SignIn: 'sign-in', SignUp: 'sign-up' } },
};

export function SignedOutApp() {
  return (
    <NavigationContainer {...useContainerProps()} linking={LINKING}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="SignIn"
          component={AuthScreen}
          options={{ title: 'Sign in' }}
        />
        <Stack.Screen
          name="SignUp"
          component={AuthScreen}
          options={{ title: 'Create account' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
