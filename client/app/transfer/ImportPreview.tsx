import type { Answers } from '@reef/core/import/plan';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ReadingProgress } from '@/components/transfer/ReadingProgress';
import { useImportPlan } from '@/hooks/importing';
import { describeError } from '@/lib/api/errors';
import { PlanReview } from './PlanReview';
import { PreviewScreen, type PreviewProps } from './PreviewScreen';

export function ImportPreview(props: PreviewProps) {
  const [answers, setAnswers] = useState<Answers>({});
  const { query, progress } = useImportPlan(props.file, answers);
  if (query.data) {
    return (
      <PlanReview
        {...props}
        plan={query.data}
        answers={answers}
        onAnswer={setAnswers}
        rereading={query.isPlaceholderData ? progress : undefined}
      />
    );
  }
  const hasAnswers = Object.keys(answers).length > 0;
  return (
    <PreviewScreen {...props}>
      {query.error ? (
        <>
          <Notice
            tone="bad"
            title="Nothing was imported"
            message={describeError(query.error)}
          />
          {hasAnswers && (
            <Button
              label="Change my answers"
              variant="secondary"
              onPress={() => setAnswers({})}
            />
          )}
          <Button label="Choose another file" onPress={props.onClose} />
        </>
      ) : (
        // Opening the file was the first half.
        <ReadingProgress fraction={0.5 + progress / 2} />
      )}
    </PreviewScreen>
  );
}
