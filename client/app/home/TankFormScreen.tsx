import { regionalUnitSystem, volumeUnit } from '@reef/core/parameters/volume';
import { targetsForKind } from '@reef/core/parameters/tankKinds';
import { type Settings, SETTINGS_ID } from '@reef/core/records/settings';
import { tankSchema } from '@reef/core/records/tank';
import { nowInstant } from '@reef/core/time/zoned';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { Segmented } from '@/components/Choices';
import { ChipField } from '@/components/form/ChoiceFields';
import { Field } from '@/components/form/Field';
import { FormGroup } from '@/components/form/FormGroup';
import { NumberField } from '@/components/form/NumberField';
import { RecordForm } from '@/components/form/RecordForm';
import { TextField } from '@/components/form/TextField';
import { PhotoField } from '@/components/media/PhotoField';
import { KIND_OPTIONS, UNIT_SYSTEMS } from '@/components/targets/options';
import { useGo, useParams } from '@/hooks/navigation';
import { useCatalogue, useTargetWrites, useTargets } from '@/hooks/parameters';
import { useRecord } from '@/hooks/records';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { useTank, useTanks } from '@/hooks/tanks';
import { bottlesWithoutTank } from '@/lib/dosing/bottlesWithoutTank';
import { mediaWrites } from '@/lib/media/adding';

const MOST_LITRES = 10_000_000;

const formSchema = tankSchema.extend({
  volumeLiters: tankSchema.shape.volumeLiters.max(
    MOST_LITRES,
    'That is too large for an aquarium',
  ),
});

/** The account's own, unless it is new: then those of the device's region. */
function useStartingUnits() {
  const { unitSystem } = useSettings();
  const hasSettings = !!useRecord('settings', SETTINGS_ID).data;
  const hasTanks = !!useTanks().data?.length;
  return hasSettings || hasTanks
    ? unitSystem
    : regionalUnitSystem(getLocales()[0].regionCode);
}

export function TankFormScreen() {
  const { tankId } = useParams<'TankForm'>();
  const go = useGo();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const before = useTank(tankId);
  const { all } = useCatalogue();
  const targetOf = useTargets(tankId);
  const targetWrites = useTargetWrites();
  const [createdAt] = useState(nowInstant);
  const [unitSystem, setUnitSystem] = useState(useStartingUnits());
  const unit = volumeUnit({ ...settings, unitSystem });

  return (
    <RecordForm
      kind="tank"
      id={tankId}
      noun="tank"
      schema={formSchema}
      defaults={{ createdAt, kind: 'mixed' }}
      deleteConsequence="Its readings, tasks, livestock, photos and all its other records go with it."
      finish={(tank) =>
        before?.kind && before.kind !== tank.kind
          ? { ...tank, kindSince: nowInstant() }
          : tank
      }
      alsoWrite={async (tank, id, store) => [
        ...targetWrites(
          id,
          targetsForKind(all, targetOf, before?.kind, tank.kind),
        ).writes,
        ...(await mediaWrites(store, tank.coverMediaId, { tankId: id })),
      ]}
      alongsideDelete={bottlesWithoutTank}
      onSaved={() => {
        if (unitSystem !== settings.unitSystem)
          updateSettings.mutate({ unitSystem });
        go.back();
      }}
      onDeleted={() => go.to('Home')}
    >
      {(form) => {
        const changeSystem = (chosen: Settings['unitSystem']) => {
          // On a new tank, the figure that was typed is meant in the new unit.
          const liters = form.getValues('volumeLiters');
          if (!tankId && liters) {
            const to = volumeUnit({ ...settings, unitSystem: chosen });
            form.setValue(
              'volumeLiters',
              to.toCanonical(unit.fromCanonical(liters)),
            );
          }
          setUnitSystem(chosen);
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
            <ChipField
              control={form.control}
              name="kind"
              label="Kind of tank"
              options={KIND_OPTIONS}
              hint={
                tankId
                  ? 'Changes the targets, except those that you set yourself'
                  : 'Sets the targets and what to test first. You can change both later'
              }
            />
            <Field label="Units" hint="For all your tanks">
              <Segmented
                label="Units"
                options={UNIT_SYSTEMS}
                value={unitSystem}
                onChange={changeSystem}
              />
            </Field>
            <NumberField
              control={form.control}
              name="volumeLiters"
              label="Volume"
              unit={unit}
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
