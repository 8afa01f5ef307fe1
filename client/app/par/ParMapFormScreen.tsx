import { parMapFormSchema } from '@reef/core/par/entry';
import { nowInstant } from '@reef/core/time/zoned';
import { useState } from 'react';
import { FormGroup } from '@/components/form/FormGroup';
import { RecordForm } from '@/components/form/RecordForm';
import { PhotoField } from '@/components/media/PhotoField';
import { PremiumOnly } from '@/components/media/PremiumOnly';
import { PointsField } from '@/components/par/PointsField';
import { useGo, useParams } from '@/hooks/navigation';
import { mediaWrites } from '@/lib/media/adding';
import { PHOTO_STAYS } from './ParMapScreen';

export function ParMapFormScreen() {
  const { tankId, mapId } = useParams<'ParMapForm'>();
  const go = useGo();
  const [createdAt] = useState(nowInstant);
  return (
    <PremiumOnly feature="parMap">
      <RecordForm
        kind="parMap"
        id={mapId}
        noun="PAR map"
        schema={parMapFormSchema}
        defaults={{ tankId, createdAt, points: [] }}
        alsoWrite={({ mediaId }, _id, store) =>
          mediaWrites(store, mediaId, { tankId })
        }
        deleteConsequence={PHOTO_STAYS}
        onSaved={(id) =>
          mapId ? go.back() : go.replace('ParMap', { tankId, mapId: id })
        }
        onDeleted={() => go.backTo('ParMaps', { tankId })}
      >
        {({ control }) => (
          <>
            <PointsField control={control} />
            <FormGroup title="Photo">
              <PhotoField
                control={control}
                name="mediaId"
                label="Tank photo"
                album={{ tankId }}
                hint="Best taken from above, with the whole tank in view"
              />
            </FormGroup>
          </>
        )}
      </RecordForm>
    </PremiumOnly>
  );
}
