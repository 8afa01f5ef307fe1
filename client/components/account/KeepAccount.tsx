import { dateText } from '@reef/core/time/dateText';
import { useState } from 'react';
import { useKeepAccount } from '@/hooks/account';
import { useSession } from '@/lib/session/session';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';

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

/** Meets a keeper who signs in to an account that awaits its wipe. */
export function KeepAccountOffer() {
  const wipeAt = useSession((session) => session.user?.wipeAt);
  const [dismissed, setDismissed] = useState(false);
  const dismiss = () => setDismissed(true);
  if (!wipeAt) return null;
  return (
    <Sheet visible={!dismissed} title="Keep your account?" onClose={dismiss}>
      <KeepAccount wipeAt={wipeAt} />
      <Button variant="plain" label="Let it be deleted" onPress={dismiss} />
    </Sheet>
  );
}
