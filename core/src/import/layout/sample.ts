import type { Cell } from '../sheet';

const MOST_KEPT = 128;

/** Counts a column's values, and keeps some that are spread evenly over it. */
export class Sample {
  count = 0;
  /** A power of two. */
  private stride = 1;
  private kept: { cell: Cell; row: { problem?: string } }[] = [];

  add(cell: Cell, row: { problem?: string }) {
    if ((this.count++ & (this.stride - 1)) !== 0) return;
    if (this.kept.push({ cell, row }) < MOST_KEPT) return;
    this.kept = this.kept.filter((_, at) => at % 2 === 0);
    this.stride *= 2;
  }

  /** From sound rows, where the column has any. */
  cells() {
    const sound = this.kept.filter(({ row }) => !row.problem);
    return (sound.length > 0 ? sound : this.kept).map(({ cell }) => cell);
  }
}
