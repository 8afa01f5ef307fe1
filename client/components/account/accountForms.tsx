import {
  emailChangeSchema,
  passwordChangeSchema,
} from '@reef/core/account/contract';
import { DAYS_BEFORE_WIPE, deletionSchema } from '@reef/core/account/deletion';
import { changeEmail, changePassword, deleteAccount } from '@/hooks/account';
import { useZodForm } from '@/hooks/forms';
import { AppText } from '../AppText';
import { TextField } from '../form/TextField';
import { PasswordForm } from './PasswordForm';

interface FormProps {
  onDone: () => void;
}

export function EmailChangeForm({ onDone }: FormProps) {
  const form = useZodForm(emailChangeSchema, {});
  return (
    <PasswordForm
      form={form}
      button={{ label: 'Save e-mail' }}
      onSubmit={(change) => changeEmail(change).then(onDone)}
    >
      <TextField
        control={form.control}
        name="email"
        label="New e-mail"
        hint="You sign in with it from now on"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => form.setFocus('password')}
      />
    </PasswordForm>
  );
}

export function PasswordChangeForm({ onDone }: FormProps) {
  const form = useZodForm(passwordChangeSchema, {});
  return (
    <PasswordForm
      form={form}
      button={{ label: 'Save password' }}
      onSubmit={(change) => changePassword(change).then(onDone)}
    >
      <TextField
        control={form.control}
        name="newPassword"
        label="New password"
        hint="At least 8 characters. Your other devices will ask for it."
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        onSubmitEditing={() => form.setFocus('password')}
      />
    </PasswordForm>
  );
}

export function DeletionForm() {
  const form = useZodForm(deletionSchema, {});
  return (
    <PasswordForm
      form={form}
      button={{ label: 'Delete my account', variant: 'danger' }}
      onSubmit={({ password }) => deleteAccount(password)}
    >
      <AppText>
        You will be signed out everywhere. After {DAYS_BEFORE_WIPE} days your
        tanks, records, photos and controller links are wiped for good. Until
        then you can sign in and choose “Keep my account”.
      </AppText>
      <AppText colour="muted">
        Export what you want to keep first. A Premium purchase can be restored
        to a new account after the wipe.
      </AppText>
    </PasswordForm>
  );
}
