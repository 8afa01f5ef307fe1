import type { ParPoint } from '@reef/core/par/interpolate';
import type { RecordData } from '@reef/core/records/kinds';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useField } from '@/hooks/forms';
import { Field } from '../form/Field';
import { FormGroup } from '../form/FormGroup';
import { ParFigure, type Spot } from './ParFigure';
import { ReadingSheet } from './ReadingSheet';

type ParMap = RecordData<'parMap'>;

export function PointsField({ control }: { control: Control<ParMap> }) {
  const mediaId = useField<string, ParMap>({ control, name: 'mediaId' }).value;
  const {
    value: points = [],
    error,
    onChange,
  } = useField<ParPoint[], ParMap>({ control, name: 'points' });
  /** A new reading has the index after the last. */
  const [editing, setEditing] = useState<{ index: number; spot: Spot }>();
  if (!mediaId) return null;

  const put = (index: number, ...point: ParPoint[]) => {
    onChange([...points.slice(0, index), ...point, ...points.slice(index + 1)]);
    setEditing(undefined);
  };

  return (
    <FormGroup title="Readings">
      <Field
        label="Tap each spot where you held the meter"
        hint={
          points.length > 0
            ? 'Tap a reading to change or remove it.'
            : undefined
        }
        error={error}
      >
        <ParFigure
          mediaId={mediaId}
          points={points}
          onPressSpot={(spot) => setEditing({ index: points.length, spot })}
          onPressPoint={(index) => setEditing({ index, spot: points[index]! })}
        />
      </Field>
      {editing && (
        <ReadingSheet
          par={points[editing.index]?.par}
          onSave={(par) => put(editing.index, { ...editing.spot, par })}
          onRemove={() => put(editing.index)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </FormGroup>
  );
}
