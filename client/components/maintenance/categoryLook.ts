import type { TASK_CATEGORIES } from '@reef/core/maintenance/wording';
import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import Funnel from 'lucide-react-native/icons/funnel';
import Gauge from 'lucide-react-native/icons/gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pipette from 'lucide-react-native/icons/pipette';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TestTube from 'lucide-react-native/icons/test-tube';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Tone } from '@/lib/theme/tones';

type Category = (typeof TASK_CATEGORIES)[number];

const LOOKS: Record<Category, { icon: LucideIcon; tone: Tone }> = {
  'Water change': { icon: Droplets, tone: 'blue' },
  Testing: { icon: TestTube, tone: 'primary' },
  'Filter swap': { icon: Funnel, tone: 'teal' },
  'Probe calibration': { icon: Gauge, tone: 'violet' },
  Dosing: { icon: Pipette, tone: 'violet' },
  'Equipment check': { icon: Wrench, tone: 'primary' },
  'Deep clean': { icon: Sparkles, tone: 'teal' },
  Custom: { icon: ListChecks, tone: 'primary' },
};

export const categoryLook = (category: string) =>
  Object.hasOwn(LOOKS, category) ? LOOKS[category as Category] : LOOKS.Custom;
