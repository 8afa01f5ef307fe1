import { DEFAULT_SETTINGS } from '@reef/core/records/settings';
import { MINUTE } from '@reef/core/time/zoned';
import { expect } from 'vitest';

const CLOCK_TOLERANCE = 5 * MINUTE;
const PARENT_FIELDS = { taskCompletion: 'taskId', media: 'expenseId' };
/** A later edit brings these back, since they are deleted alone. */
const STANDALONE = ['tankTarget', 'taskCompletion'];

/** A record's fields, with each unit as one. */
function fieldsOf({ units = {}, id, sync, ...data }) {
  const named = Object.entries(units).map(([key, unit]) => [
    `unit ${key}`,
    unit,
  ]);
  return { ...data, ...Object.fromEntries(named) };
}

/** A stamp from a wrong clock is corrected, to a time the schedule decides. */
const isDoubtful = ({ stamp, at, hasWrongClock }) =>
  hasWrongClock || stamp > at + CLOCK_TOLERANCE;
const earliest = ({ stamp, at }) => Math.min(stamp, at);
const latest = (act) => (isDoubtful(act) ? Infinity : act.stamp);

/** What the keepers did, from which follows what must be left. */
export function createHistory(clock) {
  const acts = [];
  let wasRestored = false;

  const actsOn = (id) => acts.filter((act) => act.id === id);
  const deletesOf = (id) => actsOn(id).filter(({ fields }) => !fields);
  const tanksOf = (id) =>
    actsOn(id).flatMap(({ fields }) => fields?.tankId ?? []);
  const parentOf = ({ kind, fields }) => fields[PARENT_FIELDS[kind]];

  /** Whoever deleted one of its tanks did not see it in another place. */
  const wentWithTank = (id) =>
    tanksOf(id)
      .flatMap(deletesOf)
      .some((act) => {
        const seen = act.shown.find((record) => record.id === id);
        return !seen || seen.data.tankId === act.id;
      });

  /** Its keeper saw it in a tank, maybe after its parent's move, and deleted that. */
  const wasShownInDeletedTank = (id) =>
    acts.some(
      (act) =>
        act.kind === 'tank' &&
        !act.fields &&
        act.shown.some((seen) => seen.id === id && seen.data.tankId === act.id),
    );

  /** Its own device deleted its tank before sending it. */
  const wentUnsent = (id) =>
    tanksOf(id)
      .flatMap(deletesOf)
      .some((act) =>
        act.shown.some(
          (seen) =>
            seen.id === id &&
            seen.sync === 'pending' &&
            seen.data.tankId === act.id,
        ),
      );

  const isUndone = (act) =>
    actsOn(act.id).some(
      (later) =>
        later.fields &&
        later.device === act.device &&
        later.order > act.order &&
        !(wasRestored && isDoubtful(act)),
    );

  /** An undo puts it back where its device last saw it, whatever moved it since. */
  const cameBackToDeletedTank = (id) =>
    actsOn(id)
      .slice(1)
      .some(
        ({ fields, before }) =>
          fields && !before && deletesOf(fields.tankId).length > 0,
      );

  function mayBeGone(id, left) {
    if (deletesOf(id).some((act) => !isUndone(act))) return true;
    const parent = parentOf(actsOn(id)[0]);
    if (!parent) return wentWithTank(id) || cameBackToDeletedTank(id);
    // A device that missed a move can bring a parent back to where it once was.
    if (
      wasRestored &&
      wentWithTank(parent) &&
      (wentWithTank(id) || wasShownInDeletedTank(id))
    )
      return true;
    return !left.has(parent) || deletesOf(parent).length > 0 || wentUnsent(id);
  }

  function mayBeBack(id, kind) {
    const revivals = actsOn(id)
      .slice(1)
      .filter(
        ({ fields, before }) =>
          fields && (!before || STANDALONE.includes(kind)),
      );
    if (kind === 'tankTarget') revivals.push(actsOn(id)[0]);
    return deletesOf(id).every((act) =>
      revivals.some((revival) => latest(revival) >= earliest(act)),
    );
  }

  /** The values that no later change to the field is known to have replaced. */
  function mayBeLeftIn(id, name) {
    const changes = actsOn(id).filter(
      ({ fields, before = {} }) => fields && fields[name] !== before[name],
    );
    const isUnique = (value) =>
      changes.filter(({ fields }) => fields[name] === value).length === 1;
    const replaces = (later, change) =>
      earliest(later) > latest(change) ||
      (later.before?.[name] === change.fields[name] &&
        later.order > change.order &&
        isUnique(change.fields[name]) &&
        !(wasRestored ? changes : [change]).some(isDoubtful));
    return changes
      .filter((change) => !changes.some((later) => replaces(later, change)))
      .map(({ fields }) => fields[name]);
  }

  function checkFields({ kind, id, data }) {
    const fields = fieldsOf(data);
    const names = new Set(
      actsOn(id).flatMap((act) => Object.keys(act.fields ?? {})),
    );
    // These follow other records, as `checkFamily` sees to.
    names.delete('receiptMediaId');
    if (kind === 'media' || tanksOf(id).flatMap(deletesOf).length > 0) {
      names.delete('tankId');
    }
    for (const name of names) {
      const allowed =
        deletesOf(id).length > 0 || wentWithTank(id)
          ? [undefined, ...actsOn(id).map((act) => act.fields?.[name])]
          : mayBeLeftIn(id, name);
      if (allowed.length === 0) allowed.push(actsOn(id)[0].fields[name]);
      expect(allowed, `${name} of ${kind} ${id}`).toContain(fields[name]);
    }
  }

  function checkFamily({ kind, id, data }, left) {
    const parent = parentOf({ kind, fields: data });
    for (const target of [data.tankId, data.receiptMediaId, parent]) {
      if (target)
        expect(left.has(target), `${kind} ${id} has ${target}`).toBe(true);
    }
    if (parent)
      expect(data.tankId, `tank of ${kind} ${id}`).toBe(
        left.get(parent).data.tankId,
      );
  }

  return {
    noteRestore: () => void (wasRestored = true),

    /** `shown` is what the device showed just before the writes. */
    add(device, writes, stamps, shown) {
      writes.forEach(({ kind, id, data }, index) => {
        const seen = shown.find((record) => record.id === id)?.data;
        const before =
          seen ?? (kind === 'settings' ? DEFAULT_SETTINGS : undefined);
        acts.push({
          kind,
          id,
          device,
          shown,
          fields: data && fieldsOf(data),
          before: before && fieldsOf(before),
          stamp: Date.parse(stamps[index]),
          at: clock.now,
          order: acts.length,
          get hasWrongClock() {
            return device.hadWrongClock;
          },
        });
      });
    },

    /**
     * Every field that a keeper changed is kept, unless a later change to it or
     * a delete replaced it, and no child outlives or loses its parent.
     */
    check(records) {
      const left = new Map(records.map((record) => [record.id, record]));
      for (const id of new Set(acts.map((act) => act.id))) {
        const { kind } = actsOn(id)[0];
        if (left.has(id))
          expect(mayBeBack(id, kind), `${kind} ${id} may be back`).toBe(true);
        else
          expect(mayBeGone(id, left), `${kind} ${id} may be gone`).toBe(true);
      }
      for (const record of records) {
        checkFields(record);
        checkFamily(record, left);
      }
    },
  };
}
