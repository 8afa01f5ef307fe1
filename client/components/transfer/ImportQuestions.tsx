import type { Answers, ImportPlan, Question } from '@reef/core/import/plan';
import { localDate, systemClock } from '@reef/core/time/zoned';
import { useState } from 'react';
import { ChipGroup } from '../Choices';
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
  switch (question.kind) {
    case 'sheet':
      return null;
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
          onChange={(unitId) =>
            onAnswer({
              ...answers,
              columns: { ...answers.columns, [columnId]: { paramKey, unitId } },
            })
          }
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
            options={plan.sheets.map((name) => ({ value: name, label: name }))}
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
