import { View } from 'react-native';
import { usePortraitId } from '@/hooks/livestock';
import { useGo } from '@/hooks/navigation';
import type { Saved } from '@/lib/store/recordStore';
import { TONES } from '@/lib/theme/tones';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { MediaThumbnail } from '../media/MediaThumbnail';
import { Pill } from '../Pill';
import { SyncBadge } from '../SyncBadge';
import { KIND_LOOKS, STATUS_LOOKS } from './looks';

export function LivestockCard({ animal }: { animal: Saved<'livestock'> }) {
  const go = useGo();
  const { id: livestockId, tankId, status } = animal;
  const portraitId = usePortraitId(animal);
  const { icon, tone, label } = KIND_LOOKS[animal.kind];
  return (
    <Card
      flush
      className="grow"
      onPress={() => go.to('LivestockDetail', { tankId, livestockId })}
    >
      {portraitId ? (
        <MediaThumbnail mediaId={portraitId} className="aspect-[4/3]" />
      ) : (
        <View
          className={`aspect-[4/3] items-center justify-center ${TONES[tone].tint}`}
        >
          <Icon icon={icon} colour={tone} size={40} />
        </View>
      )}
      <View className="p-3">
        <AppText variant="strong" numberOfLines={2}>
          {animal.name}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {animal.species || label}
        </AppText>
      </View>
      <View className="absolute inset-x-2 top-2 gap-1">
        {status !== 'alive' && <Pill {...STATUS_LOOKS[status]} />}
        <SyncBadge state={animal.sync} />
      </View>
    </Card>
  );
}
