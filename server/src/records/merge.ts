import { LIMITS } from '@reef/core/limits';
import type { ApiError, PushResult } from '@reef/core/sync/protocol';
import type { AccountTransaction } from '../app/context';
import {
  findHeaders,
  readChanges,
  storeVersions,
  type Header,
} from './recordTable';
import { sweepTanks } from './sweeps';
import {
  markerAfter,
  parentOf,
  restamp,
  toVersion,
  type Version,
} from './version';

type Held = Omit<Header, 'page'>;

const ACCOUNT_FULL: ApiError = {
  code: 'account_full',
  message: `An account holds at most ${LIMITS.accountRecords / 1e6} million records`,
};

const wrongKind = (held: Held): ApiError => ({
  code: 'wrong_type',
  message: `This id belongs to a record of type ${held.kind}`,
});

const isDeletedTank = (held?: Held) => held?.kind === 'tank' && held.deleted;

/** The version to store, or undefined when the one held stays. */
function winner(offered: Version, held?: Held, tank?: Held) {
  if (isDeletedTank(held)) return undefined;
  const { change, stamp } = offered;
  if (held && stamp <= held.stamp) {
    const deletesTank = change.type === 'tank' && change.deleted;
    return deletesTank ? restamp(change, held.stamp + 1) : undefined;
  }
  return isDeletedTank(tank) && !change.deleted
    ? toVersion(markerAfter(change))
    : offered;
}

/** What is stored for these records, their parents and their tanks. */
async function findRelated(transaction: AccountTransaction, offers: Version[]) {
  const { account } = transaction;
  const keys = new Set<string>();
  for (const { key, tankId, change } of offers) {
    keys.add(key).add(tankId || (parentOf(change) ?? key));
  }
  const headers = await findHeaders(transaction, account, [...keys]);
  const tanksOfParents = new Set(
    [...headers.values()]
      .map(({ tankId }) => tankId)
      .filter((tankId) => tankId && !keys.has(tankId)),
  );
  for (const [key, header] of await findHeaders(transaction, account, [
    ...tanksOfParents,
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
): Promise<PushResult[]> {
  const { db, account } = transaction;
  const headers = await findRelated(transaction, offers);
  let { recordCount } = await db
    .selectFrom('accounts')
    .select('recordCount')
    .where('number', '=', account.number)
    .executeTakeFirstOrThrow();

  const latest = new Map<string, Held>(headers);
  const accepted = new Map<string, Version>();
  const outranked: [PushResult, string][] = [];
  const results = offers.map((offered): PushResult => {
    const { key, change } = offered;
    const { id, type: kind } = change;
    const held = latest.get(key);
    if (held && held.kind !== kind) {
      return { id, status: 'rejected', error: wrongKind(held) };
    }
    // A completion that names only its task still goes when the tank does.
    const tankId =
      offered.tankId ||
      (latest.get(change.deleted ? key : (parentOf(change) ?? ''))?.tankId ??
        '');
    const version = winner(offered, held, latest.get(tankId));
    if (!version) {
      const result: PushResult = { id, status: 'stale' };
      outranked.push([result, key]);
      return result;
    }
    const deleted = !!version.change.deleted;
    const growth = Number(!deleted) - Number(held?.deleted === false);
    if (growth > 0 && recordCount >= LIMITS.accountRecords) {
      return { id, status: 'rejected', error: ACCOUNT_FULL };
    }
    recordCount += growth;
    latest.set(key, { kind, stamp: version.stamp, deleted, tankId });
    accepted.set(key, { ...version, tankId });
    if (version === offered) return { id, status: 'applied' };
    const status = change.deleted ? 'applied' : 'stale';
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
