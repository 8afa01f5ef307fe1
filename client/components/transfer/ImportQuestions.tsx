import {
  ALL_SHEETS,
  LEAVE_OUT,
  type Answers,
  type ColumnChoice,
  type ImportPlan,
  type Question,
} from '@reef/core/import/plan';
import { localDate, systemClock } from '@reef/core/time/zoned';
import { useState } from 'react';
import { ChipGroup, type Option } from '../Choices';
import { Select } from '../form/ChoiceFields';
import { Field } from '../form/Field';
import { FormGroup } from '../form/FormGroup';
import { MomentInput } from '../form/MomentInput';

const ORDER_LABELS = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};

const DECIMAL_MARKS = [
  { value: '.', label: 'Point: 8.2' },
  { value: ',', label: 'Comma: 8,2' },
] as const;

const NAMES_TANKS: Option<ColumnChoice>[] = [
  { value: { role: 'tank' }, label: 'Yes, it names tanks' },
  { value: { paramKey: LEAVE_OUT }, label: 'No, all one tank' },
];

const EVERY_LOG = {
  value: ALL_SHEETS,
  label: 'Every log in the workbook',
};

interface QuestionProps {
  plan: ImportPlan;
  answers: Answers;
  onAnswer: (answers: Answers) => void;
}

function SampleDate({ plan, answers, onAnswer }: QuestionProps) {
  const [first] = plan.readings;
  const [typed, setTyped] = useState(
    first && localDate(first.takenAt, systemClock().timeZone),
  );
  return (
    <MomentInput
      mode="date"
      label="Sample date"
      value={typed}
      onChange={(date) => {
        setTyped(date);
        // A browser reports each keystroke of a year: 0002, 0020, 0202, 2026.
        onAnswer({
          ...answers,
          sampleDate: date && date > '1900' ? date : undefined,
        });
      }}
    />
  );
}

function Answer({
  question,
  ...props
}: QuestionProps & { question: Question }) {
  const { answers, onAnswer } = props;
  const choose = (columnId: string, choice: ColumnChoice) =>
    onAnswer({
      ...answers,
      columns: { ...answers.columns, [columnId]: choice },
    });
  switch (question.kind) {
    // These are answered in the fields for the sheet and the columns.
    case 'sheet':
    case 'dateColumn':
      return null;
    case 'year':
      return (
        <Select
          label="Year"
          options={question.options.map((value) => ({
            value,
            label: String(value),
          }))}
          value={answers.year}
          onChange={(year) => onAnswer({ ...answers, year })}
        />
      );
    case 'tankColumn':
      return (
        <ChipGroup
          label="Names tanks"
          options={NAMES_TANKS}
          value={undefined}
          onChange={(choice) => choose(question.columnId, choice)}
        />
      );
    case 'sampleDate':
      return <SampleDate {...props} />;
    case 'dateOrder':
      return (
        <ChipGroup
          label="Date order"
          options={question.options.map((value) => ({
            value,
            label: ORDER_LABELS[value],
          }))}
          value={answers.dateOrder}
          onChange={(dateOrder) => onAnswer({ ...answers, dateOrder })}
        />
      );
    case 'decimalMark':
      return (
        <ChipGroup
          label="Decimal mark"
          options={DECIMAL_MARKS}
          value={answers.decimalMark}
          onChange={(decimalMark) => onAnswer({ ...answers, decimalMark })}
        />
      );
    case 'unit': {
      const { columnId, paramKey, options } = question;
      return (
        <ChipGroup
          label="Unit"
          options={options.map(({ id, name }) => ({ value: id, label: name }))}
          value={answers.columns?.[columnId]?.unitId}
          onChange={(unitId) => choose(columnId, { paramKey, unitId })}
        />
      );
    }
  }
}

const keyOf = (question: Question) =>
  question.kind === 'unit' ? `unit ${question.columnId}` : question.kind;

/** What the file can't settle. An answered question keeps its place. */
export function ImportQuestions(props: QuestionProps) {
  const { plan, onAnswer } = props;
  const all = [...plan.questions, ...plan.answered].sort((a, b) =>
    keyOf(a).localeCompare(keyOf(b)),
  );
  const asksForSheet = all.some(({ kind }) => kind === 'sheet');
  const hasSheets = plan.sheets.length > 1;
  if (all.length === 0 && !hasSheets) return null;
  return (
    <FormGroup title="About this file">
      {hasSheets && (
        <Field
          label={asksForSheet ? "Which sheet holds this tank's log?" : 'Sheet'}
        >
          <Select
            label="Sheet"
            options={[
              ...plan.sheets.map((name) => ({ value: name, label: name })),
              EVERY_LOG,
            ]}
            value={asksForSheet ? undefined : plan.sheet}
            // The other answers were about the last sheet.
            onChange={(sheet) => onAnswer({ sheet })}
          />
        </Field>
      )}
      {!asksForSheet &&
        all.map((question) => (
          <Field
            key={`${plan.sheet} ${keyOf(question)}`}
            label={question.message}
          >
            <Answer {...props} question={question} />
          </Field>
        ))}
    </FormGroup>
  );
}
