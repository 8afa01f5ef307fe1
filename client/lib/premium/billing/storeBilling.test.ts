import { Platform } from 'react-native';
import { createStoreBilling } from './storeBilling';

const transaction = { id: '7', jws: 'a.b.c', finished: false };
const purchase = {
  id: '7',
  finished: false,
  proof: { store: 'apple', receipt: 'a.b.c' },
};
const remove = jest.fn();
const mockAppStore = {
  getProduct: jest.fn(async () => null),
  purchase: jest.fn(async () => ({ status: 'purchased', transaction })),
  sync: jest.fn(async () => true),
  listTransactions: jest.fn(async () => [transaction]),
  finish: jest.fn(),
  addListener: jest.fn(() => ({ remove })),
};
jest.mock('expo', () => ({ requireOptionalNativeModule: () => mockAppStore }));

if (Platform.OS === 'android')
  test('Android has no store', () => {
    expect(createStoreBilling()).toBeUndefined();
  });
else
  describe('the App Store', () => {
    beforeEach(() => jest.clearAllMocks());

    test('buys for an account and leaves the transaction open', async () => {
      const billing = createStoreBilling();
      expect(await billing.purchase('premium', 'keeper')).toEqual({
        status: 'purchased',
        purchase,
      });
      expect(mockAppStore.purchase).toHaveBeenCalledWith('premium', 'keeper');
      expect(mockAppStore.finish).not.toHaveBeenCalled();
      await billing.finish('7');
      expect(mockAppStore.finish).toHaveBeenCalledWith('7');
    });

    test('has no product for an unknown id', async () => {
      expect(await createStoreBilling().getProduct('typo')).toBeUndefined();
    });

    test('prompts for a sign-in on restore only', async () => {
      const billing = createStoreBilling();
      expect(await billing.listPurchases()).toEqual([purchase]);
      expect(mockAppStore.sync).not.toHaveBeenCalled();
      expect(await billing.restore()).toEqual([purchase]);
      mockAppStore.sync.mockResolvedValueOnce(false);
      expect(await billing.restore()).toBe('cancelled');
    });

    test('reports transactions made elsewhere', () => {
      const listener = jest.fn();
      const stop = createStoreBilling().onPurchase(listener);
      const [event, emit] = mockAppStore.addListener.mock.calls[0];
      emit(transaction);
      stop();
      expect(event).toBe('onTransaction');
      expect(listener).toHaveBeenCalledWith(purchase);
      expect(remove).toHaveBeenCalled();
    });
  });
