import type { PremiumFeature } from '@reef/core/premium/features';
import type { LucideIcon } from 'lucide-react-native';
import Palette from 'lucide-react-native/icons/palette';
import Pipette from 'lucide-react-native/icons/pipette';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import type { ComponentType } from 'react';
import type { Tone } from '@/lib/theme/tones';
import { ControllerPicture, DosePicture } from './pictures/ChartPictures';
import { ExportPicture, ReceiptPicture } from './pictures/PaperPictures';
import { ColourPicture, ParPicture } from './pictures/PhotoPictures';

interface FeatureLook {
  icon: LucideIcon;
  tone: Tone;
  Picture: ComponentType;
  /** The picture in words, for screen readers. */
  shows: string;
}

export const FEATURE_LOOKS: Record<PremiumFeature, FeatureLook> = {
  dosingCalculator: {
    icon: Pipette,
    tone: 'teal',
    Picture: DosePicture,
    shows: 'falling alkalinity, and the daily dose that turns it round',
  },
  parMap: {
    icon: Sun,
    tone: 'accent',
    Picture: ParPicture,
    shows: 'a heat map of light over a reef',
  },
  colourCorrection: {
    icon: Palette,
    tone: 'violet',
    Picture: ColourPicture,
    shows: 'a blue-lit reef, with one half corrected',
  },
  receiptScan: {
    icon: ScanLine,
    tone: 'good',
    Picture: ReceiptPicture,
    shows: 'a receipt read into an expense',
  },
  controllerImport: {
    icon: RadioTower,
    tone: 'blue',
    Picture: ControllerPicture,
    shows: 'three days of readings from probes',
  },
  aiExport: {
    icon: Sparkles,
    tone: 'primary',
    Picture: ExportPicture,
    shows: "a tank's report, with a question for an AI tool",
  },
};
