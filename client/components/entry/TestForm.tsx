import type { Match } from '@reef/core/parameters/search';
import { entryUnit } from '@reef/core/parameters/units';
import {
  draftedRows,
  isFilled,
  rowKey,
  rowUnit,
  type ValueRow,
} from '@reef/core/parameters/valueRows';
import { correctedNow, MINUTE, nowInstant } from '@reef/core/time/zoned';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import type { Draft } from '@/hooks/drafts';
import { useSaveNote } from '@/hooks/journal';
import { useCatalogue } from '@/hooks/parameters';
import { type RowsDraft, useRowChange, useRowFocus } from '@/hooks/readings';
import { useSettings } from '@/hooks/settings';
import type { TestEdit } from '@/lib/readings/testEdits';
import type { Saved } from '@/lib/store/recordStore';
import { ListCard } from '../Card';
import { Input } from '../form/Input';
import { Screen, type ScreenProps } from '../Screen';
import { Section } from '../Section';
import { ClockNotice } from './ClockNotice';
import { ParameterSearch } from './ParameterSearch';
import { SaveFooter } from './SaveFooter';
import { TestTime } from './TestTime';
import { ValueLine, type ValueLineProps } from './ValueLine';

export interface TestDraft extends RowsDraft {
  /** `now` dates the test when it is saved; null is a half-typed time. */
  takenAt?: string | null;
  note?: string;
}

interface TestValues {
  rows: ValueRow[];
  takenAt: string;
  note: string | undefined;
}

export const NOW = 'now';

interface TestFormProps extends Pick<
  ScreenProps,
  'title' | 'eyebrow' | 'actions'
> {
  tankId: string;
  /** What the form shows where nothing has been typed. */
  base: TestValues;
  draft: Draft<TestDraft>;
  isNew?: boolean;
  focusKey?: string;
  previousOf?: (paramKey: string) => Saved<'reading'> | undefined;
  onUnit?: ValueLineProps['onUnit'];
  saving: boolean;
  onSave: (edit: TestEdit) => void;
  /** Goes above the values. */
  children?: ReactNode;
}

function timeProblem(takenAt: string | null) {
  if (!takenAt) return 'Enter the date and the time.';
  return Date.parse(takenAt) > correctedNow() + MINUTE
    ? "A test can't be in the future."
    : undefined;
}

/** The one form that logs a test and mends one. */
export function TestForm({
  tankId,
  base,
  draft,
  isNew,
  focusKey,
  previousOf,
  onUnit,
  saving,
  onSave,
  children,
  ...header
}: TestFormProps) {
  const settings = useSettings();
  const { typed, change } = draft;
  const changeRow = useRowChange(draft);
  const rows = draftedRows(base.rows, typed.rows ?? [], useCatalogue());
  const takenAt = typed.takenAt === undefined ? base.takenAt : typed.takenAt;
  const note = typed.note ?? base.note ?? '';
  const { cursor, saveButton, firstProblem, seek } = useRowFocus(rows);
  const [refusal, setRefusal] = useState<{
    typed: TestDraft;
    problem: string;
  }>();

  const saveNote = useSaveNote(draft);
  const isOnlyNote = !!isNew && !!note.trim() && !rows.some(isFilled);

  function save() {
    const problem =
      firstProblem() ??
      (rows.some(isFilled) || isOnlyNote
        ? timeProblem(takenAt)
        : 'Enter at least one value.');
    if (problem) return setRefusal({ typed, problem });
    const chosenTime = (isNew ? takenAt : typed.takenAt) ?? NOW;
    const time = chosenTime === NOW ? undefined : chosenTime;
    if (isOnlyNote) saveNote.mutate({ tankId, text: note, notedAt: time });
    else onSave({ tankId, rows: typed.rows, takenAt: time, note: typed.note });
  }

  function add(match: Match) {
    const { parameter } = match;
    const unitId = entryUnit(parameter, settings).id;
    const rows = seek(match, { paramKey: parameter.key, text: '', unitId });
    changeRow(...rows);
    if (rows[0] && match.measure)
      onUnit?.(parameter, rowUnit(rows[0], parameter));
  }

  const backdate = {
    label: 'Now',
    name: 'Tested now. Change the time',
    icon: Clock,
    onPress: () => change({ takenAt: nowInstant() }),
  };

  return (
    <Screen
      narrow
      {...header}
      footer={
        <SaveFooter
          ref={saveButton}
          label={isOnlyNote ? 'Save note' : 'Save test'}
          busy={saving || saveNote.isPending}
          problem={refusal?.typed === typed ? refusal.problem : undefined}
          onPress={save}
        />
      }
    >
      {children}
      {isNew && <ClockNotice />}
      {takenAt !== NOW && (
        <TestTime
          value={takenAt}
          error={takenAt ? timeProblem(takenAt) : undefined}
          onChange={(time) => change({ takenAt: time })}
          onNow={isNew ? () => change({ takenAt: NOW }) : undefined}
        />
      )}
      <Section title="Results" action={takenAt === NOW ? backdate : undefined}>
        <ListCard>
          {rows.map((row) => (
            <ValueLine
              key={rowKey(row)}
              tankId={tankId}
              row={row}
              previous={previousOf?.(row.paramKey)}
              autoFocus={row.paramKey === focusKey}
              cursor={cursor}
              onChange={changeRow}
              onUnit={onUnit}
            />
          ))}
        </ListCard>
      </Section>
      <ParameterSearch
        title="Tested something else?"
        shownKeys={rows.map(({ paramKey }) => paramKey)}
        onPick={add}
      />
      <Section title="Note">
        <Input
          multiline
          aria-label="Note"
          placeholder="A new kit, a water change, anything worth remembering"
          maxLength={4000}
          value={note}
          onChangeText={(text) => change({ note: text })}
        />
      </Section>
    </Screen>
  );
}
