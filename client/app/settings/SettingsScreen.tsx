import LogOut from 'lucide-react-native/icons/log-out';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useAction } from '@/hooks/store';
import { confirm } from '@/lib/feedback/confirm';
import { signOut } from '@/lib/session/actions';
import { useSession } from '@/lib/session/session';
import { useSyncStatus } from '@/lib/sync/status';
import { SUBJECTS } from '../subjects';

const PANELS = SUBJECTS.flatMap(({ settingsPanels }) => settingsPanels ?? []);

async function leave() {
  const { pending, failed } = useSyncStatus.getState();
  const unsent = pending + failed;
  const agreed =
    unsent === 0 ||
    (await confirm({
      title: 'Sign out before syncing?',
      message: `${unsent === 1 ? '1 entry has' : `${unsent} entries have`} not reached the server. Unsent entries stay on this device, and sync when you next sign in here.`,
      confirmLabel: 'Sign out',
    }));
  if (agreed) await signOut();
}

export function SettingsScreen() {
  const email = useSession((session) => session.user?.email);
  const signingOut = useAction(leave);
  return (
    <Screen narrow eyebrow={email} title="Settings">
      {PANELS.map((Panel, index) => (
        <Panel key={index} />
      ))}
      <Button
        variant="secondary"
        icon={LogOut}
        label="Sign out"
        busy={signingOut.isPending}
        onPress={signingOut.mutate}
      />
    </Screen>
  );
}
