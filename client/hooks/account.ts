import type { EmailChange, PasswordChange } from '@reef/core/account/contract';
import type { SummaryFrequency } from '@reef/core/mail/contract';
import { useQuery } from '@tanstack/react-query';
import {
  cancelDeletion,
  fetchSummaryPreview,
  postEmailChange,
  postPasswordChange,
  requestConfirmationLink,
  requestDeletion,
} from '@/lib/api/account';
import { toast } from '@/lib/feedback/toast';
import { setUser, signOut } from '@/lib/session/actions';
import { wipeNotice } from '@/lib/session/endings';
import { syncNow, useSyncStatus } from '@/lib/sync/status';
import { useAction } from './store';

export const useSummaryPreview = (frequency: SummaryFrequency) =>
  useQuery({
    queryKey: ['summaryPreview', frequency],
    queryFn: () => syncNow().then(() => fetchSummaryPreview(frequency)),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });

export const useSendConfirmation = () =>
  useAction(async () => {
    await requestConfirmationLink();
    toast.success('Link sent. Look in your inbox.');
  });

export const useKeepAccount = () =>
  useAction(async () => {
    await setUser(await cancelDeletion());
    toast.success('Your account is kept.');
  });

export async function changePassword(change: PasswordChange) {
  await postPasswordChange(change);
  toast.success('Password changed. Your other devices are signed out.');
}

export async function changeEmail(change: EmailChange) {
  const user = await postEmailChange(change);
  await setUser(user);
  toast.success(`You now sign in as ${user.email}`);
}

export async function deleteAccount(password: string) {
  await syncNow();
  const { wipeAt } = await requestDeletion(password);
  const { pending, failed } = useSyncStatus.getState();
  await signOut({
    // The keeper may yet change their mind, so what is unsent stays, sealed.
    records: pending + failed === 0 ? 'erased' : 'doomed',
    notice: wipeNotice(wipeAt!),
  });
}
