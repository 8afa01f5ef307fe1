import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServerInfo } from '@/lib/api/serverInfo';

/** The room that a page leaves for the status bar. The demo's banner has left it already. */
export function useTopInset() {
  const { top } = useSafeAreaInsets();
  return useServerInfo((info) => info.demo) ? 0 : top;
}
