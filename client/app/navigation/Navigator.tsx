import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  getStateFromPath,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SideRail } from '@/components/navigation/SideRail';
import { TabBar } from '@/components/navigation/TabBar';
import { useIsWide } from '@/hooks/theme';
import { forgetOpenedPath, openedPath } from '@/lib/navigation/openedPath';
import { SUBJECTS } from '../subjects';
import { ScreenGuard } from './ScreenGuard';
import { LINKING, STACK_SCREENS, TAB_SCREENS } from './screenTable';
import { useContainerProps } from './useContainerProps';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const BACKGROUND = SUBJECTS.flatMap(({ background }) => background ?? []);

const guarded = ({ children }: { children: ReactNode }) => (
  <ScreenGuard>{children}</ScreenGuard>
);

function Tabs() {
  const wide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={guarded}
      tabBar={({ state }) =>
        !wide && <TabBar active={state.routes[state.index]!.name} />
      }
    >
      {TAB_SCREENS.map(([name, { title, component }]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title }}
        />
      ))}
    </Tab.Navigator>
  );
}

function Frame({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}) {
  const activeTab = getFocusedRouteNameFromRoute(state.routes[0]!) ?? 'Home';
  const params: { tankId?: string } | undefined =
    state.routes[state.index]?.params;
  return (
    <View className="flex-1 flex-row">
      {useIsWide() && <SideRail active={activeTab} tankId={params?.tankId} />}
      <View className="flex-1">
        {children}
        {BACKGROUND.map((Part, index) => (
          <Part key={index} />
        ))}
      </View>
    </View>
  );
}

export function Navigator() {
  const [initialState] = useState(() => {
    const path = openedPath();
    return path ? getStateFromPath(path, LINKING.config) : undefined;
  });
  return (
    <NavigationContainer
      {...useContainerProps()}
      linking={LINKING}
      initialState={initialState}
      onReady={forgetOpenedPath}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => (
          <Frame state={state}>{children}</Frame>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {STACK_SCREENS.map(([name, { title, component }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            layout={guarded}
            options={{ title }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
