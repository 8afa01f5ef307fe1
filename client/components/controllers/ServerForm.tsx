import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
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
  children: ReactNode;
}

/** A form that only the server can save. It keeps no draft of a password. */
export function ServerForm<T extends FieldValues>({
  form,
  submitLabel,
  onSubmit,
  children,
  ...header
}: ServerFormProps<T>) {
  const submit = useMutation({ mutationFn: onSubmit, gcTime: 0 });
  return (
    <Screen
      narrow
      {...header}
      footer={
        <>
          {submit.error && (
            <Notice tone="bad" message={describeError(submit.error)} />
          )}
          <Button
            label={submitLabel}
            busy={submit.isPending}
            onPress={form.handleSubmit((values) => submit.mutate(values))}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
