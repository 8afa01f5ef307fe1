import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';
import { useLeaveGuard } from '@/hooks/drafts';
import { useFileBridge } from '@/hooks/media';
import { useAction } from '@/hooks/store';
import { toast } from '@/lib/feedback/toast';
import { addMedia } from '@/lib/media/adding';
import { shownTime } from '@/lib/media/album';
import type { MediaFile } from '@/lib/media/mediaFile';
import { prepareMedia, releasePicked } from '@/lib/media/prepare';
import type { Saved } from '@/lib/store/recordStore';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Segmented } from '../Choices';
import { Spinner } from '../Loaded';
import { Notice } from '../Notice';
import { Pill } from '../Pill';
import { ProgressBar } from '../ProgressBar';
import { Stage } from './Stage';
import { StrengthSlider } from './StrengthSlider';

const CorrectionCanvas = lazy(async () => ({
  default: (await import('./videoTools')).CorrectionCanvas,
}));

const USUAL_STRENGTH = 70;

/** The share of the picture that shows the original. */
const VIEWS = [
  { value: 1, label: 'Before' },
  { value: 0.5, label: 'Both' },
  { value: 0, label: 'After' },
];

interface CorrectionEditorProps {
  media: Saved<'media'>;
  file: MediaFile;
  onSaved: (mediaId: string) => void;
}

export function CorrectionEditor({
  media,
  file,
  onSaved,
}: CorrectionEditorProps) {
  const [strength, setStrength] = useState(USUAL_STRENGTH);
  const [beforeShare, setBeforeShare] = useState(0.5);
  const [aspect, setAspect] = useState<number>();
  const [problem, setProblem] = useState<string>();
  /** Set while the copy is being rendered. */
  const [percent, setPercent] = useState<number>();

  const keep = useAction(async (copy: MediaFile, store) => {
    setPercent(undefined);
    const picked = await prepareMedia('The copy', copy, { videos: true });
    const id = await addMedia(
      store,
      { ...picked, takenAt: shownTime(media) },
      {
        tankId: media.tankId,
        livestockId: media.livestockId,
        correctionStrength: strength,
      },
    ).finally(() => releasePicked(picked));
    toast.success('Saved as a copy');
    return id;
  });
  const ready = aspect !== undefined;
  const rendering = percent !== undefined;
  const busy = rendering || keep.isPending;
  const waiveGuard = useLeaveGuard(busy);

  const bridge = useFileBridge(file, {
    onResult: (copy) =>
      keep.mutate(copy, {
        onSuccess(id) {
          waiveGuard();
          onSaved(id);
        },
      }),
    onFailed(message) {
      setPercent(undefined);
      setProblem(message);
    },
  });

  const notice = !!problem && <Notice tone="bad" message={problem} />;
  if (notice && !ready) return notice;
  return (
    <>
      <Stage aspect={aspect} reserved={420}>
        <View pointerEvents="none" className="absolute inset-0">
          <Suspense>
            <CorrectionCanvas
              {...bridge}
              strength={strength}
              beforeShare={beforeShare}
              saving={rendering}
              onReady={async (found) => setAspect(found)}
              onProgress={async (now) =>
                setPercent((last) => (last === undefined ? last : now))
              }
              dom={{ scrollEnabled: false, style: { flex: 1 } }}
            />
          </Suspense>
        </View>
        {ready ? (
          <View aria-hidden className="flex-row justify-between p-3">
            <View>{beforeShare > 0 && <Pill raised label="Before" />}</View>
            <View>{beforeShare < 1 && <Pill raised label="After" />}</View>
          </View>
        ) : (
          <View className="flex-1 justify-center">
            <Spinner />
          </View>
        )}
      </Stage>
      <Card>
        <Segmented
          label="Compare"
          options={VIEWS}
          value={beforeShare}
          onChange={setBeforeShare}
        />
        <StrengthSlider
          value={strength}
          onChange={setStrength}
          disabled={busy}
        />
        {notice}
        {rendering && media.kind === 'video' ? (
          <View className="flex-row items-center gap-3">
            <View className="flex-1 gap-1.5">
              <AppText variant="label">Correcting… {percent}%</AppText>
              <ProgressBar label="Correcting" fraction={percent / 100} />
            </View>
            <Button
              label="Cancel"
              variant="secondary"
              onPress={() => setPercent(undefined)}
            />
          </View>
        ) : (
          <Button
            label="Save as a copy"
            busy={busy}
            disabled={!ready}
            onPress={() => {
              setProblem(undefined);
              setPercent(0);
            }}
          />
        )}
      </Card>
    </>
  );
}
