import { newId } from '@/lib/store/newId';

/** Pulls a record of every kind into a store. Returns the params that name them. */
export async function pullOneOfEverything(store) {
  const at = new Date().toISOString();
  const date = at.slice(0, 10);
  const changes = [];
  const add = (type, data) => {
    const id = newId();
    changes.push({ id, type, updatedAt: at, data });
    return id;
  };
  const tankId = add('tank', {
    name: 'Display',
    volumeLiters: 300,
    createdAt: at,
  });
  const inTank = (type, data) => add(type, { tankId, ...data });

  const reportId = inTank('icpReport', {
    lab: 'Lab',
    sampledAt: date,
    notes: '',
  });
  inTank('reading', {
    paramKey: 'iron',
    value: 0,
    source: 'icp',
    icpReportId: reportId,
    takenAt: at,
  });
  inTank('reading', {
    paramKey: 'nitrate',
    value: 0,
    source: 'manual',
    takenAt: at,
    note: '',
  });
  const productId = add('product', {
    name: 'Kalk',
    type: 'kalk',
    paramKey: 'alkalinity',
    effectPerMlPer100L: 0.05,
  });
  const bottleId = add('bottle', {
    productId,
    capacityMl: 500,
    remainingMl: 0,
    levelSetAt: at,
  });
  const taskId = inTank('task', {
    title: 'Change water',
    category: 'Water change',
    scheduleType: 'weekly',
    anchorDate: date,
    nextDue: date,
    remind: false,
  });
  const mediaId = inTank('media', {
    kind: 'photo',
    storagePath: 'photo',
    corrected: false,
    createdAt: at,
  });
  const params = {
    tankId,
    reportId,
    productId,
    bottleId,
    taskId,
    mediaId,
    paramKey: 'nitrate',
    time: String(Date.parse(at)),
    planId: inTank('dosePlan', {
      productId,
      mlPerDay: 30,
      splits: 1,
      reminder: false,
      active: true,
    }),
    doseId: inTank('doseLog', { productId, bottleId, ml: 30, dosedAt: at }),
    completionId: inTank('taskCompletion', { taskId, doneAt: at, note: '' }),
    noteId: inTank('journalNote', { notedAt: at, text: 'Started GFO' }),
    livestockId: inTank('livestock', {
      kind: 'fish',
      name: 'Goby',
      status: 'alive',
      price: 0,
      careNotes: '',
    }),
    mapId: inTank('parMap', {
      mediaId,
      points: [{ x: 0.5, y: 0.5, par: 0 }],
      createdAt: at,
    }),
    equipmentId: inTank('equipment', { name: 'Pump', brand: '' }),
    expenseId: inTank('expense', {
      category: 'food',
      amount: 0,
      currency: 'EUR',
      date,
      vendor: '',
    }),
    linkId: inTank('controllerLink', {
      provider: 'reef-pi',
      status: 'expired',
      intervalMinutes: 60,
      skipped: 0,
    }),
  };
  await store.replica.applyPage({ changes, cursor: 'first' });
  return params;
}
