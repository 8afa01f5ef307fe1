import { userSchema } from '@reef/core/account/contract';
import { offerSchema, type Proof } from '@reef/core/premium/contract';
import type { Answer } from '../premium/receiptQueue';
import { errorCode, errorStatus } from './errors';
import { http } from './http';

/** Shorter than usual, because the keeper is watching a spinner. */
const timeout = 15_000;

export const fetchOffer = async () =>
  offerSchema.parse((await http.get('/premium/offer', { timeout })).data);

/** Throws unless the server has judged the receipt. */
export async function verifyReceipt(proof: Proof): Promise<Answer> {
  try {
    const reply = await http.post('/premium/verify', proof, { timeout });
    return reply.status === 202
      ? { verdict: 'pending' }
      : { verdict: 'granted', user: userSchema.parse(reply.data) };
  } catch (error) {
    if (errorStatus(error) === 409) return { verdict: 'otherAccount' };
    if (errorStatus(error) !== 422) throw error;
    const refunded = errorCode(error) === 'purchase_refunded';
    return { verdict: refunded ? 'refunded' : 'invalid' };
  }
}
