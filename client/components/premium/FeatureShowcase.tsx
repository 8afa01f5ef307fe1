import {
  ALWAYS_FREE,
  FEATURE_IDS,
  PREMIUM_FEATURES,
  type PremiumFeature,
} from '@reef/core/premium/features';
import { useState } from 'react';
import { View } from 'react-native';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText } from '../AppText';
import { Checkable } from '../Checkable';
import { IconCircle } from '../Icon';
import { FEATURE_LOOKS } from './featureLooks';

function Poster({ id }: { id: PremiumFeature }) {
  const { name, benefit } = PREMIUM_FEATURES[id];
  const { Picture, shows } = FEATURE_LOOKS[id];
  return (
    <View className="overflow-hidden rounded-2xl bg-header">
      <View accessible role="img" aria-label={`Example: ${shows}`}>
        <View aria-hidden className="h-[176px] bg-header-glow wide:h-[208px]">
          <Picture />
        </View>
      </View>
      <View className="px-4 py-3">
        <View className="flex-row items-center gap-2">
          <AppText variant="heading" colour="on-header" className="flex-1">
            {name}
          </AppText>
          <AppText aria-hidden variant="small" colour="on-header-muted">
            Example
          </AppText>
        </View>
        {/* Two lines at least, so that the tiles below hold still. */}
        <AppText
          variant="caption"
          colour="on-header-muted"
          className="min-h-10"
        >
          {benefit}
        </AppText>
      </View>
    </View>
  );
}

/** Opens on the feature that the keeper asked for; a tap shows any other. */
export function FeatureShowcase({
  lead = 'dosingCalculator',
}: {
  lead?: PremiumFeature;
}) {
  const [shown, setShown] = useState(lead);
  return (
    <>
      <Poster id={shown} />
      <View
        role="radiogroup"
        aria-label="Included in Premium"
        className="flex-row flex-wrap gap-2"
      >
        {FEATURE_IDS.map((id) => (
          <Checkable
            key={id}
            role="radio"
            checked={id === shown}
            onPress={() => setShown(id)}
            className={`min-h-[52px] grow basis-[45%] flex-row items-center gap-2 rounded-xl border px-2 py-1 ${id === shown ? 'border-primary bg-primary-tint' : 'border-line'} ${PRESSABLE}`}
          >
            <IconCircle
              icon={FEATURE_LOOKS[id].icon}
              tone={FEATURE_LOOKS[id].tone}
              size={32}
            />
            <AppText variant="label" colour="ink" className="flex-1">
              {PREMIUM_FEATURES[id].name}
            </AppText>
          </Checkable>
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
