import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import {
  type FieldValues,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import { changedFields, useLeaveGuard } from '@/hooks/drafts';
import { useGo } from '@/hooks/navigation';
import { describeError } from '@/lib/api/errors';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen } from '../Screen';

interface ServerFormProps<T extends FieldValues> {
  title: string;
  eyebrow?: string;
  form: UseFormReturn<T>;
  submitLabel: string;
  onSubmit: (values: T) => Promise<unknown>;
  /** In a form of several steps. Only the last goes back once it is saved. */
  step?: { number: number; of: number };
  children: ReactNode;
}

/** A form that only the server can save. A password gets no draft, so leaving asks. */
export function ServerForm<T extends FieldValues>({
  form,
  submitLabel,
  onSubmit,
  step,
  children,
  ...header
}: ServerFormProps<T>) {
  const submit = useMutation({ mutationFn: onSubmit, gcTime: 0 });
  const go = useGo();
  const changes = changedFields(
    form.formState.defaultValues ?? {},
    useWatch({ control: form.control }),
  );
  const hasEarlierStep = !!step && step.number > 1;
  const waiveGuard = useLeaveGuard(
    hasEarlierStep || Object.keys(changes).length > 0,
  );
  const onSuccess = () => {
    if (step && step.number < step.of) return;
    waiveGuard();
    go.back();
  };
  return (
    <Screen
      narrow
      eyebrow={step && `Step ${step.number} of ${step.of}`}
      {...header}
      footer={
        <>
          {submit.error && (
            <Notice tone="bad" message={describeError(submit.error)} />
          )}
          <Button
            label={submitLabel}
            busy={submit.isPending}
            onPress={form.handleSubmit((values) =>
              submit.mutate(values, { onSuccess }),
            )}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
