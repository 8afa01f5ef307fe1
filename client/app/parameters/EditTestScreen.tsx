import { rowsOfReadings } from '@reef/core/parameters/valueRows';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { type TestDraft, TestForm } from '@/components/entry/TestForm';
import { DraftNotice } from '@/components/form/DraftNotice';
import { IconButton } from '@/components/IconButton';
import { Loaded, Spinner } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useToday } from '@/hooks/clock';
import { useCatalogue } from '@/hooks/parameters';
import { useGo, useParams } from '@/hooks/navigation';
import { type Draft, useDraft } from '@/hooks/drafts';
import { useTest } from '@/hooks/readings';
import { useWrite } from '@/hooks/records';
import { useAction } from '@/hooks/store';
import { usePlanTest } from '@/hooks/tests';
import { notesOf } from '@/lib/readings/history';
import type { TestEdit } from '@/lib/readings/testEdits';
import { momentOf } from '@/lib/readings/wording';
import { readingRemoval, readingWrites } from '@/lib/readings/writes';
import type { Saved } from '@/lib/store/recordStore';

const TITLE = 'Edit test';

export function EditTestScreen() {
  const { tankId, time } = useParams<'EditTest'>();
  const test = useTest(tankId, Number(time) || 0);
  const draft = useDraft<TestDraft>(`draft:test:${tankId}:${time}`);
  // The form stays while the test is being moved or deleted.
  const [found, setFound] = useState<Saved<'reading'>[]>();
  if (test.data?.length && test.data !== found) setFound(test.data);

  if (found && draft) return <OpenTest saved={found} draft={draft} />;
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
  draft,
}: {
  saved: Saved<'reading'>[];
  draft: Draft<TestDraft>;
}) {
  const go = useGo();
  const catalogue = useCatalogue();
  const write = useWrite();
  const today = useToday();
  const planTest = usePlanTest();
  const { tankId, takenAt } = saved[0]!;
  const rows = useMemo(
    () => rowsOfReadings(saved, catalogue),
    [saved, catalogue],
  );

  const finish = (edit: ReturnType<typeof readingWrites>, done: string) =>
    write.mutate(
      { ...edit, done, draftKey: draft.key },
      {
        onSuccess: () => {
          draft.forget();
          go.back();
        },
      },
    );

  const save = useAction(async (edit: TestEdit, store) => {
    const plan = await planTest({ ...edit, shown: saved }, store);
    if (plan) finish(plan, 'Test updated');
  });

  return (
    <TestForm
      title={TITLE}
      actions={
        <IconButton
          onHeader
          icon={Trash}
          label="Delete test"
          onPress={() =>
            finish(
              readingRemoval(saved),
              `Test deleted: ${momentOf(takenAt, today)}`,
            )
          }
        />
      }
      tankId={tankId}
      base={{ rows, takenAt, note: notesOf(saved) }}
      draft={draft}
      saving={save.isPending || write.isPending || write.isSuccess}
      onSave={save.mutate}
    >
      <DraftNotice draft={draft} />
    </TestForm>
  );
}
