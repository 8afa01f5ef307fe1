import { dateText } from '@reef/core/time/dateText';
import Pencil from 'lucide-react-native/icons/pencil';
import { Card } from '@/components/Card';
import { DeleteButton } from '@/components/DeleteButton';
import { IconButton } from '@/components/IconButton';
import { ParFigure } from '@/components/par/ParFigure';
import { ParSummary } from '@/components/par/ParSummary';
import { ShareParMap } from '@/components/par/ShareParMap';
import { RecordScreen } from '@/components/RecordScreen';
import { Screen } from '@/components/Screen';
import { SyncBadge } from '@/components/SyncBadge';
import { useGo, useParams } from '@/hooks/navigation';
import { usePremiumGate } from '@/hooks/premium';

export const PHOTO_STAYS = 'Its photo stays in Photos.';

export function ParMapScreen() {
  const { tankId, mapId } = useParams<'ParMap'>();
  const go = useGo();
  const gate = usePremiumGate();
  const edit = () =>
    gate('parMap', () => go.to('ParMapForm', { tankId, mapId }));
  return (
    <RecordScreen kind="parMap" id={mapId} title="PAR map">
      {(map) => (
        <Screen
          narrow
          title="PAR map"
          eyebrow={dateText(map.createdAt)}
          actions={
            <>
              <IconButton
                onHeader
                icon={Pencil}
                label="Edit PAR map"
                onPress={edit}
              />
              <DeleteButton
                label="Delete PAR map"
                kind="parMap"
                id={mapId}
                name="this PAR map"
                consequence={PHOTO_STAYS}
              />
            </>
          }
          footer={<ShareParMap map={map} />}
        >
          <Card>
            <ParFigure mediaId={map.mediaId} points={map.points} />
          </Card>
          <Card>
            <ParSummary points={map.points} />
            <SyncBadge state={map.sync} />
          </Card>
        </Screen>
      )}
    </RecordScreen>
  );
}
