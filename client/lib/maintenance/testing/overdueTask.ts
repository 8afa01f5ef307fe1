import { newId } from '../../store/newId';

/** Saves a tank with a weekly task that was due in 2020. */
export async function addOverdueTask(
  store,
  { name = 'Display', ...fields } = {},
) {
  const [tankId, id] = [newId(), newId()];
  const tank = { name, volumeLiters: 300, createdAt: '2020-01-01T00:00:00Z' };
  const task = {
    tankId,
    title: 'Change water',
    category: 'Water change',
    scheduleType: 'weekly',
    anchorDate: '2020-01-01',
    nextDue: '2020-02-02',
    remind: true,
    ...fields,
  };
  await store.write([
    { kind: 'tank', id: tankId, data: tank },
    { kind: 'task', id, data: task },
  ]);
  return { tankId, id };
}
