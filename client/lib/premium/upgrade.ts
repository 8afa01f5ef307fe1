import type { PremiumFeature } from '@reef/core/premium/features';
import { create } from 'zustand';

export interface UpgradeRequest {
  feature?: PremiumFeature;
  /** What the keeper was trying to do. It runs once Premium is theirs. */
  resume?: () => void;
  restore?: boolean;
}

/** The upgrade sheet is open while there is a request. */
export const useUpgrade = create<{ request?: UpgradeRequest }>(() => ({}));

export const openUpgrade = (request: UpgradeRequest = {}) =>
  useUpgrade.setState({ request });

export const closeUpgrade = () => useUpgrade.setState({ request: undefined });
