import { DAYS_BEFORE_WIPE, deletionSchema } from '@reef/core/account/deletion';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { deleteAccount } from '@/hooks/account';
import { useZodForm } from '@/hooks/forms';
import { describeError } from '@/lib/api/errors';
import { useSession } from '@/lib/session/session';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { TextField } from '../form/TextField';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { KeepAccount } from './KeepAccount';

function DeletionForm() {
  const form = useZodForm(deletionSchema, {});
  const submit = form.handleSubmit(({ password }) =>
    deleteAccount(password).catch((error: unknown) =>
      form.setError('password', { message: describeError(error) }),
    ),
  );
  return (
    <>
      <AppText>
        You will be signed out everywhere. After {DAYS_BEFORE_WIPE} days your
        tanks, records, photos and controller links are wiped for good. Sign in
        before then to keep them.
      </AppText>
      <AppText colour="muted">
        Export what you want to keep first. A Premium purchase can be restored
        to a new account after the wipe.
      </AppText>
      <TextField
        control={form.control}
        name="password"
        label="Your password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        onSubmitEditing={() => void submit()}
      />
      <Button
        variant="danger"
        label="Delete my account"
        busy={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
}

export function DeletionPanel() {
  const user = useSession((session) => session.user);
  const [asking, setAsking] = useState(false);
  return (
    <Section title="Account">
      {user?.wipeAt ? (
        <KeepAccount wipeAt={user.wipeAt} />
      ) : (
        <ListCard>
          <ListRow
            icon={Trash}
            tone="bad"
            title="Delete account"
            detail={user?.email}
            onPress={() => setAsking(true)}
          />
        </ListCard>
      )}
      <Sheet
        visible={asking}
        title="Delete your account?"
        onClose={() => setAsking(false)}
      >
        <DeletionForm />
      </Sheet>
    </Section>
  );
}
