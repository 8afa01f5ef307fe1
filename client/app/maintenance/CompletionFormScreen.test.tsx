import { systemClock } from '@reef/core/time/zoned';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { completeTask } from '@/lib/maintenance/completions';
import { addOverdueTask } from '@/lib/maintenance/testing/overdueTask';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { CompletionFormScreen } from './CompletionFormScreen';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

test("a completion's delete and its task's date are one write, and so is the undo", async () => {
  const store = signInForTest();
  const { id } = await addOverdueTask(store);
  const { completion, nextDue } = await completeTask(store, id, systemClock());
  const commits = [];
  store.subscribe((kinds) => commits.push([...kinds].sort()));
  const both = ['task', 'taskCompletion'];

  renderScreen(store, CompletionFormScreen, { completionId: completion.id });
  fireEvent.press(await screen.findByLabelText('Delete completion'));
  fireEvent.press(await screen.findByText('Delete'));
  const undo = await screen.findByText('Undo');
  expect(commits).toEqual([both]);
  expect((await store.get('task', id)).nextDue).toBe('2020-02-02');

  fireEvent.press(undo);
  await waitFor(() => expect(commits).toEqual([both, both]));
  expect((await store.get('task', id)).nextDue).toBe(nextDue);
});
