import { useState } from 'react';
import { describeError } from '@/lib/api/errors';
import { confirm } from '@/lib/feedback/confirm';
import { toast } from '@/lib/feedback/toast';
import { eraseCopy, openCopy } from '@/lib/session/actions';
import type { KeptCopy } from '@/lib/session/keyring';
import { useSession } from '@/lib/session/session';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';

async function askToErase(copy: KeptCopy) {
  const agreed = await confirm({
    title: 'Erase these entries?',
    message:
      "If the server has lost them, this is the last copy. This can't be undone.",
    confirmLabel: 'Erase',
    destructive: true,
  });
  if (agreed) await eraseCopy(copy);
}

function CopyCard({ copy }: { copy: KeptCopy }) {
  const [busy, setBusy] = useState(false);
  const run = (action: typeof openCopy) => () => {
    setBusy(true);
    void action(copy)
      .catch((error: unknown) => toast.error(describeError(error)))
      .finally(() => setBusy(false));
  };
  return (
    <Card>
      <AppText variant="heading" level={2}>
        Entries on this device
      </AppText>
      <AppText colour="muted">
        The entries of {copy.owner.email} open here without signing in. If the
        server has lost the account, export them
        {copy.isFleeting ? ' before you close or reload this page.' : '.'}
      </AppText>
      <Button
        variant="secondary"
        label="Read and export"
        disabled={busy}
        onPress={run(openCopy)}
      />
      <Button
        variant="plain"
        compact
        className="-my-1"
        label="Erase from this device"
        disabled={busy}
        onPress={run(askToErase)}
      />
    </Card>
  );
}

export function KeptCopies() {
  const copies = useSession((session) => session.copies);
  return copies?.map((copy) => <CopyCard key={copy.owner.id} copy={copy} />);
}
