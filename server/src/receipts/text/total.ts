import { readFigures, type Figure, type Role } from './figures';

const REFUND =
  /\b(refund(ed)?|returns?|credit (note|memo)|gutschrift|r.e?ckgabe|retour|avoir|remboursement|devoluci.n|reso)\b/i;

/** A title, as opposed to a sentence on the shop's policy. */
const REFUND_TITLE = new RegExp(
  `^\\W*(sales |customer )?${REFUND.source}( (receipt|slip|copy))?\\W*(no\\W*)?([A-Z]*-?\\d+)?$`,
  'i',
);

/** Where the small coins are gone, cash is rounded to five cents. */
const CASH_ROUNDING = 2;

const withRole = (figures: Figure[], ...roles: Role[]) =>
  figures.filter(({ role }) => roles.includes(role));

const sum = (figures: Figure[]) =>
  figures.reduce((total, { amount }) => total + amount, 0);

/** Tills print discounts, payments and change with or without a minus. */
const size = (figures: Figure[]) =>
  figures.reduce((total, { amount }) => total + Math.abs(amount), 0);

const isPayment = ({ role }: Figure) => role === 'tender' || role === 'cash';

/** Prices may already include the tax or the saving that is listed under them. */
function additions(start: number, figures: Figure[]) {
  // An item may have "card" in its name, but a minus marks a real payment.
  const items = figures.filter(
    (figure) =>
      figure.role === 'item' || (isPayment(figure) && figure.amount > 0),
  );
  const base = start + sum(items) + sum(withRole(figures, 'rounding'));
  const tax = sum(withRole(figures, 'tax'));
  const discount = size(withRole(figures, 'discount'));
  return [base, base + tax, base - discount, base + tax - discount];
}

/** What the items add up to, and what follows from each subtotal, labelled or not. */
function sumsOf(above: Figure[]) {
  const fromSubtotals = above.flatMap(({ role, amount }, index) =>
    role === 'subtotal' ||
    role === 'total' ||
    amount === sum(above.slice(0, index))
      ? additions(amount, above.slice(index + 1))
      : [],
  );
  const hasItems = withRole(above, 'item').length > 0;
  return [...(hasItems ? additions(0, above) : []), ...fromSubtotals];
}

/** What the payments say was owed. Empty when they say nothing. */
function sumsPaid(below: Figure[], total: number) {
  const payments = below.filter(isPayment);
  const change = size(withRole(below, 'change'));
  const rounding = size(withRole(below, 'rounding'));
  const owing = withRole(below, 'total').map(({ amount }) => amount);
  // A card slip repeats its payment, so each one counts alone as well.
  const paid = [...payments.map((one) => size([one])), size(payments)];
  // Cash says nothing of the total unless the change was read too.
  const lacksChange =
    !change && withRole(below, 'cash').length > 0 && size(payments) > total;
  if (payments.length === 0 || lacksChange) return [];
  return paid.flatMap((amount) =>
    [0, rounding, -rounding, ...owing].map((rest) => amount - change + rest),
  );
}

/**
 * A tip or a discount can follow a first total, so the last one counts. After
 * a payment come only balances, and a tax table has totals of its own.
 */
function lastTotal(figures: Figure[]) {
  let last: Figure | undefined;
  for (const [index, figure] of figures.entries()) {
    if (last && isPayment(figure)) break;
    if (figure.role !== 'total' || figure.amount === 0) continue;
    const row = figures[index - 1];
    const isOfTaxTable =
      figure.amounts.length > 1 ||
      (row?.role !== 'discount' && figure.amount === row?.amount);
    const isLess = last && figure.amount < last.amount;
    if (!(isLess && isOfTaxTable)) last = figure;
  }
  return last;
}

/** What speaks for a figure as the total. Undefined when anything speaks against it. */
function supportFor(figures: Figure[], index: number) {
  const figure = figures[index]!;
  const total = figure.amount;
  const above = figures.slice(0, index);
  const below = figures.slice(index + 1);
  const [sums, paid] = [sumsOf(above), sumsPaid(below, total)];
  const addsUp = sums.includes(total);

  const isRefund =
    total <= 0 || [figure, ...below].some(({ line }) => REFUND.test(line));
  // What is left after a deposit, a row of a table, or a `$` read as a 5.
  const isOtherFigure =
    above.some(isPayment) ||
    withRole(above, 'subtotal', 'total').some(({ amount }) => amount > total) ||
    total < Math.max(...figure.amounts) ||
    sums.some((other) => other > 0 && `${total}`.slice(1) === `${other}`);
  // The real total follows, under a label that wasn't understood.
  const isSuperseded = below.some(
    ({ role, amount }, at) =>
      role === 'item' &&
      amount !== total &&
      additions(total, below.slice(0, at)).includes(amount),
  );
  const leeway = withRole(below, 'cash').length > 0 ? CASH_ROUNDING : 0;
  const isMispaid =
    paid.length > 0 && paid.every((sum) => Math.abs(sum - total) > leeway);
  if (isRefund || isSuperseded || isMispaid) return undefined;
  if (isOtherFigure && !addsUp) return undefined;

  // A tax table's row has the total, or the net and the tax that make it.
  const isRepeated = below.some(({ amounts }) =>
    amounts.some((a, at) => a === total || a + amounts[at + 1]! === total),
  );
  return { addsUp, isPaid: paid.includes(total), isRepeated };
}

/**
 * What the purchase cost. OCR is confident even when it misreads a digit, so
 * a total counts only when other figures on the receipt bear it out.
 */
export function findTotal(lines: string[]) {
  if (lines.some((line) => REFUND_TITLE.test(line))) return undefined;
  const figures = readFigures(lines, 'withThousands');
  // A minus that isn't understood may be a discount, a deposit or a refund.
  if (withRole(figures, 'item').some(({ amount }) => amount < 0))
    return undefined;

  // Beside an item, the number before the price may be a count.
  const readings = [figures, readFigures(lines, 'value')];
  const labelled = lastTotal(figures);
  const [payment, anotherPayment] = figures.filter(isPayment);

  const total = figures.find((figure, index) => {
    const isPaidNext = figures[index + 1] === payment && !anotherPayment;
    if (figure !== labelled && !isPaidNext) return false;
    return readings.some((reading) => {
      if (reading[index]?.amount !== figure.amount) return false;
      const { addsUp, isPaid, isRepeated } = supportFor(reading, index) ?? {};
      // Under any other label, it must both add up and be what was paid.
      return figure === labelled
        ? addsUp || isPaid || isRepeated
        : addsUp && isPaid;
    });
  });
  return total && total.amount / 100;
}
