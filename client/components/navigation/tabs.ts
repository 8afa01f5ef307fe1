import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import type { TabName } from '@/lib/navigation/screens';

export const TAB_ICONS: Record<TabName, LucideIcon> = {
  Home: House,
  Parameters: ChartLine,
  Maintenance: CalendarCheck,
  Settings,
};
