import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { toast } from '@/lib/feedback/toast';
import { newId } from '@/lib/store/newId';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { LogTestScreen } from './LogTestScreen';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const HOUR = 3_600_000;

let store;
let tankId;

beforeEach(async () => {
  toast.dismiss();
  store = signInForTest();
  tankId = newId();
  const data = {
    name: 'Display',
    volumeLiters: 300,
    createdAt: new Date().toISOString(),
  };
  await store.write([{ kind: 'tank', id: tankId, data }]);
});

async function open(params) {
  renderScreen(store, LogTestScreen, params);
  await screen.findByLabelText('Alkalinity');
}

const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function save() {
  press('Save test');
  await screen.findByText(/^Test saved/);
  return store.readings({ tankId });
}

test('saves what was typed as one pending test', async () => {
  await open();
  type('Alkalinity', '10,2');
  type('Nitrate', '0');
  expect(screen.getByText('High · max 9')).toBeTruthy();

  const readings = await save();
  expect(
    readings.map(({ paramKey, value, sync }) => [paramKey, value, sync]).sort(),
  ).toEqual([
    ['alkalinity', 10.2, 'pending'],
    ['nitrate', 0, 'pending'],
  ]);
  expect(readings[0].takenAt).toBe(readings[1].takenAt);
  expect(await store.getLocal(`draft:test:${tankId}`)).toBeUndefined();
});

test('holds a slip back until its offer is taken', async () => {
  await open();
  type('Salinity', '1.026');
  fireEvent(screen.getByLabelText('Salinity'), 'submitEditing');
  press('Save test');
  expect(screen.getByText('Check Salinity before saving.')).toBeTruthy();

  press('Use 1.026 SG');
  expect(await save()).toMatchObject([
    { entered: { value: 1.026, unit: 'SG' } },
  ]);
});

test('loses nothing when a save fails', async () => {
  await open();
  type('Calcium', '430');
  jest.spyOn(store, 'write').mockRejectedValueOnce(new Error('Disk full'));
  press('Save test');
  await screen.findByTestId('toast');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Save test' })).toBeEnabled(),
  );
  expect(await save()).toMatchObject([{ value: 430 }]);
});

test("yesterday's draft keeps yesterday's time, also when it is added to", async () => {
  const typedAt = Date.now() - 24 * HOUR;
  const rows = [{ paramKey: 'calcium', text: '430', unitId: 'ppm' }];
  await store.setLocal(`draft:test:${tankId}`, { rows, typedAt });
  await open();
  type('Alkalinity', '8.2');
  await waitFor(async () =>
    expect((await store.getLocal(`draft:test:${tankId}`)).rows).toHaveLength(2),
  );
  screen.unmount();
  await open();

  const takenAt = new Date(typedAt).toISOString();
  expect(await save()).toMatchObject([{ takenAt }, { takenAt }]);
});

test('opens on the parameter asked for, with a keypad that can type it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await open({ paramKey: 'orp' });
  expect(screen.getByLabelText('Alkalinity').props).toMatchObject({
    autoFocus: false,
    inputMode: 'decimal',
    returnKeyType: 'next',
  });
  const orp = screen.getByLabelText('ORP');
  expect(orp.props).toMatchObject({
    autoFocus: true,
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  });
  fireEvent(orp, 'submitEditing');
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a date that was set with no values is not kept for the next test', async () => {
  await open();
  press('Tested now. Change the time');
  press('A day earlier');
  screen.unmount();
  const reopenedAt = Date.now();
  await open();
  type('Alkalinity', '8.2');
  const [{ takenAt }] = await save();
  expect(Date.parse(takenAt)).toBeGreaterThanOrEqual(reopenedAt);
});

test('a stored draft that holds only a date is ignored', async () => {
  const takenAt = '2026-01-01T10:00:00.000Z';
  await store.setLocal(`draft:test:${tankId}`, { takenAt });
  await open();
  expect(screen.queryByText('Tested at')).toBeNull();
});
