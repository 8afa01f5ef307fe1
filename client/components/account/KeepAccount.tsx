import { dateText } from '@reef/core/time/dateText';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useKeepAccount } from '@/hooks/account';
import { useSession } from '@/lib/session/session';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';

export function KeepAccount({ wipeAt }: { wipeAt: string }) {
  const keeping = useKeepAccount();
  return (
    <>
      <Notice
        tone="bad"
        title={`This account will be wiped on ${dateText(wipeAt)}`}
        message="Everything in it goes, including what you add until then."
      />
      <Button
        label="Keep my account"
        busy={keeping.isPending}
        onPress={keeping.mutate}
      />
    </>
  );
}

/** Stands in for the whole app until a keeper who awaits a wipe has chosen. */
export function KeepAccountGate({ children }: { children: ReactNode }) {
  const wipeAt = useSession(({ user, isCopy }) => !isCopy && user?.wipeAt);
  const [declined, setDeclined] = useState(false);
  if (!wipeAt || declined) return children;
  return (
    <ScrollView
      role="main"
      contentContainerClassName="grow bg-header items-center justify-center px-4 py-16"
    >
      <Card className="w-full max-w-md">
        <AppText variant="title" level={1}>
          Keep your account?
        </AppText>
        <AppText colour="muted">
          You asked to delete it, and signing in does not call that off.
        </AppText>
        <KeepAccount wipeAt={wipeAt} />
        <Button
          variant="danger"
          label="Let it be wiped"
          onPress={() => setDeclined(true)}
        />
        <AppText variant="caption" className="text-center">
          Until the wipe, you can still read and export your records.
        </AppText>
      </Card>
    </ScrollView>
  );
}
