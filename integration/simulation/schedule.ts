import { DAY, HOUR, MINUTE } from '@reef/core/time/zoned';
import fc from 'fast-check';

export const DEVICES = 3;

const device = fc.nat(DEVICES - 1);
const pick = fc.nat(11);

const step = (weight: number, action: string, fields = {}) => ({
  weight,
  arbitrary: fc.record(
    { action: fc.constant(action), ...fields },
    { noNullPrototype: true },
  ),
});

const fate = fc.constantFrom(
  'answered',
  'answered',
  'answered',
  'requestLost',
  'replyLost',
  'replyDelayed',
);

export const schedules = fc.array(
  fc.oneof(
    step(4, 'addReading', { device, pick }),
    step(2, 'addTask', { device, pick }),
    step(4, 'completeTask', { device, pick }),
    step(2, 'addExpense', { device, pick }),
    step(3, 'addReceipt', { device, pick }),
    step(6, 'moveExpense', { device, pick, to: pick }),
    step(18, 'edit', { device, pick, field: pick }),
    step(4, 'editNewerField', { pick }),
    step(5, 'changeSetting', { device, pick }),
    step(4, 'setTarget', { device, pick }),
    step(5, 'remove', { device, pick }),
    step(3, 'undo', { device }),
    step(2, 'addTank', { device }),
    step(2, 'removeTank', { device, pick }),
    step(24, 'network', { device, fate, pick }),
    step(12, 'sync', { device }),
    step(4, 'repeatOldRequest', { pick }),
    step(10, 'wait', { ms: fc.constantFrom(1, 1_000, 4 * MINUTE, HOUR) }),
    step(2, 'setClock', {
      device,
      error: fc.constantFrom(0, -DAY, -2 * MINUTE, 2 * MINUTE, DAY),
    }),
    step(2, 'restart', { device }),
    step(3, 'dieAtNextCommit', {
      device,
      when: fc.constantFrom('beforeCommit', 'afterCommit'),
    }),
    step(1, 'backUp'),
    step(2, 'restore', { isSnapshot: fc.boolean() }),
  ),
  { maxLength: 100, size: 'max' },
);
