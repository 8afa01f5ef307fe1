import type { RecordData, RecordKind } from '../records/kinds';

/** One version of a record, or the marker that it was deleted. */
export interface Change<K extends RecordKind = RecordKind> {
  id: string;
  type: K;
  updatedAt: string;
  deleted?: boolean;
  data?: RecordData<K>;
}

export interface ApiError {
  code: string;
  message: string;
}

export interface PushResult {
  id: string;
  status: 'applied' | 'stale' | 'rejected';
  error?: ApiError;
  /** The version that the server holds, when it is not the one pushed. */
  current?: Change;
}

export interface PushReply {
  results: PushResult[];
  /** A device at `before` may move to `after` without pulling its own echo. */
  cursors?: { before: string; after: string };
}

export interface PullReply {
  changes: Change[];
  cursor: string;
  hasMore: boolean;
  /** How many changes follow this page, for a progress bar. */
  remaining?: number;
  serverTime?: string;
}
