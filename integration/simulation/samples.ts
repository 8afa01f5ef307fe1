import { iso, reading, START, tank } from '@/lib/store/testing/writes';

export const aTank = (name?) => tank(name).data;

export const aReading = (tankId, fields = {}) =>
  reading(tankId, START, fields).data;

export const aTask = (tankId) => ({
  tankId,
  title: 'Water change',
  category: 'Water',
  scheduleType: 'weekly',
  anchorDate: '2026-01-01',
  nextDue: '2026-01-08',
  remind: false,
});

export const aCompletion = (tankId, taskId) => ({
  tankId,
  taskId,
  doneAt: iso(START),
  note: '',
});

export const anExpense = (tankId) => ({
  tankId,
  category: 'food',
  amount: 5,
  currency: 'EUR',
  date: '2026-01-01',
});

export const aPhoto = (tankId, owner) => ({
  tankId,
  ...owner,
  kind: 'photo',
  storagePath: '',
  corrected: false,
});
