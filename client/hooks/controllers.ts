import type { RefreshResult } from '@reef/core/controllers/contract';
import { describeRefresh } from '@reef/core/controllers/wording';
import type { Identified } from '@reef/core/records/kinds';
import { useQuery } from '@tanstack/react-query';
import { confirm } from '@/lib/feedback/confirm';
import { toast } from '@/lib/feedback/toast';
import {
  refreshLink,
  removeLink,
  sensorsOfLink,
} from '@/lib/controllers/service';
import { useAction } from './store';

export type Link = Identified<'controllerLink'>;

export const announceRefresh = (result: RefreshResult) =>
  result.problem
    ? toast.error(result.problem)
    : toast.success(describeRefresh(result));

export const useRefreshLink = (id: string) =>
  useAction(() => refreshLink(id).then(announceRefresh));

/** Never retried: a controller may lock out a client that keeps failing. */
export const useLinkSensors = (link: Link) =>
  useQuery({
    queryKey: ['controllers', link.id, link.address, link.status],
    queryFn: () => sensorsOfLink(link.id),
    enabled: link.status !== 'expired',
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });

export const useRemoveLink = (link: Link) =>
  useAction(async () => {
    const agreed = await confirm({
      title: `Remove ${link.name}?`,
      message: 'The server forgets its sign-in. Its readings stay.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!agreed) return;
    await removeLink(link.id);
    toast.success('Controller removed');
  });
