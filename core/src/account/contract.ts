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

/** A random name for a device, so that strangers' guesses don't lock it out. */
export const deviceIdSchema = z.string().min(16).max(64).optional();

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password'),
  /** Browsers only: asks for the cookie that outlives a reload. */
  remember: z.boolean().optional(),
  deviceId: deviceIdSchema,
});

export const signUpSchema = signInSchema.extend({
  password: newPasswordSchema,
});

export const passwordChangeSchema = signInSchema
  .pick({ password: true })
  .extend({ newPassword: newPasswordSchema });

export const emailChangeSchema = signInSchema.pick({
  email: true,
  password: true,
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

/** Beside a refused refresh's `error`. It is absent for a session not known. */
export const sessionEndSchema = z.discriminatedUnion('reason', [
  z.object({
    reason: z.enum(['password_changed', 'account_kept', 'account_wiped']),
  }),
  z.object({ reason: z.literal('account_deleted'), wipeAt: instant }),
]);

/** The answer to `GET /health`. */
export const serverInfoSchema = z.object({
  demo: z.boolean(),
  sendsMail: z.boolean(),
  signUpsClosed: z.boolean().optional(),
  /** The sample account's address, under `demo` only. */
  sampleEmail: z.string().optional(),
});

export type Credentials = z.output<typeof signInSchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type EmailChange = z.output<typeof emailChangeSchema>;
export type User = z.output<typeof userSchema>;
export type Session = z.output<typeof sessionSchema>;
export type SessionEnd = z.output<typeof sessionEndSchema>;
export type ServerInfo = z.output<typeof serverInfoSchema>;
