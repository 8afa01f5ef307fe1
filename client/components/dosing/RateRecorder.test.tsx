import { waitFor } from '@testing-library/react-native';
import { newId } from '@/lib/store/newId';
import { tank } from '@/lib/store/testing/writes';
import { useSyncStatus } from '@/lib/sync/status';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { RateRecorder } from './RateRecorder';

test('a plan gets its rate from a sync that ended before the screens had loaded', async () => {
  const store = signInForTest();
  const [display, productId] = [tank(), newId()];
  const plan = { mlPerDay: 30, splits: 1, active: true, reminder: false };
  await store.write([
    display,
    { kind: 'product', id: productId, data: { name: 'Mix', type: 'two_part' } },
    {
      kind: 'dosePlan',
      id: newId(),
      data: { ...plan, tankId: display.id, productId },
    },
  ]);
  useSyncStatus.setState({ lastSyncAt: Date.now() });

  renderScreen(store, RateRecorder);
  await waitFor(async () =>
    expect(await store.list('doseRate')).toMatchObject([{ mlPerDay: 30 }]),
  );
});
