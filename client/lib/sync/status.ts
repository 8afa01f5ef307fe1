import { create } from 'zustand';

export interface Progress {
  direction: 'sending' | 'receiving';
  done: number;
  total: number;
}

export interface SyncStatus {
  online: boolean;
  syncing: boolean;
  /** Records and files that wait to be sent. */
  pending: number;
  /** The files among them. */
  uploads: number;
  failed: number;
  /** Present while a long transfer is under way or cut off. */
  progress?: Progress;
  /** When a round last succeeded since the app opened. */
  lastSyncAt?: number;
  /** The same from before it opened. Without either, records may be yet to come. */
  earlierSyncAt?: number;
  /** The round under way has heard nothing for a while. */
  stalled?: boolean;
  /** Why the last round failed, unless it was for being offline. */
  problem?: string;
}

export const IDLE: SyncStatus = {
  online: true,
  syncing: false,
  pending: 0,
  uploads: 0,
  failed: 0,
};

export const useSyncStatus = create<SyncStatus>(() => IDLE);

export const setPendingUploads = (count: number) =>
  useSyncStatus.setState(({ pending, uploads }) => ({
    pending: pending - uploads + count,
    uploads: count,
  }));

let runRound: (() => Promise<void>) | undefined;

export function setRoundRunner(runner: typeof runRound) {
  runRound = runner;
}

/** Resolves after a whole round that began after the call. It never rejects. */
export const syncNow = async () => runRound?.();
