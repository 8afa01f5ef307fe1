import type { Parameter } from '@reef/core/parameters/catalogue';
import type { LucideIcon } from 'lucide-react-native';
import Atom from 'lucide-react-native/icons/atom';
import Biohazard from 'lucide-react-native/icons/biohazard';
import Droplets from 'lucide-react-native/icons/droplets';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import Gem from 'lucide-react-native/icons/gem';
import Leaf from 'lucide-react-native/icons/leaf';
import Shell from 'lucide-react-native/icons/shell';
import Sprout from 'lucide-react-native/icons/sprout';
import TestTube from 'lucide-react-native/icons/test-tube';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Zap from 'lucide-react-native/icons/zap';
import type { Tone } from '@/lib/theme/tones';

interface Look {
  icon: LucideIcon;
  tone: Tone;
}

// Never green, amber or red: those say how a value stands.
const LOOKS = new Map<string, Look>([
  ['alkalinity', { icon: FlaskConical, tone: 'blue' }],
  ['calcium', { icon: Shell, tone: 'violet' }],
  ['magnesium', { icon: Gem, tone: 'teal' }],
  ['nitrate', { icon: Leaf, tone: 'teal' }],
  ['phosphate', { icon: Sprout, tone: 'violet' }],
  ['salinity', { icon: Droplets, tone: 'blue' }],
  ['temperature', { icon: Thermometer, tone: 'accent' }],
  ['ph', { icon: Gauge, tone: 'violet' }],
  ['orp', { icon: Zap, tone: 'blue' }],
  ['ammonia', { icon: Biohazard, tone: 'teal' }],
  ['nitrite', { icon: Biohazard, tone: 'violet' }],
]);

export const parameterLook = ({ key, group }: Parameter): Look =>
  LOOKS.get(key) ?? {
    icon: group === 'custom' ? TestTube : Atom,
    tone: 'primary',
  };
