import DateTimePicker from '@react-native-community/datetimepicker';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Overlays } from '../overlays/Overlays';
import { MomentInput } from './MomentInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
}));

test.each([
  ['date', '2026-03-09', '9 Mar 2026', '2026-03-31'],
  ['time', '18:05', '18:05', '23:30'],
])(
  "the system's %s picker gives the local figure",
  async (mode, value, shown, expected) => {
    const onChange = jest.fn();
    render(
      <MomentInput
        label="When"
        mode={mode}
        value={value}
        onChange={onChange}
      />,
      { wrapper: Overlays },
    );
    fireEvent.press(screen.getByRole('button', { name: `When: ${shown}` }));
    act(() =>
      screen
        .UNSAFE_getByType(DateTimePicker)
        .props.onValueChange({}, new Date(2026, 2, 31, 23, 30)),
    );
    if (Platform.OS === 'ios')
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onChange.mock.calls).toEqual([[expected]]);
    await waitFor(() =>
      expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull(),
    );
  },
);
