import {
  PREMIUM_FEATURES,
  type PremiumFeature,
} from '@reef/core/premium/features';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useIsPremium } from '@/hooks/premium';
import { openUpgrade } from '@/lib/premium/upgrade';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

interface PremiumOnlyProps {
  feature: PremiumFeature;
  children: ReactNode;
}

/** For a screen that a free keeper reaches by its address, past the gate. */
export function PremiumOnly({ feature, children }: PremiumOnlyProps) {
  const { name, benefit } = PREMIUM_FEATURES[feature];
  if (useIsPremium()) return children;
  return (
    <Screen narrow title={name}>
      <EmptyState
        icon={Crown}
        title="Part of Premium"
        message={benefit}
        action={{
          label: 'See Premium',
          onPress: () => openUpgrade({ feature }),
        }}
      />
    </Screen>
  );
}
