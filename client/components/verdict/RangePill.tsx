import type { RangeStatus } from '@reef/core/parameters/targets';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import { Pill } from '../Pill';

export const RANGE_LOOKS = {
  low: { label: 'Low', tone: 'bad', icon: ArrowDown },
  in: { label: 'In range', tone: 'good', icon: Check },
  high: { label: 'High', tone: 'bad', icon: ArrowUp },
} as const;

export function rangeLook(range: RangeStatus, stale?: boolean) {
  const look = RANGE_LOOKS[range];
  if (!stale) return look;
  return {
    ...look,
    label: `Was ${look.label.toLowerCase()}`,
    tone: range === 'in' ? 'muted' : 'warn',
  } as const;
}

export function RangePill({
  range,
  stale,
}: {
  range: RangeStatus;
  stale?: boolean;
}) {
  return <Pill {...rangeLook(range, stale)} />;
}
