import type { Draw } from '@reef/core/dosing/bottles';
import { blocksOf, readBlocks, type Block } from './blocks';
import type { Ledger } from './ledger';
import { shelvesFor } from './queries';
import { drawsOf } from './rows';

/** Opens only the blocks whose sum for a bottle may straddle its cut. */
export async function readDraws(ledger: Ledger, cuts: Map<string, number>) {
  const directories = await Promise.all(
    shelvesFor(ledger, 'doseLog', {}).map((shelf) =>
      blocksOf(ledger.tx, shelf),
    ),
  );
  const straddles = ({ draws = [], lastAt }: Block) =>
    draws.some(({ bottleId, dosedAt }) => {
      const cut = cuts.get(bottleId!) ?? Infinity;
      return Date.parse(dosedAt) < cut && cut <= lastAt;
    });
  const blocks = directories.flat();
  const opened = await readBlocks(ledger.tx, blocks.filter(straddles));
  return [
    ...blocks.flatMap((block): Draw[] =>
      straddles(block) ? [] : (block.draws ?? []),
    ),
    ...drawsOf(opened.flat()),
  ];
}
