import type { Storage } from '../store/storage';

export interface Owner {
  id: string;
  email: string;
}

/** The records of a session that the server no longer knows. */
export interface KeptCopy {
  owner: Owner;
  /** Its key is only in memory, so it closes with this page. */
  isFleeting?: boolean;
  open(): Promise<Keyring>;
}

/** What a platform keeps for the signed-in account. */
export interface Keyring {
  storage: Storage;
  /** A browser that was reloaded has only its cookie, until the next refresh. */
  refreshToken(): Promise<string | undefined>;
  keepRefreshToken(token: string): Promise<void>;
  /** Makes the next start ask for a sign-in. The records stay. */
  forget(): Promise<void>;
  /** Lists the records among the kept copies, which open without a server. */
  keepCopy(owner: Owner): Promise<void>;
  dropCopy(): Promise<void>;
  /** A cookie, which only the server can clear, stands for the session too. */
  hasCookie?: boolean;
  /** Where there are tabs, signs the account's others out along with this one. */
  announceSignOut?(): void;
  onSignOut?(listener: () => void): void;
}
