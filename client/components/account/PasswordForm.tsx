import type { ReactNode } from 'react';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { describeError, errorCode } from '@/lib/api/errors';
import { Button, type ButtonProps } from '../Button';
import { TextField } from '../form/TextField';
import { Notice } from '../Notice';

interface PasswordFormProps<T extends { password: string }> {
  form: UseFormReturn<T>;
  button: Pick<ButtonProps, 'label' | 'variant'>;
  onSubmit: (values: T) => Promise<void>;
  children: ReactNode;
}

/** A change to the account, which the present password must confirm. */
export function PasswordForm<T extends { password: string }>({
  form,
  button,
  onSubmit,
  children,
}: PasswordFormProps<T>) {
  const name = 'password' as FieldPath<T>;
  const { errors, isSubmitting } = form.formState;
  const send = form.handleSubmit((values) =>
    onSubmit(values).catch((error: unknown) =>
      form.setError(errorCode(error) === 'wrong_password' ? name : 'root', {
        message: describeError(error),
      }),
    ),
  );
  const submit = () => void (isSubmitting || send());
  return (
    <>
      {children}
      <TextField
        control={form.control}
        name={name}
        label="Your current password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
      {!!errors.root?.message && (
        <Notice tone="bad" message={errors.root.message} />
      )}
      <Button {...button} busy={isSubmitting} onPress={submit} />
    </>
  );
}
