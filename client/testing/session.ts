import { useSession } from '@/lib/session/session';
import { createStore } from '@/lib/store/createStore';
import { createMemoryStorage } from '@/lib/store/testing/memoryStorage';
import { IDLE, useSyncStatus } from '@/lib/sync/status';

export const TEST_USER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'keeper@example.com',
  unitSystem: 'metric',
  summaryFrequency: 'off',
  premium: false,
  premiumPurchasedAt: null,
  premiumSource: null,
  emailConfirmed: true,
  wipeAt: null,
};

export const createTestStore = () => createStore(createMemoryStorage());

/** Signs in with the real store, held in memory. Nothing syncs. */
export function signInForTest(user = {}) {
  const store = createTestStore();
  useSyncStatus.setState(IDLE, true);
  useSession.setState(
    { status: 'signedIn', user: { ...TEST_USER, ...user }, store },
    true,
  );
  return store;
}
