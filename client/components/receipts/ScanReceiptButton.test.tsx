import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { useUpgrade } from '@/lib/premium/upgrade';
import { device } from '@/testing/fakeImagePicker';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { ScanReceiptButton } from './ScanReceiptButton';

jest.mock('expo-image-picker', () => require('@/testing/fakeImagePicker'));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ assets: null })),
}));

async function pressScan(user) {
  renderScreen(signInForTest(user), ScanReceiptButton);
  fireEvent.press(await screen.findByText('Scan receipt'));
}

it('check 9: a denied camera is explained, and a file is offered', async () => {
  device.allowsCamera = false;
  await pressScan({ premium: true });
  expect(await screen.findByText(/Camera access is turned off/)).toBeTruthy();
  fireEvent.press(screen.getByText('Choose a file'));
  await waitFor(() => expect(getDocumentAsync).toHaveBeenCalled());
});

it('offers Premium to a free account', async () => {
  await pressScan({ premium: false });
  expect(useUpgrade.getState().request.feature).toBe('receiptScan');
});
