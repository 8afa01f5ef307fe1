import { userSchema } from '@reef/core/account/contract';
import type { Offer, Proof } from '@reef/core/premium/contract';
import type { Answer } from '../premium/receiptQueue';
import { errorCode, errorStatus } from './errors';
import { http } from './http';

/** Shorter than usual, because the keeper is watching a spinner. */
const timeout = 15_000;

export async function fetchOffer(): Promise<Offer> {
  const { data } = await http.get<Offer>('/premium/offer', { timeout });
  return { ...data, user: userSchema.parse(data.user) };
}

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
