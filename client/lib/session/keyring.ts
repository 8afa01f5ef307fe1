import type { Storage } from '../store/storage';

/** What a platform keeps for the signed-in account. */
export interface Keyring {
  storage: Storage;
  /** Absent where a cookie stands for it. */
  refreshToken(): Promise<string | undefined>;
  keepRefreshToken(token: string): Promise<void>;
  /** Makes the next start ask for a sign-in. The records stay. */
  forget(): Promise<void>;
  /** Where there are tabs, signs the account's others out along with this one. */
  announceSignOut?(): void;
  onSignOut?(listener: () => void): void;
}
