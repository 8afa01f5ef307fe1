import type { Parameter } from '@reef/core/parameters/catalogue';
import {
  chooseDisplayUnit,
  displayUnit,
  entryUnit,
} from '@reef/core/parameters/units';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { unitOptions } from '@/components/entry/ValueField';
import { ListRow } from '@/components/ListRow';
import { PickerSheet } from '@/components/PickerSheet';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { parameterLook } from '@/components/verdict/parameterLook';
import { useCatalogue } from '@/hooks/parameters';
import { useSettings, useUpdateSettings } from '@/hooks/settings';

const GROUPS = [
  ['water', 'Water'],
  ['lab', 'Lab elements'],
] as const;

export function UnitsScreen() {
  const choosable = useCatalogue().all.filter(({ units }) => units.length > 1);
  const settings = useSettings();
  const update = useUpdateSettings();
  const [choosing, setChoosing] = useState<Parameter>();

  function row(parameter: Parameter) {
    const shown = displayUnit(parameter, settings);
    const typed = entryUnit(parameter, settings);
    return (
      <ListRow
        key={parameter.key}
        {...(parameter.group === 'water' && parameterLook(parameter))}
        title={parameter.label}
        detail={typed === shown ? undefined : `Typed in ${typed.name}`}
        value={shown.label}
        onPress={() => setChoosing(parameter)}
      />
    );
  }

  return (
    <Screen narrow eyebrow="All tanks" title="Parameter units">
      <AppText colour="muted">
        A unit changes how values are shown and typed. Nothing that you have
        logged is altered.
      </AppText>
      {GROUPS.map(([group, title]) => (
        <Section key={group} title={title}>
          <ListCard>
            {choosable.filter((each) => each.group === group).map(row)}
          </ListCard>
        </Section>
      ))}
      {choosing && (
        <PickerSheet
          visible
          label={`${choosing.label} unit`}
          options={unitOptions(choosing)}
          value={displayUnit(choosing, settings)}
          onChange={(unit) =>
            update.mutate(chooseDisplayUnit(choosing, unit, settings))
          }
          onClose={() => setChoosing(undefined)}
        />
      )}
    </Screen>
  );
}
