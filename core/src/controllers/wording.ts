import { counted } from '../verdict/wording';
import { PROVIDER_NAMES, type RefreshResult } from './contract';

export const providerName = (provider: string) =>
  (PROVIDER_NAMES as Record<string, string>)[provider] ?? provider;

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
