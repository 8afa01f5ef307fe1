import { parentsOf } from '@reef/core/records/references';
import type { ApiError, PushResult } from '@reef/core/sync/protocol';
import { markerAfter, restamp } from '@reef/core/sync/versions';
import type { AccountTransaction } from '../app/context';
import { readUsage } from './history';
import { createQuota } from './quota';
import {
  findHeaders,
  readChanges,
  storeVersions,
  type Header,
} from './recordTable';
import { sweepTanks } from './sweeps';
import { toVersion, type Version } from './version';

export type Held = Omit<Header, 'page'>;

const wrongKind = (held: Held): ApiError => ({
  code: 'wrong_type',
  message: `This id belongs to a record of type ${held.kind}`,
});

const isDeletedTank = (held?: Held) => held?.kind === 'tank' && held.deleted;

const parentKeyOf = ({ change }: Version) =>
  parentsOf(change)[0]?.toLowerCase() ?? '';

/** The version to store, or undefined when the one held stays. */
function winner(offered: Version, tankId: string, latest: Map<string, Held>) {
  const { change, key, stamp } = offered;
  const held = latest.get(key);
  if (isDeletedTank(held)) return undefined;
  if (held && stamp <= held.stamp) {
    const deletesTank = change.type === 'tank' && change.deleted;
    return deletesTank ? toVersion(restamp(change, held.stamp + 1)) : undefined;
  }
  if (change.deleted || !isDeletedTank(latest.get(tankId))) return offered;
  // A move into a deleted tank must not take the record from where it is.
  const livesElsewhere =
    held?.deleted === false && !isDeletedTank(latest.get(held.tankId));
  return livesElsewhere ? undefined : toVersion(markerAfter(change));
}

/** What is stored for these records, their parents and their tanks. */
async function findRelated(transaction: AccountTransaction, offers: Version[]) {
  const { account } = transaction;
  const keys = new Set<string>();
  for (const offer of offers) {
    keys.add(offer.key).add(offer.tankId || parentKeyOf(offer) || offer.key);
  }
  const headers = await findHeaders(transaction, account, [...keys]);
  const otherTanks = new Set(
    [...headers.values()]
      .map(({ tankId }) => tankId)
      .filter((tankId) => tankId && !keys.has(tankId)),
  );
  for (const [key, header] of await findHeaders(transaction, account, [
    ...otherTanks,
  ])) {
    headers.set(key, header);
  }
  return headers;
}

/**
 * Applies up to one push of versions, in order: the later stamp wins, a tie
 * keeps what is held, and a tank's deletion is final.
 */
export async function mergeVersions(
  transaction: AccountTransaction,
  offers: Version[],
  correctStamp: (offer: Version, held?: Held) => Version = (offer) => offer,
): Promise<PushResult[]> {
  const { account } = transaction;
  const headers = await findRelated(transaction, offers);
  const admit = createQuota(await readUsage(transaction));
  const latest = new Map<string, Held>(headers);
  const accepted = new Map<string, Version>();
  const outranked: [PushResult, string][] = [];

  /** A completion that names only its task still goes when the tank does. */
  function tankOf(offer: Version) {
    if (offer.change.deleted) return latest.get(offer.key)?.tankId ?? '';
    const parentKey = !offer.tankId && parentKeyOf(offer);
    if (!parentKey) return offer.tankId;
    const moved = offers.findLast(
      ({ key, change }) => key === parentKey && change.data,
    );
    return (moved ?? latest.get(parentKey))?.tankId ?? '';
  }

  const results = offers.map((offered): PushResult => {
    const { key, change } = offered;
    const { id, type: kind } = change;
    const held = latest.get(key);
    if (held && held.kind !== kind) {
      return { id, status: 'rejected', error: wrongKind(held) };
    }
    const tankId = tankOf(offered);
    const version = winner(correctStamp(offered, held), tankId, latest);
    if (!version) {
      const result: PushResult = { id, status: 'stale' };
      outranked.push([result, key]);
      return result;
    }
    const error = admit(version, !held);
    if (error) return { id, status: 'rejected', error };
    const deleted = !!version.change.deleted;
    latest.set(key, { kind, stamp: version.stamp, deleted, tankId });
    accepted.set(
      key,
      tankId === version.tankId ? version : { ...version, tankId },
    );
    if (version === offered) return { id, status: 'applied' };
    const status = deleted && !change.deleted ? 'stale' : 'applied';
    return { id, status, current: version.change };
  });

  await storeVersions(transaction, [...accepted.values()], headers);
  await sweepTanks(
    transaction,
    [...accepted.keys()].filter((key) => isDeletedTank(latest.get(key))),
  );

  const lost = outranked.map(([, key]) => key);
  const stored = await findHeaders(transaction, account, lost);
  const winners = await readChanges(transaction, account, lost, stored);
  for (const [result, key] of outranked) result.current = winners.get(key);
  return results;
}
