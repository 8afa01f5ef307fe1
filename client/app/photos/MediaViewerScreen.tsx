import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { Button } from '@/components/Button';
import { DeleteButton } from '@/components/DeleteButton';
import { ChangeDateButton } from '@/components/media/ChangeDateButton';
import { FullView } from '@/components/media/FullView';
import { ShareMediaButton } from '@/components/media/ShareMediaButton';
import { UploadNotice } from '@/components/media/UploadNotice';
import { WithOriginal } from '@/components/media/WithOriginal';
import { Pill } from '@/components/Pill';
import { RecordScreen } from '@/components/RecordScreen';
import { Screen } from '@/components/Screen';
import { useMediaFile } from '@/hooks/media';
import { useGo, useParams } from '@/hooks/navigation';
import { usePremiumGate } from '@/hooks/premium';
import { useRecords } from '@/hooks/records';
import { mediaDate, mediaTitle } from '@/lib/media/wording';
import type { Saved } from '@/lib/store/recordStore';

function Viewer({ media }: { media: Saved<'media'> }) {
  const { id: mediaId, kind, tankId } = media;
  const go = useGo();
  const gate = usePremiumGate();
  const title = mediaTitle(media);
  const date = mediaDate(media);
  const { data: original } = useMediaFile(mediaId, 'original');
  const mapped = useRecords('parMap', { tankId }).data?.some(
    (map) => map.mediaId === mediaId,
  );

  return (
    <Screen
      title={title}
      eyebrow={date}
      pullsToSync={false}
      actions={
        <>
          {original && (
            <ShareMediaButton
              title={date ? `${title} ${date}` : title}
              kind={kind}
              file={original}
            />
          )}
          <DeleteButton
            label={`Delete ${kind}`}
            kind="media"
            id={mediaId}
            name={`this ${kind}`}
            consequence={
              mapped ? 'The PAR map drawn on it goes with it.' : undefined
            }
          />
        </>
      }
      footer={
        <Button
          label="Correct colour"
          icon={WandSparkles}
          className="wide:self-end"
          onPress={() =>
            gate('colourCorrection', () =>
              go.to('ColourCorrection', { mediaId }),
            )
          }
        />
      }
    >
      <WithOriginal mediaId={mediaId}>
        {(file) => <FullView file={file} kind={kind} label={title} />}
      </WithOriginal>
      <ChangeDateButton media={media} />
      {media.correctionStrength !== undefined && (
        <Pill
          tone="accent"
          icon={WandSparkles}
          label={`Corrected at strength ${media.correctionStrength}`}
        />
      )}
      <UploadNotice mediaId={mediaId} />
    </Screen>
  );
}

export function MediaViewerScreen() {
  const { mediaId } = useParams<'MediaViewer'>();
  return (
    <RecordScreen kind="media" id={mediaId} title="Photo">
      {(media) => <Viewer key={media.id} media={media} />}
    </RecordScreen>
  );
}
