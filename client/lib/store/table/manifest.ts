import { StoreError } from '../errors';
import type { Partition } from './rows';
import type { Transaction } from './transaction';

const FORMAT = 2;

/** Every format keeps this key, so that an older app finds it and stops. */
export const MANIFEST_KEY = 'catalogue';

/** In place of a time: this device deleted the tank, knowing all that it held. */
export const DELETED_HERE = Number.MAX_SAFE_INTEGER;

export interface Manifest {
  format: typeof FORMAT;
  partitionsMade: number;
  partitions: Partition[];
  /** When each was deleted, by id. */
  deletedTanks: Record<string, number>;
  editCount: number;
}

interface Format1 {
  format: 1;
  shelvesMade: number;
  shelves: Omit<Partition, 'layout'>[];
  deletedTanks: string[];
}

const FORMAT_1_LAYOUTS: Record<string, string> = {
  reading: 'takenAt',
  doseLog: 'dosedAt',
  taskCompletion: 'doneAt',
  expense: 'date',
};

const upgrade = (old: Format1): Manifest => ({
  format: FORMAT,
  partitionsMade: old.shelvesMade,
  partitions: old.shelves.map((partition) => ({
    ...partition,
    layout: (partition.shared && FORMAT_1_LAYOUTS[partition.kind]) ?? '',
  })),
  deletedTanks: Object.fromEntries(
    old.deletedTanks.map((id) => [id, DELETED_HERE]),
  ),
  editCount: 0,
});

export async function readManifest(tx: Transaction): Promise<Manifest> {
  const stored = await tx.get<Manifest | Format1>(MANIFEST_KEY);
  if (!stored) {
    return {
      format: FORMAT,
      partitionsMade: 0,
      partitions: [],
      deletedTanks: {},
      editCount: 0,
    };
  }
  if (stored.format > FORMAT) {
    throw new StoreError(
      'A newer version of the app saved these records. Reload or update it.',
    );
  }
  return stored.format === 1 ? upgrade(stored) : stored;
}
