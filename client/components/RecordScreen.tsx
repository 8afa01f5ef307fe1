import type { RecordKind } from '@reef/core/records/kinds';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useRecord } from '@/hooks/records';
import type { Saved } from '@/lib/store/recordStore';
import { EmptyState } from './EmptyState';
import { Loaded } from './Loaded';
import { Screen } from './Screen';

interface RecordScreenProps<K extends RecordKind> {
  kind: K;
  id: string;
  /** Heads the screen until the record is there. */
  title: string;
  children: (record: Saved<K>) => ReactNode;
}

/** Gives a screen its record, or says that there is none. */
export function RecordScreen<K extends RecordKind>({
  kind,
  id,
  title,
  children,
}: RecordScreenProps<K>) {
  const record = useRecord(kind, id);
  if (record.data) return children(record.data);
  return (
    <Screen narrow title={title}>
      <Loaded query={record}>
        {() => (
          <EmptyState
            icon={SearchX}
            title="This isn't here"
            message="It was deleted, or it hasn't reached this device yet."
          />
        )}
      </Loaded>
    </Screen>
  );
}
