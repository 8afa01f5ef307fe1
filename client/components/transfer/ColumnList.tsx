import type { Column } from '@reef/core/import/layout/log';
import { cellText } from '@reef/core/import/sheet';
import { fileUnits } from '@reef/core/import/values/fileUnits';
import {
  CHOSEN_ROLES,
  LEAVE_OUT,
  NEW_PARAMETER,
  type ColumnChoice,
} from '@reef/core/import/plan';
import { counted } from '@reef/core/verdict/wording';
import { useState } from 'react';
import { useCatalogue } from '@/hooks/parameters';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { ChipGroup } from '../Choices';
import { Select } from '../form/ChoiceFields';
import { Field } from '../form/Field';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { Section } from '../Section';
import { Sheet } from '../Sheet';

interface ColumnListProps {
  columns: Column[];
  onChoose: (columnId: string, choice: ColumnChoice) => void;
}

const ROLE_LABELS: Record<NonNullable<Column['role']>, string> = {
  tank: 'The tank',
  date: 'The date',
  time: 'The time',
  note: 'A note',
  halfOfDay: 'AM or PM',
  parameter: "The parameter's name",
  value: 'The value',
  unit: 'The unit',
  source: 'The source',
  origin: 'The lab or controller',
  notDetected: 'Not detected',
  status: "The meter's status",
  labDetail: 'Not needed from a lab',
};

/** A file with a row per reading can't be read without these. */
const isFixed = ({ role }: Column) => role === 'parameter' || role === 'value';

const examplesOf = ({ cells }: Column) =>
  cells
    .slice(0, 3)
    .map((cell) => cellText(cell).slice(0, 20))
    .join(' · ');

function describeUnusual(rows: number[]) {
  const more = rows.length > 3 ? ` and ${rows.length - 3} more` : '';
  return `Unusual in ${rows.length > 1 ? 'rows' : 'row'} ${rows.slice(0, 3).join(', ')}${more}`;
}

function ColumnBadges({ taken, role }: Column) {
  if (role) return <Pill tone="teal" label={ROLE_LABELS[role]} />;
  if (!taken) return <Pill label="Left out" />;
  const {
    parameter: { label, units },
    unit,
    unitFrom,
    definition,
    unusualRows,
  } = taken;
  return (
    <>
      <Pill
        tone="primary"
        label={unit.id && unit.id !== label ? `${label} in ${unit.id}` : label}
      />
      {unitFrom === 'figures' && units.length > 1 && (
        <Pill tone="warn" label="Unit taken from the figures" />
      )}
      {unusualRows.length > 0 && (
        <Pill tone="warn" label={describeUnusual(unusualRows)} />
      )}
      {definition && (
        <Pill tone="violet" label="New parameter: set its target later" />
      )}
    </>
  );
}

function ColumnFields({
  column,
  onChoose,
}: {
  column: Column;
  onChoose: (choice: ColumnChoice) => void;
}) {
  const { taken, role, place, whyLeftOut } = column;
  const units = taken ? fileUnits(taken.parameter) : [];
  // The rows that share a parameter's name are no column of the sheet.
  const roles = place ? [...new Set([...CHOSEN_ROLES, role ?? 'note'])] : [];
  const options = [
    { value: LEAVE_OUT, label: 'Leave out' },
    ...roles.map((each) => ({ value: `:${each}`, label: ROLE_LABELS[each] })),
    {
      value: NEW_PARAMETER,
      label: 'A new parameter',
      detail: 'Named after the heading',
    },
    ...useCatalogue().all.map(({ key, label, symbol }) => ({
      value: key,
      label,
      detail: symbol,
    })),
  ];
  const paramKey = taken?.definition
    ? NEW_PARAMETER
    : (taken?.parameter.key ?? (role ? `:${role}` : LEAVE_OUT));
  function choose(value: string) {
    const chosen = CHOSEN_ROLES.find((each) => value === `:${each}`);
    if (value !== paramKey)
      onChoose(chosen ? { role: chosen } : { paramKey: value });
  }
  return (
    <>
      <AppText colour="muted">For example: {examplesOf(column)}</AppText>
      <Field
        label="Read as"
        hint={whyLeftOut && `Left out because ${whyLeftOut}.`}
      >
        <Select
          label="Read as"
          options={options}
          value={paramKey}
          onChange={choose}
        />
      </Field>
      {taken && units.length > 1 && (
        <Field label="Unit in the file">
          <ChipGroup
            label="Unit in the file"
            options={units.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={taken.unit.id}
            onChange={(unitId) =>
              onChoose({ paramKey: taken.parameter.key, unitId })
            }
          />
        </Field>
      )}
    </>
  );
}

/** Which column became which parameter in which unit, each one changeable. */
export function ColumnList({ columns, onChoose }: ColumnListProps) {
  const [openId, setOpenId] = useState<string>();
  const open = columns.find(({ id }) => id === openId);
  const close = () => setOpenId(undefined);
  if (columns.length === 0) return null;
  return (
    <Section title="How each column is read">
      <ListCard>
        {columns.map((column) => (
          <ListRow
            key={column.id}
            title={column.heading}
            detail={[
              column.taken?.readings &&
                counted(column.taken.readings, 'reading'),
              examplesOf(column),
            ]
              .filter(Boolean)
              .join(': ')}
            badges={<ColumnBadges {...column} />}
            onPress={isFixed(column) ? undefined : () => setOpenId(column.id)}
          />
        ))}
      </ListCard>
      {open && (
        <Sheet
          visible
          title={open.heading}
          onClose={close}
          footer={<Button label="Done" onPress={close} />}
        >
          <ColumnFields
            column={open}
            onChoose={(choice) => onChoose(open.id, choice)}
          />
        </Sheet>
      )}
    </Section>
  );
}
