import type { Catalogue } from '@reef/core/parameters/catalogue';
import { draftedRows, isFilled } from '@reef/core/parameters/valueRows';
import { correctedNow, HOUR } from '@reef/core/time/zoned';
import { useState } from 'react';
import { NOW, type TestDraft, TestForm } from '@/components/entry/TestForm';
import { TestOutcome } from '@/components/entry/TestOutcome';
import { DraftNotice } from '@/components/form/DraftNotice';
import { Loaded, Spinner } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { NoTanks } from '@/components/tanks/NoTanks';
import { TankSwitcher } from '@/components/tanks/TankSwitcher';
import { useCatalogue } from '@/hooks/parameters';
import { useParams } from '@/hooks/navigation';
import { useLogTest } from '@/hooks/logTest';
import { useNewTest, useSeriesHeads } from '@/hooks/readings';
import { type Draft, useDraft } from '@/hooks/drafts';
import { useAction } from '@/hooks/store';
import { useCurrentTank } from '@/hooks/tanks';
import type { Saved, SeriesHead } from '@/lib/store/recordStore';

const TITLE = 'Log test';

/** A draft left for longer than this is dated when it was typed. */
const SAME_SITTING = 3 * HOUR;

const draftKey = (tankId: string) => `draft:test:${tankId}`;

const hasContent = (
  catalogue: Catalogue,
  { rows = [], note }: TestDraft = {},
) => draftedRows([], rows, catalogue).some(isFilled) || !!note;

interface TankLogProps {
  tank: Saved<'tank'>;
  /** What was typed before the keeper saw that the tank was wrong. */
  carried?: TestDraft;
  onSwitch: (choice: { tankId: string; carried?: TestDraft }) => void;
}

export function LogTestScreen() {
  const params = useParams<'LogTest'>();
  const current = useCurrentTank();
  const [choice, setChoice] = useState<{
    tankId?: string;
    carried?: TestDraft;
  }>({ tankId: params.tankId });
  const tank =
    current.tanks.find(({ id }) => id === choice.tankId) ?? current.tank;
  if (!tank) {
    return (
      <Screen narrow title={TITLE}>
        <NoTanks />
      </Screen>
    );
  }
  return (
    <TankLog
      key={tank.id}
      tank={tank}
      carried={choice.carried}
      onSwitch={setChoice}
    />
  );
}

function TankLog(props: TankLogProps) {
  const heads = useSeriesHeads(props.tank.id);
  const catalogue = useCatalogue();
  // A date alone is not kept: it would misfile the next test.
  const draft = useDraft<TestDraft>(draftKey(props.tank.id), {
    isWorthKeeping: (typed) => hasContent(catalogue, typed),
    carried: props.carried,
  });
  if (heads.data && draft)
    return <OpenLog {...props} heads={heads.data} draft={draft} />;
  return (
    <Screen narrow title={TITLE} eyebrow={props.tank.name}>
      <Loaded query={heads}>{() => <Spinner />}</Loaded>
    </Screen>
  );
}

function OpenLog({
  tank,
  heads,
  draft,
  onSwitch,
}: TankLogProps & { heads: SeriesHead[]; draft: Draft<TestDraft> }) {
  const { paramKey } = useParams<'LogTest'>();
  const catalogue = useCatalogue();
  const { save, isSaving, outcome } = useLogTest(tank.id, heads, draft);
  const { rows, previousOf, rememberUnit } = useNewTest(tank, heads, paramKey);
  const [openedAt] = useState(correctedNow);

  const { restored } = draft;
  const typedAt = restored?.typedAt ?? openedAt;
  const takenAt =
    openedAt - typedAt > SAME_SITTING ? new Date(typedAt).toISOString() : NOW;

  // Values typed under the wrong tank follow, unless that would replace others.
  const switchTank = useAction(async (tankId: string, store) => {
    const waiting = await store.getLocal<TestDraft>(draftKey(tankId));
    const follows =
      tankId !== tank.id && !restored && !hasContent(catalogue, waiting);
    if (follows) draft.forget();
    onSwitch({ tankId, carried: follows ? draft.typed : undefined });
  });

  if (outcome) return <TestOutcome tank={tank} {...outcome} />;
  return (
    <TestForm
      isNew
      title={TITLE}
      eyebrow={tank.name}
      tankId={tank.id}
      base={{ rows, takenAt, note: undefined }}
      draft={draft}
      focusKey={paramKey ?? rows[0]?.paramKey}
      previousOf={previousOf}
      onUnit={rememberUnit}
      saving={isSaving}
      onSave={save}
    >
      <TankSwitcher tankId={tank.id} onChange={switchTank.mutate} />
      <DraftNotice draft={draft} message="Your unsaved test is back." />
    </TestForm>
  );
}
