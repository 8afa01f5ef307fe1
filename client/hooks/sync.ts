import { RECORD_KINDS } from '@reef/core/records/kinds';
import { confirm, type Question } from '@/lib/feedback/confirm';
import { toast } from '@/lib/feedback/toast';
import { useAction, useStoreQuery } from './store';

export const useFailures = (limit: number) =>
  useStoreQuery(RECORD_KINDS, ['failures', limit], (store) =>
    store.failures(limit),
  );

/** Without ids, it retries every failed record. */
export const useRetry = () =>
  useAction((ids: string[] | undefined, store) => store.retry(ids));

type Discard = Pick<Question, 'title' | 'message'> & { ids?: string[] };

export const useDiscard = () =>
  useAction(async ({ ids, ...question }: Discard, store) => {
    if (
      await confirm({ ...question, confirmLabel: 'Discard', destructive: true })
    ) {
      await store.discard(ids);
      toast.success('Discarded');
    }
  });

export const useDropped = () =>
  useStoreQuery(RECORD_KINDS, ['dropped'], (store) => store.dropped());

export const useDismissDropped = () =>
  useAction((_: void, store) => store.dismissDropped());
