import { useEffect, useRef } from 'react';
import { useIsPremium } from '@/hooks/premium';
import { useStore } from '@/hooks/store';
import { useServerInfo } from '@/lib/api/serverInfo';
import { toast } from '@/lib/feedback/toast';
import { usePurchases, watchPurchases } from '@/lib/premium/purchases';
import { closeUpgrade, useUpgrade } from '@/lib/premium/upgrade';
import { UpgradeSheet } from './UpgradeSheet';

/** Listens to the store for the whole session, and shows the upgrade sheet. */
export function PremiumHost() {
  const store = useStore();
  const demo = useServerInfo((info) => info.demo ?? false);
  const flow = usePurchases((purchases) => purchases.flow);
  const request = useUpgrade((upgrade) => upgrade.request);
  const premium = useIsPremium();
  const hadPremium = useRef(premium);
  const resume = premium ? request?.resume : undefined;

  useEffect(() => watchPurchases(store, demo), [store, demo]);
  useEffect(() => closeUpgrade, []);

  // An open sheet says so itself, unless it is about to close.
  useEffect(() => {
    if (premium && !hadPremium.current && (!request || resume))
      toast.success('Premium is yours. Thank you!');
    hadPremium.current = premium;
  }, [premium, request, resume]);

  // The sheet has gone by now, so the action is free to open one of its own.
  useEffect(() => {
    if (!resume) return;
    closeUpgrade();
    resume();
  }, [resume]);

  return (
    flow && request && !resume && <UpgradeSheet flow={flow} request={request} />
  );
}
