import { createHash, randomBytes } from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

/** What the database keeps in place of a random token. */
export const hashToken = (token: string) =>
  createHash('sha256').update(token).digest('base64url');
