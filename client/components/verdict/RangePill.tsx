import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';

export const RANGE_LOOKS = {
  low: { label: 'Low', tone: 'bad', icon: ArrowDown },
  in: { label: 'In range', tone: 'good', icon: Check },
  high: { label: 'High', tone: 'bad', icon: ArrowUp },
} as const;
