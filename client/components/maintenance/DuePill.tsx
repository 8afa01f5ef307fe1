import { describeDue } from '@reef/core/maintenance/wording';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { Pill } from '../Pill';

const LOOKS = {
  overdue: { tone: 'bad', icon: CircleAlert },
  today: { tone: 'warn', icon: Clock },
  later: { tone: 'muted', icon: CalendarDays },
} as const;

export function DuePill({ daysAway }: { daysAway: number }) {
  const when = daysAway < 0 ? 'overdue' : daysAway === 0 ? 'today' : 'later';
  return <Pill label={describeDue(daysAway)} {...LOOKS[when]} />;
}
