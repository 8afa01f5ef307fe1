import { derivedId, targetId } from '@reef/core/records/ids';
import { RECORD_SCHEMAS } from '@reef/core/records/kinds';
import { DEFAULT_SETTINGS, SETTINGS_ID } from '@reef/core/records/settings';
import { DAY } from '@reef/core/time/zoned';
import { expect } from 'vitest';
import * as z from 'zod';
import { planRemoval } from '@/lib/records/removal';
import { iso, reading, START, tank } from '@/lib/store/testing/writes';
import { aCompletion, anExpense, aPhoto, aTask } from './samples';

/** The fields that keepers edit. Each edit writes a value of its own. */
const EDITED = {
  tank: { name: String, volumeLiters: Number },
  reading: { value: Number, note: String },
  tankTarget: { max: Number },
  task: { title: String, category: String },
  taskCompletion: { note: String },
  expense: { amount: Number, vendor: String },
  media: { storagePath: String },
  settings: {},
};

export async function recordsOn({ store }) {
  const kinds = Object.keys(EDITED);
  const lists = await Promise.all(kinds.map((kind) => store.list(kind)));
  return kinds
    .flatMap((kind, index) =>
      lists[index].map(({ id, sync, ...data }) => ({ kind, id, sync, data })),
    )
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

async function queueOf({ store }) {
  const queue = new Map();
  for await (const changes of store.replica.pending()) {
    for (const change of changes) queue.set(change.id, change);
  }
  return queue;
}

/** Runs `work` as an app whose tanks have a field that no other knows. */
async function asNewerApp(work) {
  const schema = RECORD_SCHEMAS.tank;
  RECORD_SCHEMAS.tank = schema.extend({ lighting: z.string().optional() });
  await work().finally(() => (RECORD_SCHEMAS.tank = schema));
}

/** What a keeper can do on a device. Whatever is saved goes in the history. */
export function keeperActions(history, newerDevice) {
  let count = 0;
  const newId = () => derivedId(++count);
  const mark = () => 9 + ++count / 1_000;

  async function save(device, writes) {
    const [shown, before] = [await recordsOn(device), await queueOf(device)];
    const failure = await device.store.write(writes).catch((error) => error);
    const queue = await queueOf(device);
    const stamps = writes.map(({ id }) => queue.get(id)?.updatedAt);
    const isQueued = stamps[0] !== before.get(writes[0].id)?.updatedAt;
    if (failure) expect(failure.message).toMatch(/was killed|deleted/);
    else expect(isQueued, 'a saved write is in the queue').toBe(true);
    if (isQueued) history.add(device, writes, stamps, shown);
    return isQueued;
  }

  const shownOf = async (device, isWanted) =>
    (await recordsOn(device)).filter(({ kind }) => isWanted(kind));

  /** Acts on one of the records that the device shows. */
  const on = (isWanted, act) => async (step) => {
    const records = await shownOf(step.device, isWanted);
    const record = records[step.pick % records.length];
    if (record) await act(record, step);
  };
  const is = (wanted) => (kind) => kind === wanted;
  const saving = (make) => async (record, step) =>
    save(step.device, await make(record, step));
  const fresh = (kind, data) => ({ kind, id: newId(), data });
  const changed = ({ kind, id, data }, fields) => ({
    kind,
    id,
    data: { ...data, ...fields },
  });

  return {
    addTank: ({ device }) => save(device, [tank(`${mark()}`, newId())]),
    addReading: on(
      is('tank'),
      saving(({ id }) => [reading(id, START - count, {}, newId())]),
    ),
    addTask: on(
      is('tank'),
      saving(({ id }) => [fresh('task', aTask(id))]),
    ),
    completeTask: on(
      is('task'),
      saving((task) => [
        fresh('taskCompletion', aCompletion(task.data.tankId, task.id)),
        changed(task, { nextDue: iso(START + count * DAY).slice(0, 10) }),
      ]),
    ),
    addExpense: on(
      is('tank'),
      saving(({ id }) => [fresh('expense', anExpense(id))]),
    ),
    addReceipt: on(
      is('expense'),
      saving((expense) => {
        const owner = { expenseId: expense.id };
        const receipt = fresh('media', aPhoto(expense.data.tankId, owner));
        return [receipt, changed(expense, { receiptMediaId: receipt.id })];
      }),
    ),
    moveExpense: on(
      is('expense'),
      saving(async (expense, { device, to }) => {
        const tanks = await shownOf(device, is('tank'));
        const tankId = tanks[to % (tanks.length + 1)]?.id;
        const receipts = (await shownOf(device, is('media'))).filter(
          ({ data }) => data.expenseId === expense.id,
        );
        return [expense, ...receipts].map((one) => changed(one, { tankId }));
      }),
    ),
    edit: on(
      (kind) => kind !== 'settings',
      saving((record, { field }) => {
        const fields = Object.entries(EDITED[record.kind]);
        const [name, typed] = fields[field % fields.length];
        return [changed(record, { [name]: typed(mark()) })];
      }),
    ),
    editNewerField: ({ pick }) =>
      asNewerApp(() =>
        on(
          is('tank'),
          saving((record) => [changed(record, { lighting: `${mark()}` })]),
        )({ device: newerDevice, pick }),
      ),
    async changeSetting({ device, pick }) {
      const [saved] = await shownOf(device, is('settings'));
      const data = saved?.data ?? DEFAULT_SETTINGS;
      const choice = [
        { units: { ...data.units, calcium: `${mark()}` } },
        { units: { ...data.units, alkalinity: `${mark()}` } },
        {
          summaryFrequency: data.summaryFrequency === 'off' ? 'weekly' : 'off',
        },
      ][pick % 3];
      await save(device, [
        changed({ kind: 'settings', id: SETTINGS_ID, data }, choice),
      ]);
    },
    setTarget: on(
      is('tank'),
      saving(({ id: tankId }) => [
        {
          kind: 'tankTarget',
          id: targetId(tankId, 'alkalinity'),
          data: { tankId, paramKey: 'alkalinity', min: 7, max: mark() },
        },
      ]),
    ),
    remove: on(
      (kind) => kind !== 'tank' && kind !== 'settings',
      async ({ kind, id }, { device }) => {
        const { writes, undo } = await planRemoval(device.store, kind, id);
        const isFinal = writes.some((write) => write.kind === 'media');
        if ((await save(device, writes)) && !isFinal) device.undo = undo;
      },
    ),
    async undo({ device }) {
      const { undo } = device;
      device.undo = undefined;
      if (undo) await save(device, undo);
    },
    removeTank: on(
      is('tank'),
      saving(({ kind, id }) => [{ kind, id, deleted: true }]),
    ),
  };
}
