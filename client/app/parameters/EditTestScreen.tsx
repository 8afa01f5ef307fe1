import { inCatalogueOrder } from '@reef/core/parameters/catalogue';
import { readingChanges, rowOfReading } from '@reef/core/parameters/valueRows';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import {
  type TestDraft,
  TestForm,
  type TestValues,
} from '@/components/entry/TestForm';
import { IconButton } from '@/components/IconButton';
import { Loaded, Spinner } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useCatalogue } from '@/hooks/parameters';
import { useGo, useParams } from '@/hooks/navigation';
import { useReadingDraft } from '@/hooks/drafts';
import { useTest } from '@/hooks/readings';
import { useWrite } from '@/hooks/records';
import { useLocalValue } from '@/hooks/store';
import { notesOf } from '@/lib/readings/history';
import { readingRemoval, readingWrites } from '@/lib/readings/writes';
import type { Saved } from '@/lib/store/recordStore';

const TITLE = 'Edit test';

export function EditTestScreen() {
  const { tankId, time } = useParams<'EditTest'>();
  const draftKey = `draft:test:${tankId}:${time}`;
  const test = useTest(tankId, Number(time) || 0);
  const [draft] = useLocalValue(draftKey);
  // The form stays while the test is being moved or deleted.
  const [found, setFound] = useState<Saved<'reading'>[]>();
  if (test.data?.length && test.data !== found) setFound(test.data);

  if (found && !draft.isPending)
    return <OpenTest saved={found} draftKey={draftKey} />;
  return (
    <Screen narrow title={TITLE}>
      <Loaded query={test}>
        {({ length }) =>
          length > 0 ? (
            <Spinner />
          ) : (
            <EmptyState
              icon={SearchX}
              title="This test isn't here"
              message="It was moved or deleted, or it hasn't reached this device yet."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function OpenTest({
  saved,
  draftKey,
}: {
  saved: Saved<'reading'>[];
  draftKey: string;
}) {
  const go = useGo();
  const catalogue = useCatalogue();
  const typed = useReadingDraft<TestDraft>(draftKey);
  const write = useWrite();
  const { tankId, takenAt } = saved[0]!;
  const rows = useMemo(
    () =>
      inCatalogueOrder(saved, catalogue).map((reading) =>
        rowOfReading(reading, catalogue.get(reading.paramKey)),
      ),
    [saved, catalogue],
  );

  const finish = (edit: ReturnType<typeof readingWrites>, done: string) =>
    write.mutate(
      { ...edit, done, draftKey },
      {
        onSuccess: () => {
          typed.forget();
          go.back();
        },
      },
    );

  function save({ rows, takenAt, note }: TestValues) {
    // Imported readings may each have a note, which only retyping replaces.
    const keepsNotes =
      typed.draft.note === undefined &&
      saved.some((each) => each.note !== note);
    const shared = {
      tankId,
      takenAt,
      source: 'manual' as const,
      ...(!keepsNotes && { note }),
    };
    finish(
      readingWrites(readingChanges(rows, shared, catalogue, saved), saved),
      'Test updated',
    );
  }

  return (
    <TestForm
      title={TITLE}
      actions={
        <IconButton
          onHeader
          icon={Trash}
          label="Delete test"
          onPress={() => finish(readingRemoval(saved), 'Test deleted')}
        />
      }
      tankId={tankId}
      base={{ rows, takenAt, note: notesOf(saved) }}
      typed={typed}
      saving={write.isPending || write.isSuccess}
      onSave={save}
    >
      {typed.restored && (
        <Notice
          message="Your unsaved changes are back."
          action={{ label: 'Discard', onPress: typed.discard }}
        />
      )}
    </TestForm>
  );
}
