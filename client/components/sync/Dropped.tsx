import { counted } from '@reef/core/verdict/wording';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef } from 'react';
import { useGo } from '@/hooks/navigation';
import { useCatalogue } from '@/hooks/parameters';
import { useSettings } from '@/hooks/settings';
import { useDismissDropped, useDropped } from '@/hooks/sync';
import { toast } from '@/lib/feedback/toast';
import { describeChange, describeLoss } from '@/lib/sync/describeChange';
import { AppText } from '../AppText';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Section } from '../Section';

const headline = (count: number) =>
  `${counted(count, 'change')} ${count === 1 ? 'was' : 'were'} not kept`;

/** Stays until the keeper has cleared the list. */
export function DroppedNotice() {
  const go = useGo();
  const count = useDropped().data?.count;
  if (!count) return null;
  return (
    <Notice
      tone="warn"
      title={headline(count)}
      message="Something was deleted on another device."
      action={{ label: 'Review', onPress: () => go.to('SyncStatus') }}
    />
  );
}

/** Says so at once, whatever screen is open. */
export function DroppedAnnouncer() {
  const count = useDropped().data?.count;
  const known = useRef(count);
  useEffect(() => {
    const added = (count ?? 0) - (known.current ?? Infinity);
    known.current = count;
    if (added > 0) toast.error(`${headline(added)}. See Settings → Sync.`);
  }, [count]);
  return null;
}

export function DroppedList() {
  const { count, latest = [] } = useDropped().data ?? {};
  const dismiss = useDismissDropped();
  const catalogue = useCatalogue();
  const settings = useSettings();
  if (!count) return null;
  return (
    <Section
      title="Not kept"
      action={{ label: 'Clear list', onPress: () => dismiss.mutate() }}
    >
      <ListCard>
        {latest.map(({ change, cause }) => {
          const { title, detail } = describeChange(change, catalogue, settings);
          return (
            <ListRow
              key={change.id + change.updatedAt}
              icon={Trash}
              tone="warn"
              title={title}
              detail={`${detail}\n${describeLoss(cause)}`}
            />
          );
        })}
      </ListCard>
      {count > latest.length && (
        <AppText variant="caption" className="text-center">
          Showing {latest.length} of {count.toLocaleString('en')}
        </AppText>
      )}
    </Section>
  );
}
