import type { User } from '@reef/core/account/contract';
import { create } from 'zustand';
import type { RecordStore } from '../store/recordStore';
import type { KeptCopy } from './keyring';

interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn';
  user?: User;
  store?: RecordStore;
  /** Why the keeper is back at Sign in, or why the store can't open. */
  notice?: string;
  /** Offered on Sign in. */
  copies?: KeptCopy[];
  /** The open store is such a copy, so nothing reaches a server. */
  isCopy?: boolean;
}

export const useSession = create<SessionState>(() => ({ status: 'starting' }));
