import type { User } from '@reef/core/account/contract';
import { create } from 'zustand';
import type { RecordStore } from '../store/recordStore';

interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn';
  user?: User;
  store?: RecordStore;
  /** Why the keeper is back at Sign in, or why the store can't open. */
  notice?: string;
}

export const useSession = create<SessionState>(() => ({ status: 'starting' }));
