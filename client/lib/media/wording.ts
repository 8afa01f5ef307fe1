import type { RecordData } from '@reef/core/records/kinds';
import { dateText } from '@reef/core/time/dateText';
import { shownTime } from './album';

export function mediaTitle({ kind, corrected }: RecordData<'media'>) {
  if (corrected) return `Corrected ${kind}`;
  return kind === 'video' ? 'Video' : 'Photo';
}

export function mediaDate(media: RecordData<'media'>) {
  const time = shownTime(media);
  return time && dateText(time);
}
