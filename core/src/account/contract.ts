import * as z from 'zod';
import { instant, recordId } from '../records/fields';

export const emailSchema = z
  .string('Enter your e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .pipe(z.email('Enter an e-mail address such as you@example.com'));

const passwordSchema = z
  .string('Enter your password')
  .max(1024, 'Use at most 1,024 characters');

export const newPasswordSchema = passwordSchema.min(
  8,
  'Use at least 8 characters',
);

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password'),
  /** Browsers only: asks for the cookie that outlives a reload. */
  remember: z.boolean().optional(),
});

export const signUpSchema = signInSchema.extend({
  password: newPasswordSchema,
});

export const userSchema = z.object({
  id: recordId,
  email: z.string(),
  unitSystem: z.enum(['metric', 'imperial']),
  summaryFrequency: z.enum(['off', 'weekly', 'monthly']),
  premium: z.boolean(),
  premiumPurchasedAt: instant.nullable(),
  premiumSource: z
    .enum(['apple', 'apple-sandbox', 'google', 'operator', 'local'])
    .nullable(),
  emailConfirmed: z.boolean(),
  /** When the account will be wiped, unless the keeper chooses to keep it. */
  wipeAt: instant.nullable(),
});

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Base64 of the 32 bytes that seal this account's store in a browser. */
  storeKey: z.string(),
  user: userSchema,
});

/** The answer to `GET /health`. */
export const serverInfoSchema = z.object({
  demo: z.boolean(),
  sendsMail: z.boolean(),
  /** The sample account's address, under `demo` only. */
  sampleEmail: z.string().optional(),
});

export type Credentials = z.output<typeof signInSchema>;
export type User = z.output<typeof userSchema>;
export type Session = z.output<typeof sessionSchema>;
export type ServerInfo = z.output<typeof serverInfoSchema>;
