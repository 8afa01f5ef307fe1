import type { Parameter } from '@reef/core/parameters/catalogue';
import { entryUnit } from '@reef/core/parameters/units';
import {
  isFilled,
  overlayRows,
  rowKey,
  type ValueRow,
} from '@reef/core/parameters/valueRows';
import { MINUTE } from '@reef/core/time/zoned';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import type { Draft } from '@/hooks/drafts';
import { type RowsDraft, useRowChange, useRowFocus } from '@/hooks/readings';
import { useSettings } from '@/hooks/settings';
import type { Saved } from '@/lib/store/recordStore';
import { ListCard } from '../Card';
import { Input } from '../form/Input';
import { Screen, type ScreenProps } from '../Screen';
import { Section } from '../Section';
import { ParameterSearch } from './ParameterSearch';
import { SaveFooter } from './SaveFooter';
import { TestTime } from './TestTime';
import { ValueLine, type ValueLineProps } from './ValueLine';

export interface TestDraft extends RowsDraft {
  /** `now` dates the test when it is saved; null is a half-typed time. */
  takenAt?: string | null;
  note?: string;
}

export interface TestValues {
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
  onSave: (values: TestValues) => void;
  /** Goes above the values. */
  children?: ReactNode;
}

function timeProblem(takenAt: string | null) {
  if (!takenAt) return 'Enter the date and the time.';
  return Date.parse(takenAt) > Date.now() + MINUTE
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
  const rows = overlayRows(base.rows, typed.rows ?? []);
  const takenAt = typed.takenAt === undefined ? base.takenAt : typed.takenAt;
  const note = typed.note ?? base.note ?? '';
  const { cursor, saveButton, firstProblem } = useRowFocus(rows);
  const [refusal, setRefusal] = useState<{
    typed: TestDraft;
    problem: string;
  }>();

  function save() {
    const problem =
      firstProblem() ??
      (rows.some(isFilled)
        ? timeProblem(takenAt)
        : 'Enter at least one value.');
    if (problem) return setRefusal({ typed, problem });
    onSave({
      rows,
      takenAt: takenAt && takenAt !== NOW ? takenAt : new Date().toISOString(),
      note: note.trim() || undefined,
    });
  }

  function add(parameter: Parameter) {
    const row = rows.find(({ paramKey }) => paramKey === parameter.key);
    if (!row) {
      changeRow({
        paramKey: parameter.key,
        text: '',
        unitId: entryUnit(parameter, settings).id,
      });
    }
    cursor.focus(row ? rowKey(row) : parameter.key);
  }

  const backdate = {
    label: 'Now',
    name: 'Tested now. Change the time',
    icon: Clock,
    onPress: () => change({ takenAt: new Date().toISOString() }),
  };

  return (
    <Screen
      narrow
      {...header}
      footer={
        <SaveFooter
          ref={saveButton}
          label="Save test"
          busy={saving}
          problem={refusal?.typed === typed ? refusal.problem : undefined}
          onPress={save}
        />
      }
    >
      {children}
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
