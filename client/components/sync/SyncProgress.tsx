import { View } from 'react-native';
import { useSession } from '@/lib/session/session';
import { useSyncStatus } from '@/lib/sync/status';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { CopyNotice } from './CopyNotice';

const WORDS = {
  receiving: {
    title: 'Fetching your records',
    hint: 'Figures may change until all have arrived.',
  },
  sending: {
    title: 'Sending your records',
    hint: 'They are already saved on this device.',
  },
};

/** Shown during a first sync, after a large import, and over a kept copy. */
export function SyncProgress() {
  const progress = useSyncStatus((status) => status.progress);
  const isPaused = useSyncStatus(({ online, problem }) => !online || !!problem);
  const isCopy = useSession((session) => session.isCopy);
  if (isCopy) return <CopyNotice />;
  if (!progress) return null;

  const { direction, done, total } = progress;
  const { title, hint } = WORDS[direction];
  return (
    <Card testID="sync-progress">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption">
          {done.toLocaleString('en')} of {total.toLocaleString('en')}
        </AppText>
      </View>
      <ProgressBar label={title} fraction={done / total} />
      <AppText variant="caption">
        {isPaused ? 'Paused. It carries on from here once it can.' : hint}
      </AppText>
    </Card>
  );
}
