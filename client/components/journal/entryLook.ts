import type { EntryKind } from '@reef/core/journal/entries';
import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import Fish from 'lucide-react-native/icons/fish';
import FishOff from 'lucide-react-native/icons/fish-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pipette from 'lucide-react-native/icons/pipette';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { Tone } from '@/lib/theme/tones';

export const ENTRY_LOOKS = {
  note: { name: 'Note', icon: NotebookPen, tone: 'primary' },
  testNote: { name: 'Note on a test', icon: TestTube, tone: 'primary' },
  doseChange: { name: 'Dose change', icon: Pipette, tone: 'violet' },
  extraDose: { name: 'Extra dose', icon: Pipette, tone: 'violet' },
  waterChange: { name: 'Water change', icon: Droplets, tone: 'blue' },
  arrival: { name: 'Livestock', icon: Fish, tone: 'teal' },
  loss: { name: 'Livestock', icon: FishOff, tone: 'teal' },
} as const satisfies Record<
  EntryKind,
  { name: string; icon: LucideIcon; tone: Tone }
>;
