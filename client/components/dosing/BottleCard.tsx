import { formatMl } from '@reef/core/dosing/amounts';
import { describeSupply } from '@reef/core/dosing/wording';
import Milk from 'lucide-react-native/icons/milk';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useGo } from '@/hooks/navigation';
import type { BottleItem } from '@/lib/dosing/supplies';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { ProgressBar } from '../ProgressBar';
import { SyncBadge } from '../SyncBadge';

export function BottleCard({ item }: { item: BottleItem }) {
  const { bottle, product, remainingMl, low } = item;
  const go = useGo();
  const tone = low ? 'warn' : 'muted';
  return (
    <Card
      testID="bottle"
      onPress={() => go.to('BottleForm', { bottleId: bottle.id })}
      strip={{
        tone,
        content: (
          <>
            <Icon icon={Milk} colour={tone} size={18} />
            <AppText variant="strong" className="flex-1">
              {product.name}
            </AppText>
            {low && (
              <Pill
                raised
                label="Running low"
                tone="warn"
                icon={TriangleAlert}
              />
            )}
          </>
        ),
      }}
    >
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <AppText variant="heading">{formatMl(remainingMl)}</AppText>
        <AppText variant="caption" className="grow">
          of {formatMl(bottle.capacityMl)}
        </AppText>
        <AppText variant="label" colour={low ? 'warn' : 'ink'}>
          {describeSupply(item)}
        </AppText>
      </View>
      <ProgressBar
        label={`Level of ${product.name}`}
        fraction={remainingMl / bottle.capacityMl}
      />
      <SyncBadge state={bottle.sync} />
    </Card>
  );
}
