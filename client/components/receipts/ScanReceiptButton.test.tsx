import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync } from 'expo-image-picker';
import { useUpgrade } from '@/lib/premium/upgrade';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { ScanReceiptButton } from './ScanReceiptButton';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ assets: null })),
}));

async function pressScan(user) {
  renderScreen(signInForTest(user), () => (
    <ScanReceiptButton onScanned={jest.fn()} />
  ));
  fireEvent.press(await screen.findByText('Scan receipt'));
}

it('check 9: a denied camera is explained, and a file is offered', async () => {
  await pressScan({ premium: true });
  expect(await screen.findByText(/Camera access is turned off/)).toBeTruthy();
  fireEvent.press(screen.getByText('Choose a file'));
  await waitFor(() => expect(getDocumentAsync).toHaveBeenCalled());
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it('offers Premium to a free account', async () => {
  await pressScan({ premium: false });
  expect(useUpgrade.getState().request.feature).toBe('receiptScan');
});
