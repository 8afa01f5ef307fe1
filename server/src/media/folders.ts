import { join } from 'node:path';
import type { Account, Context } from '../app/context';

export const VARIANTS = ['original', 'thumbnail'] as const;

export type Variant = (typeof VARIANTS)[number];

export const accountFolder = ({ config }: Context, account: Account) =>
  join(config.mediaDir, account.id);

/** The folder of uploads under way. They are sealed already. */
export const INCOMING = 'incoming';

export const incomingFolder = ({ config }: Context) =>
  join(config.mediaDir, INCOMING);

export const mediaPath = (
  context: Context,
  account: Account,
  id: string,
  variant: Variant,
) => join(accountFolder(context, account), `${id}.${variant}`);
