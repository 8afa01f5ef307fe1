import type { Context } from '../app/context';
import { OperatorError } from '../app/operatorError';
import { findAccount } from './accounts';

/** The account that an operator's command names. */
export async function lookUpAccount(context: Context, email: string) {
  const account = await findAccount(context, { email });
  if (!account) throw new OperatorError(`No account has the address ${email}.`);
  return account;
}
