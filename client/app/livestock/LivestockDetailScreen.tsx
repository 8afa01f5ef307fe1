import Pencil from 'lucide-react-native/icons/pencil';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Grid';
import { IconButton } from '@/components/IconButton';
import { LivestockFacts } from '@/components/livestock/LivestockFacts';
import { LivestockPhotos } from '@/components/livestock/LivestockPhotos';
import { KIND_LOOKS } from '@/components/livestock/looks';
import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { RecordScreen } from '@/components/RecordScreen';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { usePortraitId } from '@/hooks/livestock';
import { useGo, useParams } from '@/hooks/navigation';
import type { Saved } from '@/lib/store/recordStore';

function Portrait({ animal }: { animal: Saved<'livestock'> }) {
  const mediaId = usePortraitId(animal);
  return (
    mediaId && (
      <MediaThumbnail mediaId={mediaId} className="aspect-video rounded-2xl" />
    )
  );
}

export function LivestockDetailScreen() {
  const { tankId, livestockId } = useParams<'LivestockDetail'>();
  const go = useGo();
  return (
    <RecordScreen kind="livestock" id={livestockId} title="Livestock">
      {(animal) => (
        <Screen
          title={animal.name}
          eyebrow={KIND_LOOKS[animal.kind].label}
          actions={
            <IconButton
              onHeader
              icon={Pencil}
              label="Edit livestock"
              onPress={() => go.to('LivestockForm', { tankId, livestockId })}
            />
          }
        >
          <Columns
            main={
              <>
                <Portrait animal={animal} />
                <LivestockFacts animal={animal} />
                {!!animal.careNotes && (
                  <Section title="Care notes">
                    <Card>
                      <AppText selectable>{animal.careNotes}</AppText>
                    </Card>
                  </Section>
                )}
              </>
            }
            side={<LivestockPhotos animal={animal} />}
          />
        </Screen>
      )}
    </RecordScreen>
  );
}
