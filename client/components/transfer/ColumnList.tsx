import {
  LEAVE_OUT,
  NEW_PARAMETER,
  type ColumnChoice,
  type ColumnSummary,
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
  columns: ColumnSummary[];
  onChoose: (columnId: string, choice: ColumnChoice) => void;
}

function describeUnusual(rows: number[]) {
  const more = rows.length > 3 ? ` and ${rows.length - 3} more` : '';
  return `Unusual in ${rows.length > 1 ? 'rows' : 'row'} ${rows.slice(0, 3).join(', ')}${more}`;
}

function ColumnBadges({ taken, unusualRows }: ColumnSummary) {
  if (!taken) return <Pill label="Left out" />;
  const { label, unit, isUnitInferred, isNew } = taken;
  return (
    <>
      <Pill
        tone="primary"
        label={unit.id && unit.id !== label ? `${label} in ${unit.id}` : label}
      />
      {isUnitInferred && (
        <Pill tone="warn" label="Unit taken from the figures" />
      )}
      {unusualRows.length > 0 && (
        <Pill tone="warn" label={describeUnusual(unusualRows)} />
      )}
      {isNew && (
        <Pill tone="violet" label="New parameter: set its target later" />
      )}
    </>
  );
}

function ColumnFields({
  column: { taken, examples, whyLeftOut },
  onChoose,
}: {
  column: ColumnSummary;
  onChoose: (choice: ColumnChoice) => void;
}) {
  const options = [
    { value: LEAVE_OUT, label: 'Leave out' },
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
  const paramKey = taken?.isNew
    ? NEW_PARAMETER
    : (taken?.paramKey ?? LEAVE_OUT);
  return (
    <>
      <AppText colour="muted">For example: {examples.join(' · ')}</AppText>
      <Field
        label="Parameter"
        hint={whyLeftOut && `Left out because ${whyLeftOut}.`}
      >
        <Select
          label="Parameter"
          options={options}
          value={paramKey}
          onChange={(key) => onChoose({ paramKey: key })}
        />
      </Field>
      {taken && taken.units.length > 1 && (
        <Field label="Unit in the file">
          <ChipGroup
            label="Unit in the file"
            options={taken.units.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={taken.unit.id}
            onChange={(unitId) =>
              onChoose({ paramKey: taken.paramKey, unitId })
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
              column.readings > 0 && counted(column.readings, 'reading'),
              column.examples.join(' · '),
            ]
              .filter(Boolean)
              .join(': ')}
            badges={<ColumnBadges {...column} />}
            onPress={() => setOpenId(column.id)}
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
