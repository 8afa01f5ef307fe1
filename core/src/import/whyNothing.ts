import type { ImportPlan } from './plan';

/** Why a plan with no open question has nothing to save. */
export function whyNothingToImport({ columns, skipped }: ImportPlan) {
  const leftOut = columns.filter(({ whyLeftOut }) => whyLeftOut).length;
  if (columns.every(({ taken }) => !taken)) {
    return leftOut > 0
      ? `No column is a parameter that can be imported. ${skipped[0]?.reason}.`
      : 'The file has headings but no readings.';
  }
  const first = skipped[leftOut] ?? skipped[0];
  return `No reading could be imported. Row ${first?.row}: ${first?.reason}.`;
}
