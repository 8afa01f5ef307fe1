import { compactHeading } from '../headings/roles';
import type { Log } from '../layout/log';
import { quoted, type Cell } from '../sheet';
import { dayOf, type DateOrder, type WrittenDate } from './parseDate';

const ORDERS = ['dmy', 'mdy', 'ymd'] as const;

/** Gathers what a column's dates say about the order of day and month. */
export class OrderEvidence {
  /** The first date that the two orders read differently. */
  ambiguous?: Cell;
  /** The first date that fits only this order. */
  private readonly proof: { dmy?: Cell; mdy?: Cell } = {};
  /** One date that doesn't exist in an order makes its ends NaN. */
  private readonly first = { dmy: Infinity, ymd: Infinity };
  private readonly last = { dmy: -Infinity, ymd: -Infinity };

  add(date: WrittenDate, cell: Cell) {
    const [dmy, mdy] = [dayOf(date, 'dmy'), dayOf(date, 'mdy')];
    if (Number.isNaN(dmy) && Number.isNaN(mdy)) return;
    if (Number.isNaN(mdy)) this.proof.dmy ??= cell;
    else if (Number.isNaN(dmy)) this.proof.mdy ??= cell;
    else if (dmy !== mdy) this.ambiguous ??= cell;
    for (const order of ['dmy', 'ymd'] as const) {
      this.first[order] = Math.min(this.first[order], dayOf(date, order));
      this.last[order] = Math.max(this.last[order], dayOf(date, order));
    }
  }

  /** The order that the file settles, or else that the keeper is asked for. */
  settle({ dating, answers, now, ask }: Log, hasDecimalCommas: boolean) {
    // As in `Date (DD/MM/YYYY)`.
    const heading = compactHeading(dating?.headings ?? '');
    const stated = ORDERS.find((order) =>
      heading.includes(order.replace(/./g, '$&$&')),
    );
    const { proof, ambiguous, first, last } = this;
    // No country that writes 8,4 and 02.03.2026 puts the month first.
    const isContinental =
      hasDecimalCommas && /^\d+\.\d+\./.test(`${ambiguous}`);
    const options: DateOrder[] = proof.dmy || !proof.mdy ? ['dmy'] : [];
    if (proof.mdy || (!proof.dmy && ambiguous && (stated || !isContinental)))
      options.push('mdy');
    // `26-03-02` and `26-03-09` are a week apart with the year first and seven
    // years apart with the day first, so the day-first reading proves nothing.
    const mayBeYearFirst =
      last.ymd <= now && last.ymd - first.ymd < (last.dmy - first.dmy) / 20;
    if (mayBeYearFirst) options.push('ymd');
    if (stated && options.includes(stated)) return stated;

    const answer = options.find((each) => each === answers.dateOrder);
    const message =
      proof.dmy && proof.mdy
        ? `The dates disagree: ${quoted(proof.dmy)} has the day first and ${quoted(proof.mdy)} the month. Does the day or the month come first?`
        : `Does the day${mayBeYearFirst ? ', the month or the year' : ' or the month'} come first in dates such as ${quoted(ambiguous ?? proof.dmy ?? proof.mdy)}?`;
    if (options.length > 1)
      ask({ kind: 'dateOrder', message, options }, answer);
    return answer ?? options[0] ?? 'dmy';
  }
}
