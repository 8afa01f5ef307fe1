import {
  CommonActions,
  type NavigationAction,
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useMemo } from 'react';
import {
  isTab,
  type ScreenName,
  type ScreenParams,
} from '@/lib/navigation/screens';

type ParamsFor<N extends ScreenName> = undefined extends ScreenParams[N]
  ? [params?: ScreenParams[N]]
  : [params: ScreenParams[N]];

export function useGo() {
  const navigation = useNavigation();
  return useMemo(() => {
    const to = <N extends ScreenName>(name: N, ...[params]: ParamsFor<N>) =>
      navigation.dispatch(
        isTab(name)
          ? CommonActions.navigate(
              'Tabs',
              { screen: name, params },
              { pop: true },
            )
          : CommonActions.navigate(name, params),
      );
    // A screen that has been left already must not take another with it.
    const leave = (action: NavigationAction) => {
      if (navigation.isFocused()) navigation.dispatch(action);
    };
    return {
      to,
      replace: <N extends ScreenName>(name: N, ...[params]: ParamsFor<N>) =>
        leave(StackActions.replace(name, params)),
      backTo: <N extends ScreenName>(name: N, ...[params]: ParamsFor<N>) =>
        leave(StackActions.popTo(name, params)),
      back() {
        if (navigation.canGoBack()) leave(CommonActions.goBack());
        else if (navigation.isFocused()) to('Home');
      },
    };
  }, [navigation]);
}

/** The screen's own params. They travel in the URL, so keep them strings. */
export function useParams<N extends ScreenName>() {
  return (useRoute().params ?? {}) as NonNullable<ScreenParams[N]>;
}

export const useRouteTankId = () =>
  (useRoute().params as { tankId?: string } | undefined)?.tankId;
