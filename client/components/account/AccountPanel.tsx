import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useSession } from '@/lib/session/session';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import {
  DeletionForm,
  EmailChangeForm,
  PasswordChangeForm,
} from './accountForms';
import { KeepAccount } from './KeepAccount';

export function AccountPanel() {
  const user = useSession((session) => session.user);
  const isCopy = useSession((session) => session.isCopy);
  const [open, setOpen] = useState<'email' | 'password' | 'deletion'>();
  const close = () => setOpen(undefined);
  if (isCopy) return null;
  return (
    <Section title="Account">
      {!!user?.wipeAt && <KeepAccount wipeAt={user.wipeAt} />}
      <ListCard>
        <ListRow
          icon={Mail}
          title="Change e-mail"
          detail={user?.email}
          onPress={() => setOpen('email')}
        />
        <ListRow
          icon={KeyRound}
          title="Change password"
          onPress={() => setOpen('password')}
        />
        {!user?.wipeAt && (
          <ListRow
            icon={Trash}
            tone="bad"
            title="Delete account"
            onPress={() => setOpen('deletion')}
          />
        )}
      </ListCard>
      <Sheet visible={open === 'email'} title="Change e-mail" onClose={close}>
        <EmailChangeForm onDone={close} />
      </Sheet>
      <Sheet
        visible={open === 'password'}
        title="Change password"
        onClose={close}
      >
        <PasswordChangeForm onDone={close} />
      </Sheet>
      <Sheet
        visible={open === 'deletion'}
        title="Delete your account?"
        onClose={close}
      >
        <DeletionForm />
      </Sheet>
    </Section>
  );
}
