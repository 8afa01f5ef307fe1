import { DAY } from '@reef/core/time/zoned';
import { fireEvent, screen } from '@testing-library/react-native';
import { newId } from '@/lib/store/newId';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { ParameterScreen } from './ParameterScreen';

// The chart library leaves animation timers running.
jest.useFakeTimers();

test('a finger and a screen reader can both read the chart', async () => {
  const store = signInForTest();
  const tankId = newId();
  const now = Date.now();
  await store.write([
    {
      kind: 'tank',
      id: tankId,
      data: {
        name: 'Display',
        volumeLiters: 300,
        createdAt: new Date().toISOString(),
      },
    },
    ...[8.6, 8.4, 8.2].map((value, day) => ({
      kind: 'reading',
      id: newId(),
      data: {
        tankId,
        paramKey: 'alkalinity',
        value,
        source: 'manual',
        takenAt: new Date(now - (2 - day) * DAY).toISOString(),
      },
    })),
  ]);
  renderScreen(store, ParameterScreen, { tankId, paramKey: 'alkalinity' });
  await screen.findByText('7-day drift');

  fireEvent(await screen.findByTestId('chart-area'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });
  const chart = screen.getByLabelText('Alkalinity chart');
  fireEvent(chart, 'touchStart', {
    nativeEvent: { locationX: 50, locationY: 80 },
  });
  expect(screen.getByTestId('chart-readout')).toHaveTextContent(/^8\.6 dKH/);
  fireEvent(chart, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByTestId('chart-readout')).toHaveTextContent(/^8\.4 dKH/);
});
