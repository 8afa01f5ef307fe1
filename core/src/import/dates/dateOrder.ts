import { dayOf, type DateOrder, type WrittenDate } from './parseDate';

/** Gathers what a column's dates say about the order of day and month. */
export class OrderEvidence {
  /** The first date that fits only this order. */
  readonly proof: { dmy?: string; mdy?: string } = {};
  /** The first date that the two orders read differently. */
  ambiguous?: string;
  private readonly spans = { dmy: new Span(), ymd: new Span() };

  add(date: WrittenDate, text: string) {
    const dmy = dayOf(date, 'dmy');
    const mdy = dayOf(date, 'mdy');
    if (Number.isNaN(dmy) && Number.isNaN(mdy)) return;
    if (Number.isNaN(mdy)) this.proof.dmy ??= text;
    else if (Number.isNaN(dmy)) this.proof.mdy ??= text;
    else if (dmy !== mdy) this.ambiguous ??= text;
    this.spans.dmy.add(dmy);
    this.spans.ymd.add(dayOf(date, 'ymd'));
  }

  /**
   * `26-03-02` and `26-03-09` are a week apart with the year first and seven
   * years apart with the day first, so the day-first reading proves nothing.
   */
  yearMayComeFirst(now: number) {
    const { dmy, ymd } = this.spans;
    return (
      ymd.last <= now && ymd.last - ymd.first < (dmy.last - dmy.first) / 20
    );
  }

  /** The orders that the file leaves open. One means that it is settled. */
  openOrders(now: number): DateOrder[] {
    const { dmy, mdy } = this.proof;
    const orders: DateOrder[] = [];
    if (dmy || !mdy) orders.push('dmy');
    if (mdy || (!dmy && this.ambiguous)) orders.push('mdy');
    if (this.yearMayComeFirst(now)) orders.push('ymd');
    return orders;
  }
}

/** One date that doesn't exist makes the whole span NaN. */
class Span {
  first = Infinity;
  last = -Infinity;

  add(time: number) {
    this.first = Math.min(this.first, time);
    this.last = Math.max(this.last, time);
  }
}
