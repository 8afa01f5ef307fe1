import '@/testing/wholeAppMocks';
import { act, screen } from '@testing-library/react-native';
import { pullOneOfEverything } from '@/testing/oneOfEverything';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { STACK_SCREENS, TAB_SCREENS } from './screenTable';

jest.useFakeTimers();

beforeEach(() => require('expo-notifications').resetSystem());

/** Text outside a Text, such as a stray 0, crashes a phone but not a browser. */
const strayText = ({ type, children }) =>
  /Text|TSpan/.test(type)
    ? []
    : (children ?? []).flatMap((child) =>
        typeof child === 'string' ? child : strayText(child),
      );

test.each([...TAB_SCREENS, ...STACK_SCREENS])(
  '%s draws with phone components',
  async (_, { component }) => {
    const store = signInForTest({ premium: true });
    renderScreen(store, component, await pullOneOfEverything(store));
    for (let turn = 0; turn < 5; turn++) {
      await act(() => jest.advanceTimersByTimeAsync(100));
    }
    expect(screen.getAllByRole('heading')).not.toEqual([]);
    expect(screen.queryAllByLabelText('Loading')).toEqual([]);
    expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([]);
    expect(screen.queryByText(/isn't here/)).toBeNull();
  },
);
