import { forgotPasswordSchema } from '@reef/core/mail/contract';
import { useState } from 'react';
import { useZodForm } from '@/hooks/forms';
import { requestPasswordReset } from '@/lib/api/account';
import { describeError } from '@/lib/api/errors';
import { useServerInfo } from '@/lib/api/serverInfo';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';

interface ForgotPasswordSheetProps {
  visible: boolean;
  onClose: () => void;
  email?: string;
}

function ResetRequest({ email }: { email?: string }) {
  const form = useZodForm(forgotPasswordSchema, { email });
  const [sentTo, setSentTo] = useState<string>();
  const { errors, isSubmitting } = form.formState;
  const submit = form.handleSubmit((request) =>
    requestPasswordReset(request.email).then(
      () => setSentTo(request.email),
      (error: unknown) =>
        form.setError('root', { message: describeError(error) }),
    ),
  );

  if (sentTo)
    return (
      <Notice
        tone="good"
        title="Look in your inbox"
        message={`If ${sentTo} has an account, a link is on its way. It works once, within an hour.`}
      />
    );
  return (
    <>
      <AppText colour="muted">
        We&apos;ll e-mail you a link to choose a new one. Your records are kept.
      </AppText>
      <TextField
        control={form.control}
        name="email"
        label="Your account's address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      {!!errors.root?.message && (
        <Notice tone="bad" message={errors.root.message} />
      )}
      <Button label="Send link" busy={isSubmitting} onPress={submit} />
    </>
  );
}

export function ForgotPasswordSheet({
  email,
  ...sheet
}: ForgotPasswordSheetProps) {
  const sendsMail = useServerInfo((info) => info.sendsMail);
  return (
    <Sheet title="Reset your password" {...sheet}>
      {sendsMail === false ? (
        <Notice
          title="This server doesn't send e-mail"
          message="Ask whoever runs it for a reset link. They make one with the reset-link command."
        />
      ) : (
        <ResetRequest email={email} />
      )}
    </Sheet>
  );
}
