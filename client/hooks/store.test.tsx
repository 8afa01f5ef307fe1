import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from '@/components/Button';
import { isShielded } from '@/lib/feedback/tapShield';
import { newId } from '@/lib/store/newId';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { useQueryClient } from '@tanstack/react-query';
import { useAction, useStoreQuery } from './store';

const addTank = (name, store) =>
  store.write([
    {
      kind: 'tank',
      id: newId(),
      data: { name, volumeLiters: 100, createdAt: new Date().toISOString() },
    },
  ]);

async function slowNames(store) {
  const tanks = await store.list('tank');
  await new Promise((resolve) => setTimeout(resolve, 20));
  return tanks.map(({ name }) => name).sort();
}

test('an action ends after its queries, and runs once for a repeated call', async () => {
  const store = signInForTest();
  const seen = [];
  const ended = jest.fn();
  function Tanks() {
    const client = useQueryClient();
    const names = useStoreQuery(['tank'], ['names'], slowNames).data;
    const add = useAction(addTank, () =>
      seen.push(client.getQueryData(['store', 'names'])),
    );
    const press = () => {
      add.mutate('Display');
      add.mutate('Display');
      add.mutate('Frag', { onSuccess: ended });
    };
    return names && <Button label={`Add to ${names.length}`} onPress={press} />;
  }
  await renderScreen(store, Tanks);
  await fireEvent.press(await screen.findByText('Add to 0'));
  await screen.findByText('Add to 2');
  await waitFor(() => expect(ended).toHaveBeenCalled());
  expect(seen[0]).toContain('Display');
  expect(seen).toHaveLength(2);
  expect(seen[1]).toEqual(['Display', 'Frag']);
});

test('a phone ignores a second touch on the same spot, for half a second', async () => {
  const touch = (pageX, pageY) => ({ nativeEvent: { pageX, pageY } });
  await renderScreen(signInForTest(), () => (
    <Button label="Done" onPress={() => {}} />
  ));
  const done = await screen.findByText('Done');
  const now = jest.spyOn(performance, 'now').mockReturnValue(1_000);
  await fireEvent.press(done, touch(300, 200));
  now.mockReturnValue(1_300);
  expect(isShielded(touch(306, 195))).toBe(true);
  expect(isShielded(touch(300, 244))).toBe(false);
  now.mockReturnValue(1_501);
  expect(isShielded(touch(300, 200))).toBe(false);
  now.mockRestore();
});
