import { Pressable } from 'react-native';
import { useGo } from '@/hooks/navigation';
import { oneTap } from '@/lib/feedback/oneTap';
import { useSyncStatus } from '@/lib/sync/status';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useSyncLook } from '../sync/syncLook';

/** Shown only while something is not in sync. */
export function SyncButton() {
  const go = useGo();
  const { title, tone, icon } = useSyncLook();
  const pending = useSyncStatus((status) => status.pending);
  const failed = useSyncStatus((status) => status.failed);
  if (tone !== 'warn' && tone !== 'bad') return null;

  const count = failed || pending;
  const label = failed
    ? `${failed} failed to sync`
    : pending
      ? `${pending} pending sync`
      : title;
  return (
    <Pressable
      role="button"
      aria-label={label}
      testID="sync-button"
      onPress={oneTap(() => go.to('SyncStatus'))}
      className={`h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3 ${failed ? 'bg-bad-tint' : 'bg-header-veil'} ${PRESSABLE}`}
    >
      <Icon icon={icon} colour={failed ? 'bad' : 'on-header'} />
      {count > 0 && (
        <AppText variant="label" colour={failed ? 'bad' : 'on-header'}>
          {count > 999 ? '999+' : count}
        </AppText>
      )}
    </Pressable>
  );
}
