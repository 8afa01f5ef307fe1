import type { User } from '@reef/core/account/contract';
import { DEFAULT_SETTINGS, type Settings } from '@reef/core/records/settings';
import type { Account, Context } from '../app/context';
import { latestRecords } from '../records/scan';

export async function readSettings(
  context: Context,
  account: Account,
): Promise<Settings> {
  const [saved] = await latestRecords(context, account, 'settings', {
    most: 1,
  });
  return saved ?? DEFAULT_SETTINGS;
}

export async function describeUser(
  context: Context,
  account: Account,
): Promise<User> {
  const { unitSystem, summaryFrequency } = await readSettings(context, account);
  const user: User = {
    id: account.id,
    email: account.email,
    unitSystem,
    summaryFrequency,
    premium: false,
    premiumPurchasedAt: null,
    premiumSource: null,
    emailConfirmed: false,
    wipeAt: null,
  };
  for (const subject of context.subjects) {
    Object.assign(user, await subject.describeUser?.(context, account));
  }
  return user;
}
