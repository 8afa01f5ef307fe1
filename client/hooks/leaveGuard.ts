import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirm } from '@/lib/feedback/confirm';

/** Asks before a form that keeps no draft is left. Returns a way to waive that. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const waived = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const mayLeave =
      waived.current ||
      (await confirm({
        title: 'Leave without saving?',
        message: 'What you have entered here will be lost.',
        confirmLabel: 'Leave',
        cancelLabel: 'Stay',
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const askBrowser = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', askBrowser);
    return () => removeEventListener('beforeunload', askBrowser);
  }, [unsaved]);

  return () => void (waived.current = true);
}
