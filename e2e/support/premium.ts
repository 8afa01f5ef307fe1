import type { Server } from './server';

/** Call it before signing in, or wait for the app's next sync. */
export const grantPremium = (server: Server, { email }: { email: string }) =>
  server.cli('grant', email);
