import { CorrectionEditor } from '@/components/media/CorrectionEditor';
import { PremiumOnly } from '@/components/media/PremiumOnly';
import { WithOriginal } from '@/components/media/WithOriginal';
import { RecordScreen } from '@/components/RecordScreen';
import { Screen } from '@/components/Screen';
import { useGo, useParams } from '@/hooks/navigation';

const TITLE = 'Colour correction';

export function ColourCorrectionScreen() {
  const { mediaId } = useParams<'ColourCorrection'>();
  const go = useGo();
  return (
    <PremiumOnly feature="colourCorrection">
      <RecordScreen kind="media" id={mediaId} title={TITLE}>
        {(media) => (
          <Screen narrow title={TITLE}>
            <WithOriginal mediaId={mediaId}>
              {(file) => (
                <CorrectionEditor
                  key={mediaId}
                  media={media}
                  file={file}
                  onSaved={(id) => go.replace('MediaViewer', { mediaId: id })}
                />
              )}
            </WithOriginal>
          </Screen>
        )}
      </RecordScreen>
    </PremiumOnly>
  );
}
