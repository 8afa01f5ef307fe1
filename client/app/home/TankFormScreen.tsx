import { volumeUnit } from '@reef/core/parameters/volume';
import type { Settings } from '@reef/core/records/settings';
import { useState } from 'react';
import { Segmented } from '@/components/Choices';
import { Field } from '@/components/form/Field';
import { FormGroup } from '@/components/form/FormGroup';
import { NumberField } from '@/components/form/NumberField';
import { RecordForm } from '@/components/form/RecordForm';
import { TextField } from '@/components/form/TextField';
import { PhotoField } from '@/components/media/PhotoField';
import { useGo, useParams } from '@/hooks/navigation';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { bottlesWithoutTank } from '@/lib/dosing/bottlesWithoutTank';
import { mediaWrites } from '@/lib/media/adding';

const SYSTEMS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

export function TankFormScreen() {
  const { tankId } = useParams<'TankForm'>();
  const go = useGo();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [createdAt] = useState(() => new Date().toISOString());

  return (
    <RecordForm
      kind="tank"
      id={tankId}
      noun="tank"
      defaults={{ createdAt }}
      deleteConsequence="Its readings, tasks, livestock, photos and all its other records go with it."
      alsoWrite={(tank, id, store) =>
        mediaWrites(store, tank.coverMediaId, { tankId: id })
      }
      alongsideDelete={bottlesWithoutTank}
      onDeleted={() => go.to('Home')}
    >
      {(form) => {
        const changeSystem = (unitSystem: Settings['unitSystem']) => {
          // On a new tank, the figure that was typed is meant in the new unit.
          const liters = form.getValues('volumeLiters');
          if (!tankId && liters) {
            const figure = volumeUnit(settings).fromCanonical(liters);
            form.setValue(
              'volumeLiters',
              volumeUnit({ ...settings, unitSystem }).toCanonical(figure),
            );
          }
          updateSettings.mutate({ unitSystem });
        };
        return (
          <FormGroup title="Tank">
            <TextField
              control={form.control}
              name="name"
              label="Name"
              placeholder="Display"
              autoFocus={!tankId}
            />
            <Field label="Units" hint="For all your tanks">
              <Segmented
                label="Units"
                options={SYSTEMS}
                value={settings.unitSystem}
                onChange={changeSystem}
              />
            </Field>
            <NumberField
              control={form.control}
              name="volumeLiters"
              label="Volume"
              unit={volumeUnit(settings)}
              hint="All the water in the system, sump included"
            />
            <PhotoField
              control={form.control}
              name="coverMediaId"
              label="Cover photo"
            />
          </FormGroup>
        );
      }}
    </RecordForm>
  );
}
