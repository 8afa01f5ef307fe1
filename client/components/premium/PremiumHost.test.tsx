import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Linking, Platform, TextInput } from 'react-native';
import { usePremiumGate } from '@/hooks/premium';
import { http } from '@/lib/api/http';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest, TEST_USER } from '@/testing/session';
import { Button } from '../Button';
import { PremiumHost } from './PremiumHost';

const transaction = { id: '7', jws: 'a.b.c', finished: false };
const mockAppStore = {
  getProduct: async (id) => ({ id, price: '24,99 €' }),
  purchase: jest.fn(async () => ({ status: 'purchased', transaction })),
  listTransactions: async () => [],
  finish: jest.fn(),
  addListener: () => ({ remove() {} }),
};
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name) =>
    name === 'ReefAppStore' ? mockAppStore : null,
}));
jest.mock('@/lib/sync/wakeUps', () => ({ onWakeUp: () => () => {} }));

const exported = jest.fn();

function Form() {
  const gate = usePremiumGate();
  const [text, setText] = useState('');
  return (
    <>
      <TextInput aria-label="Notes" value={text} onChangeText={setText} />
      <Button
        label="Export"
        onPress={() => gate('aiExport', () => exported(text))}
      />
      <PremiumHost />
    </>
  );
}

async function askToExport(user = {}) {
  renderScreen(signInForTest(user), Form);
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'typed');
  await act(async () => fireEvent.press(screen.getByText('Export')));
}

async function buy() {
  const button = await screen.findByText('Unlock Premium for 24,99 €');
  await act(async () => fireEvent.press(button));
}

const post = jest.spyOn(http, 'post');
const refusal = (status, code) => ({
  isAxiosError: true,
  response: { status, data: { error: { code } } },
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(http, 'get').mockResolvedValue({
    data: {
      user: TEST_USER,
      productId: 'premium',
      stores: ['apple', 'google'],
      storeUrl: 'https://store.example/reef',
    },
  });
});

test('with Premium the action runs at once, with no network', async () => {
  await askToExport({ premium: true });
  expect(exported).toHaveBeenCalledTimes(1);
  expect(http.get).not.toHaveBeenCalled();
});

test('closing the sheet drops the action', async () => {
  await askToExport();
  fireEvent.press(screen.getByLabelText('Close'));
  expect(screen.queryByText('Always free')).toBeNull();
  expect(exported).not.toHaveBeenCalled();
});

if (Platform.OS === 'android')
  test('Android says where Premium is sold, and links to it', async () => {
    await askToExport();
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    expect(await screen.findByText('Sold on iPhone and iPad')).toBeTruthy();
    expect(screen.queryByText(/Try again|Restore purchase/)).toBeNull();
    fireEvent.press(screen.getByText('See it on the App Store'));
    expect(openUrl).toHaveBeenCalledWith('https://store.example/reef');
  });
else
  describe('on the App Store', () => {
    test('the action runs once after the purchase, with the form intact', async () => {
      post.mockResolvedValue({
        status: 200,
        data: { ...TEST_USER, premium: true },
      });
      await askToExport();
      await buy();
      await screen.findByText('Premium is yours. Thank you!');
      expect(post.mock.calls[0][1]).toEqual({
        store: 'apple',
        receipt: 'a.b.c',
      });
      expect(mockAppStore.purchase).toHaveBeenCalledWith(
        'premium',
        TEST_USER.id,
      );
      expect(mockAppStore.finish).toHaveBeenCalledWith('7');
      expect(exported.mock.calls).toEqual([['typed']]);
      expect(screen.getByDisplayValue('typed')).toBeTruthy();
    });

    test.each([
      [409, 'owned_by_another_account', 'Owned by another account'],
      [422, 'purchase_refunded', 'Purchase refunded'],
      [422, 'receipt_invalid', 'Receipt not accepted'],
      [503, 'internal', 'Your purchase is safe'],
    ])('a %i %s reads "%s"', async (status, code, words) => {
      post.mockRejectedValue(refusal(status, code));
      await askToExport();
      await buy();
      expect(await screen.findByText(words)).toBeTruthy();
      expect(exported).not.toHaveBeenCalled();
    });
  });
