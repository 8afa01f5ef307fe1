import { isFilled, rowKey } from '@reef/core/parameters/valueRows';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ParameterSearch } from '@/components/entry/ParameterSearch';
import { SaveFooter } from '@/components/entry/SaveFooter';
import { ValueLine } from '@/components/entry/ValueLine';
import { DraftNotice } from '@/components/form/DraftNotice';
import { Field } from '@/components/form/Field';
import { FormGroup } from '@/components/form/FormGroup';
import { Input } from '@/components/form/Input';
import { MomentInput } from '@/components/form/MomentInput';
import { MissingReport } from '@/components/labs/MissingReport';
import { PasteSheet } from '@/components/labs/PasteSheet';
import { Loaded, Spinner } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import type { Draft } from '@/hooks/drafts';
import {
  type LabDraft,
  useFillPasted,
  useLabDraft,
  useLabForm,
} from '@/hooks/labForm';
import { type ReportResults, useLabReports } from '@/hooks/labs';
import { useGo, useParams } from '@/hooks/navigation';
import { useWrite } from '@/hooks/records';
import { useRowChange, useRowFocus } from '@/hooks/readings';

export function LabReportFormScreen() {
  const { tankId, reportId } = useParams<'LabReportForm'>();
  const query = useLabReports(tankId, 2, reportId);
  const draft = useLabDraft(tankId, reportId);
  const title = reportId ? 'Edit lab report' : 'Add lab report';
  const [first, second] = query.data?.read ?? [];
  const isMissing = !!reportId && !first;

  if (query.data && draft && !isMissing) {
    return (
      <OpenForm
        title={title}
        tankId={tankId}
        edited={reportId ? first : undefined}
        before={reportId ? second : first}
        draft={draft}
      />
    );
  }
  return (
    <Screen narrow title={title}>
      <Loaded query={query}>
        {() => (isMissing ? <MissingReport /> : <Spinner />)}
      </Loaded>
    </Screen>
  );
}

interface OpenFormProps {
  title: string;
  tankId: string;
  edited?: ReportResults;
  before?: ReportResults;
  draft: Draft<LabDraft>;
}

function OpenForm({ title, tankId, edited, before, draft }: OpenFormProps) {
  const go = useGo();
  const write = useWrite();
  const form = useLabForm(tankId, edited, before, draft);
  const { details, rows } = form;
  const changeRow = useRowChange(draft);
  const { cursor, saveButton, firstProblem, seek } = useRowFocus(rows, true);
  const [refusal, setRefusal] = useState<{ typed: object; problem: string }>();
  const [isPasting, setPasting] = useState(false);
  const fillPasted = useFillPasted(draft, rows);
  const labError = refusal && form.errors?.lab?.[0];
  const dateError = refusal && form.errors?.sampledAt?.[0];

  function save() {
    const problem =
      firstProblem() ??
      (form.errors?.lab && "Enter the lab's name at the top.") ??
      (form.errors && 'Check the sample date at the top.') ??
      (rows.some(isFilled) ? undefined : 'Enter at least one result.');
    if (problem) return setRefusal({ typed: draft.typed, problem });
    const onSuccess = () => {
      draft.forget();
      if (edited) go.back();
      else go.replace('LabReport', { tankId, reportId: form.id });
    };
    write.mutate(
      { writes: form.writes(), done: 'Report saved', draftKey: draft.key },
      { onSuccess },
    );
  }

  return (
    <Screen
      narrow
      title={title}
      footer={
        <SaveFooter
          ref={saveButton}
          label="Save report"
          busy={write.isPending || write.isSuccess}
          problem={refusal?.typed === draft.typed ? refusal.problem : undefined}
          onPress={save}
        />
      }
    >
      <DraftNotice draft={draft} />
      <Button
        variant="secondary"
        icon={ClipboardPaste}
        label="Paste results"
        onPress={() => setPasting(true)}
      />
      {isPasting && (
        <PasteSheet
          filledKeys={rows.filter(isFilled).map(({ paramKey }) => paramKey)}
          onFill={(pasted) =>
            fillPasted.mutate(pasted, { onSuccess: () => setPasting(false) })
          }
          onClose={() => setPasting(false)}
        />
      )}
      <FormGroup title="Report">
        <Field label="Lab" error={labError}>
          <Input
            aria-label="Lab"
            placeholder="Triton, ATI, Fauna Marin…"
            maxLength={60}
            invalid={!!labError}
            value={details.lab}
            onChangeText={(lab) => draft.change({ lab })}
          />
        </Field>
        <Field
          label="Sample date"
          hint="The day you took the water"
          error={dateError}
        >
          <MomentInput
            mode="date"
            label="Sample date"
            invalid={!!dateError}
            value={details.sampledAt}
            onChange={(sampledAt = '') => draft.change({ sampledAt })}
          />
        </Field>
        <Field label="Notes">
          <Input
            multiline
            aria-label="Notes"
            maxLength={4000}
            className="min-h-12"
            value={details.notes}
            onChangeText={(notes) => draft.change({ notes })}
          />
        </Field>
      </FormGroup>
      <Notice message="Leave out what was not measured. Type 0 or n for “not detected”. ppm and mg/L are the same. Next or Enter moves down the list." />
      {form.sections.map((section) => (
        <Section key={section.title} title={section.title}>
          <ListCard>
            {section.rows.map((row) => (
              <ValueLine
                key={rowKey(row)}
                fromLab
                tankId={tankId}
                row={row}
                previous={form.previousOf(row.paramKey)}
                cursor={cursor}
                onChange={changeRow}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      <ParameterSearch
        title="Anything else on the report?"
        shownKeys={rows.map(({ paramKey }) => paramKey)}
        onPick={(match) =>
          changeRow(...seek(match, form.blankRow(match.parameter)))
        }
      />
    </Screen>
  );
}
