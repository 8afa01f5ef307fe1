import { fireEvent, screen } from '@testing-library/react-native';
import { newId } from '@/lib/store/newId';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { RecordForm } from './RecordForm';
import { TextField } from './TextField';

test('a form left open does not revive a record that was deleted meanwhile', async () => {
  const store = signInForTest();
  const record = { kind: 'parameterDef', id: newId() };
  const data = {
    key: 'custom:flow',
    label: 'Flow',
    defaultMin: 0,
    defaultMax: 1,
  };
  await store.write([{ ...record, data }]);
  renderScreen(store, () => (
    <RecordForm {...record} noun="parameter" defaults={{}}>
      {({ control }) => (
        <TextField control={control} name="label" label="Name" />
      )}
    </RecordForm>
  ));
  fireEvent.changeText(await screen.findByDisplayValue('Flow'), 'Current');
  await store.write([{ ...record, deleted: true }]);

  fireEvent.press(screen.getByRole('button', { name: 'Save parameter' }));
  await screen.findByText(/has been deleted/);
  expect(await store.list('parameterDef')).toEqual([]);
  expect(screen.getByDisplayValue('Current')).toBeOnTheScreen();
});

test('derived fields come from the record that the form opens', async () => {
  const store = signInForTest();
  const record = { kind: 'product', id: newId() };
  await store.write([{ ...record, data: { name: 'Kalk', type: 'kalk' } }]);
  renderScreen(store, () => (
    <RecordForm
      {...record}
      noun="product"
      defaults={{ name: 'Unsaved' }}
      derive={({ name }) => ({ name: `${name}wasser` })}
    >
      {({ control }) => (
        <TextField control={control} name="name" label="Name" />
      )}
    </RecordForm>
  ));
  expect(await screen.findByDisplayValue('Kalkwasser')).toBeOnTheScreen();
});
