import {
  ALWAYS_FREE,
  featuresLedBy,
  PREMIUM_FEATURES,
  type PremiumFeature,
} from '@reef/core/premium/features';
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import Palette from 'lucide-react-native/icons/palette';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';
import type { Tone } from '@/lib/theme/tones';
import { AppText } from '../AppText';
import { IconCircle } from '../Icon';

const LOOKS: Record<PremiumFeature, { icon: LucideIcon; tone: Tone }> = {
  dosingCalculator: { icon: Calculator, tone: 'teal' },
  parMap: { icon: Sun, tone: 'accent' },
  colourCorrection: { icon: Palette, tone: 'violet' },
  receiptScan: { icon: ScanLine, tone: 'good' },
  controllerImport: { icon: RadioTower, tone: 'blue' },
  aiExport: { icon: Sparkles, tone: 'primary' },
};

function Feature({ id, lead }: { id: PremiumFeature; lead: boolean }) {
  const { name, benefit } = PREMIUM_FEATURES[id];
  return (
    <View
      role="listitem"
      className={`flex-row items-center gap-3 ${lead ? 'mb-1 rounded-2xl bg-header p-4' : ''}`}
    >
      <IconCircle {...LOOKS[id]} size={lead ? 48 : 36} />
      <View className="flex-1">
        <AppText
          variant={lead ? 'heading' : 'strong'}
          colour={lead ? 'on-header' : 'ink'}
        >
          {name}
        </AppText>
        <AppText variant="caption" colour={lead ? 'on-header-muted' : 'muted'}>
          {benefit}
        </AppText>
      </View>
    </View>
  );
}

export function FeatureList({ lead }: { lead?: PremiumFeature }) {
  return (
    <>
      <View role="list" className="gap-2.5">
        {featuresLedBy(lead).map((id) => (
          <Feature key={id} id={id} lead={id === lead} />
        ))}
      </View>
      <View className="gap-1 rounded-2xl bg-sunken px-4 py-3">
        <AppText variant="overline">Always free</AppText>
        <AppText variant="caption" colour="ink">
          {ALWAYS_FREE}
        </AppText>
      </View>
    </>
  );
}
