import type { RecordData } from '@reef/core/records/kinds';

export function mediaTitle({ kind, corrected }: RecordData<'media'>) {
  if (corrected) return `Corrected ${kind}`;
  return kind === 'video' ? 'Video' : 'Photo';
}
