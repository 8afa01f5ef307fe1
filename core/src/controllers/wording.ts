import { counted } from '../verdict/wording';
import type { RefreshResult } from './contract';

export const describeInterval = (minutes: number) =>
  minutes % 60 === 0
    ? counted(minutes / 60, 'hour')
    : counted(minutes, 'minute');

export const describeSkipped = (skipped: number) =>
  `${counted(skipped, 'impossible value')} skipped`;

export const describeRefresh = ({ added, skipped }: RefreshResult) =>
  [
    added > 0 ? `${counted(added, 'reading')} added` : 'No new readings',
    ...(skipped > 0 ? [describeSkipped(skipped)] : []),
  ].join(', ');
