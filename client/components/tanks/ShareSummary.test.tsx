import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { newId } from '@/lib/store/newId';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { ShareSummary } from './ShareSummary';

test("a phone sends the summary through the system's share sheet", async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  const store = signInForTest();
  const id = newId();
  const data = {
    name: 'Display',
    volumeLiters: 300,
    createdAt: new Date().toISOString(),
  };
  await store.write([{ kind: 'tank', id, data }]);
  renderScreen(store, () => <ShareSummary tank={{ id, ...data }} />);

  fireEvent.press(await screen.findByLabelText('Share summary'));
  await screen.findByText('Display: 300 L');
  fireEvent.press(screen.getByText('Send to another app'));
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({ message: 'Display: 300 L' }),
  );
});
