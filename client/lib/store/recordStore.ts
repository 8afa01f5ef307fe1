import type {
  Identified,
  RecordData,
  RecordKind,
  SummedKind,
} from '@reef/core/records/kinds';
import type { ApiError, Change } from '@reef/core/sync/protocol';

export type SyncState = 'synced' | 'pending' | 'failed';

export type Saved<K extends RecordKind> = Identified<K> & { sync: SyncState };

export type Write = {
  [K in RecordKind]:
    | {
        kind: K;
        id: string;
        data: RecordData<K>;
        /**
         * The copy that `data` was made from. Only what differs from it is
         * written, and a record that has since been deleted refuses the write.
         */
        base?: RecordData<K>;
      }
    | { kind: K; id: string; deleted: true };
}[RecordKind];

/** Epoch milliseconds; `from` is included and `to` is not. */
export interface TimeSpan {
  from?: number;
  to?: number;
}

/** The span and the order (newest first) apply to the timed kinds. */
export interface ListQuery extends TimeSpan {
  tankId?: string;
  limit?: number;
}

type Source = RecordData<'reading'>['source'];

/** Manual tests, lab results and each controller are separate series. */
export interface SeriesKey {
  paramKey: string;
  source: Source;
  controllerId?: string;
}

export interface SeriesHead extends SeriesKey {
  count: number;
  firstAt: number;
  newest: Saved<'reading'>;
}

export interface ReadingQuery extends ListQuery, Partial<SeriesKey> {
  tankId: string;
}

/** One series over one UTC day, in exact canonical values. */
export interface DaySummary {
  /** When the day begins, in epoch milliseconds. */
  day: number;
  count: number;
  low: number;
  mean: number;
  high: number;
}

/** Some records of one group, added up and dated by the first. */
export interface Sum {
  group: string;
  at: number;
  total: number;
}

/** A change that the server refused. It stays until fixed or discarded. */
export interface Failure {
  change: Change;
  error: ApiError;
  /** Whether discarding it brings back an earlier version. */
  isOnServer: boolean;
}

/** Something entered that a delete on another device has undone. */
export interface Dropped {
  change: Change;
  /** What was deleted. For `destination`, only a move into a tank is undone. */
  cause: RecordKind | 'itself' | 'test' | 'destination';
}

export interface DroppedList {
  count: number;
  latest: Dropped[];
}

/** All that screens know of storage. It never waits for the network. */
export interface RecordStore {
  get<K extends RecordKind>(kind: K, id: string): Promise<Saved<K> | undefined>;
  list<K extends Exclude<RecordKind, 'reading'>>(
    kind: K,
    query?: ListQuery,
  ): Promise<Saved<K>[]>;
  /** Newest first, equal times by descending id. */
  readings(query: ReadingQuery): Promise<Saved<'reading'>[]>;
  /** When each record was last saved or deleted, in epoch milliseconds. */
  changedAt(ids: string[]): Promise<Map<string, number>>;
  /** Every series of a tank, at a cost that does not grow with its history. */
  seriesHeads(tankId: string): Promise<SeriesHead[]>;
  /** Every day that overlaps the span, oldest first. */
  daySummaries(
    tankId: string,
    series: SeriesKey,
    span?: TimeSpan,
  ): Promise<DaySummary[]>;
  /** Partial sums of a kind's `SUMMED_FIELDS`. None crosses its group's split time. */
  sums(kind: SummedKind, splitTimes: Map<string, number>): Promise<Sum[]>;
  /**
   * Validates, then saves and queues all the writes or none of them. The local
   * value `draftKey` goes in the same step, so what is saved is never offered again.
   */
  write(writes: Write[], draftKey?: string): Promise<void>;
  failures(limit?: number): Promise<Failure[]>;
  /** Queues failed records again; without `ids`, all of them. */
  retry(ids?: string[]): Promise<void>;
  /** Puts the server's version, if any, in place of failed records. */
  discard(ids?: string[]): Promise<void>;
  dropped(): Promise<DroppedList>;
  dismissDropped(): Promise<void>;
  /** How far the server's clock is ahead of `Date.now()`, in milliseconds. */
  clockOffset(): Promise<number>;
  /** How often the server has turned out to have lost what it was sent. */
  restoreCount(): Promise<number>;
  /** Encrypted values that stay on this device: drafts, receipts, choices. */
  getLocal<T>(key: string): Promise<T | undefined>;
  setLocal(key: string, value: unknown): Promise<void>;
  /** Encrypted bytes that stay on this device. `undefined` removes them. */
  getBytes(key: string): Promise<Uint8Array | undefined>;
  setBytes(key: string, bytes: Uint8Array | undefined): Promise<void>;
  /** Runs `work` while nobody else, in any tab, holds a lock of this name. */
  lock<T>(name: string, work: () => Promise<T>): Promise<T>;
  /** Reports changes from this tab, other tabs and sync. */
  subscribe(listener: (kinds: RecordKind[]) => void): () => void;
}
