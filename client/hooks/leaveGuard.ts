import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirmLeaving } from '@/lib/feedback/confirm';

/** Asks before a form that keeps no draft is left. Returns a way to waive that. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const waived = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (waived.current || (await confirmLeaving()))
      navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const askBrowser = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', askBrowser);
    return () => removeEventListener('beforeunload', askBrowser);
  }, [unsaved]);

  return () => void (waived.current = true);
}
