import type { Catalogue, Parameter } from '@reef/core/parameters/catalogue';
import { exactValue } from '@reef/core/parameters/exactValue';
import { rangeOf, type Target } from '@reef/core/parameters/targets';
import { draftedRows, isFilled } from '@reef/core/parameters/valueRows';
import { correctedNow, HOUR } from '@reef/core/time/zoned';
import { useState } from 'react';
import { NOW, type TestDraft, TestForm } from '@/components/entry/TestForm';
import { DraftNotice } from '@/components/form/DraftNotice';
import { Loaded, Spinner } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { NoTanks } from '@/components/tanks/NoTanks';
import { TankSwitcher } from '@/components/tanks/TankSwitcher';
import { useCatalogue, useTargets } from '@/hooks/parameters';
import { useGo, useParams } from '@/hooks/navigation';
import { useNewTest, useSeriesHeads } from '@/hooks/readings';
import { type Draft, useDraft } from '@/hooks/drafts';
import { useAction } from '@/hooks/store';
import { useCurrentTank } from '@/hooks/tanks';
import { hapticTick } from '@/lib/feedback/haptics';
import { toast } from '@/lib/feedback/toast';
import { completionsByTest } from '@/lib/maintenance/completions';
import type { TestEdit } from '@/lib/readings/testEdits';
import { usePlanTest } from '@/hooks/tests';
import type { Saved, SeriesHead, Write } from '@/lib/store/recordStore';

const TITLE = 'Log test';

/** A draft left for longer than this is dated when it was typed. */
const SAME_SITTING = 3 * HOUR;

const draftKey = (tankId: string) => `draft:test:${tankId}`;

const hasContent = (
  catalogue: Catalogue,
  { rows = [], note }: TestDraft = {},
) => draftedRows([], rows, catalogue).some(isFilled) || !!note;

function savedMessage(
  writes: Write[],
  catalogue: Catalogue,
  targetOf: (parameter: Parameter) => Target,
) {
  const outside = writes.flatMap((write) => {
    if (write.kind !== 'reading' || !('data' in write)) return [];
    const { data } = write;
    const parameter = catalogue.get(data.paramKey);
    const range = rangeOf(exactValue(data), targetOf(parameter));
    return range === 'in' ? [] : `${parameter.label} is ${range}`;
  });
  if (outside.length > 1) return `Test saved. ${outside.length} out of range`;
  return `Test saved. ${outside[0] ?? 'All in range'}`;
}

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
  const go = useGo();
  const catalogue = useCatalogue();
  const targetOf = useTargets(tank.id);
  const { setTankId } = useCurrentTank();
  const { rows, previousOf, rememberUnit } = useNewTest(tank, heads, paramKey);
  const [openedAt] = useState(correctedNow);

  const { restored } = draft;
  const typedAt = restored?.typedAt ?? openedAt;
  const takenAt =
    openedAt - typedAt > SAME_SITTING ? new Date(typedAt).toISOString() : NOW;

  const planTest = usePlanTest();
  const save = useAction(async (edit: TestEdit, store) => {
    const plan = await planTest(edit, store);
    if (!plan) return;
    const done = await completionsByTest(store, plan.writes);
    await store.write([...plan.writes, ...done], draft.key);
    draft.forget();
    setTankId(tank.id);
    hapticTick();
    go.back();
    toast.success(savedMessage(plan.writes, catalogue, targetOf), {
      label: 'Verdict',
      onPress: () => go.to('TankDashboard', { tankId: tank.id }),
    });
    return plan;
  });

  // Values typed under the wrong tank follow, unless that would replace others.
  const switchTank = useAction(async (tankId: string, store) => {
    const waiting = await store.getLocal<TestDraft>(draftKey(tankId));
    const follows =
      tankId !== tank.id && !restored && !hasContent(catalogue, waiting);
    if (follows) draft.forget();
    onSwitch({ tankId, carried: follows ? draft.typed : undefined });
  });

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
      saving={save.isPending || !!save.data}
      onSave={save.mutate}
    >
      <TankSwitcher tankId={tank.id} onChange={switchTank.mutate} />
      <DraftNotice draft={draft} message="Your unsaved test is back." />
    </TestForm>
  );
}
