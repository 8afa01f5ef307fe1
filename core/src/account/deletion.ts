import { signInSchema } from './contract';

export const DAYS_BEFORE_WIPE = 7;

/** The body of `DELETE /account`. */
export const deletionSchema = signInSchema.pick({ password: true });
