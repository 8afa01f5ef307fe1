import { dateText } from '@reef/core/time/dateText';
import { counted } from '@reef/core/verdict/wording';
import { View } from 'react-native';
import { useGo } from '@/hooks/navigation';
import type { Saved } from '@/lib/store/recordStore';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { MediaThumbnail } from '../media/MediaThumbnail';
import { SyncBadge } from '../SyncBadge';
import { ParSummary } from './ParSummary';

export function ParMapCard({ map }: { map: Saved<'parMap'> }) {
  const go = useGo();
  const { id: mapId, tankId, points } = map;
  return (
    <Card className="grow" onPress={() => go.to('ParMap', { tankId, mapId })}>
      <View className="flex-row items-center gap-3">
        <MediaThumbnail
          mediaId={map.mediaId}
          className="h-16 w-24 rounded-xl"
        />
        <View className="flex-1">
          <AppText variant="heading">{dateText(map.createdAt)}</AppText>
          <AppText variant="caption">
            {counted(points.length, 'reading')}
          </AppText>
          <SyncBadge state={map.sync} />
        </View>
      </View>
      <ParSummary points={points} />
    </Card>
  );
}
