import type { RecordData } from '@reef/core/records/kinds';

export function mediaTitle({
  kind,
  corrected,
  expenseId,
}: RecordData<'media'>) {
  if (expenseId) return 'Receipt';
  if (corrected) return `Corrected ${kind}`;
  return kind === 'video' ? 'Video' : 'Photo';
}
