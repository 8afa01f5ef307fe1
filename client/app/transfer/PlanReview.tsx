import type { Answers, ImportPlan } from '@reef/core/import/plan';
import { whyNothingToImport } from '@reef/core/import/whyNothing';
import { counted } from '@reef/core/verdict/wording';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { ColumnList } from '@/components/transfer/ColumnList';
import { Corrections } from '@/components/transfer/Corrections';
import {
  DestinationFields,
  destinationsOf,
} from '@/components/transfer/DestinationFields';
import { ImportQuestions } from '@/components/transfer/ImportQuestions';
import { ImportSummary } from '@/components/transfer/ImportSummary';
import { LeftOutList } from '@/components/transfer/LeftOutList';
import { useNewReadings, useSaveImport } from '@/hooks/importing';
import { useTanks } from '@/hooks/tanks';
import { describeError } from '@/lib/api/errors';
import { toast } from '@/lib/feedback/toast';
import { PreviewScreen, type PreviewProps } from './PreviewScreen';

interface ReviewProps extends PreviewProps {
  plan: ImportPlan;
  answers: Answers;
  onAnswer: (answers: Answers) => void;
  /** How far the plan for newer answers has got. */
  rereading?: number;
}

export function PlanReview({
  plan,
  answers,
  onAnswer,
  rereading,
  ...props
}: ReviewProps) {
  const { file, tankId, onClose } = props;
  const tanks = useTanks().data ?? [];
  const [chosen, setChosen] = useState(new Map<string, string>());
  const { destinations, unanswered } = destinationsOf(
    plan,
    chosen,
    tanks,
    tankId,
  );
  const news = useNewReadings(
    plan,
    [file.id, answers, rereading === undefined],
    destinations,
  );
  const save = useSaveImport();

  const [replaces, setReplaces] = useState<boolean>();
  const corrections = news.data?.corrections ?? [];

  const isAsking = plan.questions.length > 0 || unanswered > 0;
  const isUndecided = corrections.length > 0 && replaces === undefined;
  const isBusy = rereading !== undefined || news.isFetching;
  const count = news.data?.fresh.length ?? 0;
  function buttonLabel() {
    if (isAsking || isUndecided) return 'Answer above to import';
    if (isBusy) return 'Checking…';
    if (save.isPending) return 'Importing…';
    return count > 0
      ? `Import ${counted(count, 'reading')}`
      : 'Nothing new to import';
  }
  const submit = () =>
    save.mutate(
      { fileName: file.name, plan, destinations, replaces },
      {
        onSuccess({ readings }) {
          toast.success(`Imported ${counted(readings, 'reading')}`);
          onClose();
        },
      },
    );

  return (
    <PreviewScreen
      {...props}
      footer={
        <>
          {save.isPending && (
            <ProgressBar label="Saving" fraction={save.progress} />
          )}
          <Button
            label={buttonLabel()}
            disabled={isAsking || isUndecided || count === 0}
            busy={isBusy || save.isPending}
            onPress={submit}
          />
        </>
      }
    >
      {news.error && <Notice tone="bad" message={describeError(news.error)} />}
      {!isAsking && plan.readings.length === 0 && (
        <Notice tone="warn" message={whyNothingToImport(plan)} />
      )}
      <ImportQuestions plan={plan} answers={answers} onAnswer={onAnswer} />
      <DestinationFields
        plan={plan}
        chosen={chosen}
        destinations={destinations}
        onChoose={(name, id) => setChosen(new Map(chosen).set(name, id))}
      />
      {!isAsking && (
        <Corrections
          corrections={corrections}
          replaces={replaces}
          onChoose={setReplaces}
        />
      )}
      {!isAsking && news.data && plan.readings.length > 0 && (
        <ImportSummary {...news.data} leftOut={plan.skipped.length} />
      )}
      <ColumnList
        columns={plan.columns}
        onChoose={(id, choice) =>
          onAnswer({
            ...answers,
            columns: { ...answers.columns, [id]: choice },
          })
        }
      />
      {!isAsking && (
        <LeftOutList plan={plan} duplicates={news.data?.duplicates ?? []} />
      )}
    </PreviewScreen>
  );
}
