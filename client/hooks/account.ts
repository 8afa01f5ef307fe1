import type { SummaryFrequency } from '@reef/core/mail/contract';
import { dateText } from '@reef/core/time/dateText';
import { useQuery } from '@tanstack/react-query';
import {
  cancelDeletion,
  fetchSummaryPreview,
  requestConfirmationLink,
  requestDeletion,
} from '@/lib/api/account';
import { toast } from '@/lib/feedback/toast';
import { setUser, signOut } from '@/lib/session/actions';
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

export async function deleteAccount(password: string) {
  await syncNow();
  const { wipeAt } = await requestDeletion(password);
  const { pending, failed } = useSyncStatus.getState();
  await signOut({
    // The keeper may yet change their mind, so what is unsent stays, sealed.
    erase: pending + failed === 0,
    notice: `Your account will be wiped on ${dateText(wipeAt!)}. Sign in before then to keep it.`,
  });
}
