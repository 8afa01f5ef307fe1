import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { DroppedList } from '@/components/sync/Dropped';
import { FailureCard } from '@/components/sync/FailureCard';
import { SyncProgress } from '@/components/sync/SyncProgress';
import { SyncSummary } from '@/components/sync/SyncSummary';
import { useGo } from '@/hooks/navigation';
import { useDiscard, useFailures, useRetry } from '@/hooks/sync';
import type { Failure } from '@/lib/store/recordStore';
import { useSyncStatus } from '@/lib/sync/status';
import { editorOf } from './editors';

const MOST_SHOWN = 30;

function Failures({ failures }: { failures: Failure[] }) {
  const go = useGo();
  const retry = useRetry();
  const discard = useDiscard();
  const failed = useSyncStatus((status) => status.failed);
  const count = failed.toLocaleString('en');
  const several = failures.length > 1;
  return (
    <Section
      title="Refused by the server"
      action={
        several
          ? { label: 'Retry all', onPress: () => retry.mutate(undefined) }
          : undefined
      }
    >
      {failures.map((failure) => (
        <FailureCard
          key={failure.change.id}
          failure={failure}
          onFix={editorOf(failure.change, go)}
        />
      ))}
      {failed > MOST_SHOWN && (
        <AppText variant="caption" className="text-center">
          Showing {MOST_SHOWN} of {count}
        </AppText>
      )}
      {several && (
        <Button
          label="Discard all"
          variant="plain"
          onPress={() =>
            discard.mutate({
              title: `Discard ${count} changes?`,
              message:
                'Edits go back to the versions that the server holds. New entries will be gone for good.',
            })
          }
        />
      )}
    </Section>
  );
}

export function SyncScreen() {
  const query = useFailures(MOST_SHOWN);
  return (
    <Screen narrow pullsToSync eyebrow="Settings" title="Sync">
      <SyncSummary />
      <SyncProgress />
      <Loaded query={query}>
        {(failures) => failures.length > 0 && <Failures failures={failures} />}
      </Loaded>
      <DroppedList />
    </Screen>
  );
}
