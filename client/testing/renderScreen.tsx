import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Overlays } from '@/components/overlays/Overlays';
import { StoreProvider } from '@/components/StoreProvider';

const Stack = createNativeStackNavigator();

const Previous = () => <Text>The previous screen</Text>;

/** Shows a screen, or a part of one, on top of another, over a real store. */
export const renderScreen = (store, Screen, params = undefined) =>
  render(
    <StoreProvider store={store}>
      <Overlays>
        <NavigationContainer
          initialState={{
            routes: [{ name: 'Previous' }, { name: 'Tested', params }],
          }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={Previous} />
            <Stack.Screen name="Tested" component={Screen} />
          </Stack.Navigator>
        </NavigationContainer>
      </Overlays>
    </StoreProvider>,
  );
