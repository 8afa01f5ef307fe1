import type { ImportPlan } from './plan';

/** Why a plan with no open question has nothing to save. */
export function whyNothingToImport({ columns, skipped }: ImportPlan) {
  if (columns.length === 0) return 'The file has headings but no readings.';
  if (columns.every(({ taken }) => !taken)) {
    return `No column is a parameter that can be imported. ${skipped[0]?.reason}.`;
  }
  const headings = columns.filter(({ taken }) => !taken).length;
  const first = skipped[headings] ?? skipped[0];
  return `No reading could be imported. Row ${first?.row}: ${first?.reason}.`;
}
