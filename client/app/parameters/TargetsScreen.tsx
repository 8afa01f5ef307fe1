import type { Parameter } from '@reef/core/parameters/catalogue';
import { formatRange, withUnit } from '@reef/core/parameters/format';
import { presetTarget, type TankKind } from '@reef/core/parameters/tankKinds';
import { isSameTarget } from '@reef/core/parameters/targets';
import { displayUnit } from '@reef/core/parameters/units';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, ListCard } from '@/components/Card';
import { ChipGroup } from '@/components/Choices';
import { Columns } from '@/components/Grid';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { KIND_OPTIONS } from '@/components/targets/options';
import { TargetSheet } from '@/components/targets/TargetSheet';
import { parameterLook } from '@/components/verdict/parameterLook';
import { useCatalogue, useTargets, useSetTargets } from '@/hooks/parameters';
import { useGo, useParams } from '@/hooks/navigation';
import { useSettings } from '@/hooks/settings';

export function TargetsScreen() {
  const { tankId } = useParams<'Targets'>();
  const go = useGo();
  const { all } = useCatalogue();
  const settings = useSettings();
  const targetOf = useTargets(tankId);
  const setTargets = useSetTargets(tankId);
  const [editing, setEditing] = useState<string>();

  const inGroup = (group: Parameter['group']) =>
    all.filter((each) => each.group === group);
  const water = inGroup('water');
  const preset = KIND_OPTIONS.find(({ value }) =>
    water.every((each) =>
      isSameTarget(targetOf(each), presetTarget(each, value)),
    ),
  );
  const apply = (parameters: Parameter[], to: TankKind, done: string) =>
    setTargets(
      parameters.map((each) => [each, presetTarget(each, to)]),
      done,
    );

  const list = (parameters: Parameter[]) => (
    <ListCard>
      {parameters.map((parameter) => {
        const unit = displayUnit(parameter, settings);
        const target = targetOf(parameter);
        return (
          <ListRow
            key={parameter.key}
            {...(parameter.group !== 'lab' && parameterLook(parameter))}
            title={parameter.label}
            detail={
              isSameTarget(target, parameter)
                ? undefined
                : `Default ${formatRange(parameter, unit)}`
            }
            value={withUnit(formatRange(target, unit), unit)}
            onPress={() => setEditing(parameter.key)}
          />
        );
      })}
    </ListCard>
  );

  const main = (
    <>
      <Section title="Preset">
        <Card>
          <ChipGroup
            label="Preset"
            options={KIND_OPTIONS}
            value={preset?.value}
            onChange={(to) => apply(water, to, 'Preset applied')}
          />
          <AppText variant="caption">
            {preset
              ? 'A preset is a starting point. Tap any range to make it your own.'
              : 'This tank has ranges of its own. A preset replaces those under Water.'}
          </AppText>
          <Button
            compact
            variant="secondary"
            icon={RotateCcw}
            label="Reset all to defaults"
            onPress={() => apply(all, 'mixed', 'Targets reset')}
          />
        </Card>
      </Section>
      <Section title="Water">{list(water)}</Section>
      <Section
        title="Custom"
        action={{
          label: 'Add or edit',
          name: 'Add or edit custom parameters',
          onPress: () => go.to('CustomParameters'),
        }}
      >
        {inGroup('custom').length > 0 && list(inGroup('custom'))}
      </Section>
    </>
  );

  return (
    <Screen title="Targets">
      <Columns
        main={main}
        side={<Section title="Lab elements">{list(inGroup('lab'))}</Section>}
      />
      {editing && (
        <TargetSheet
          tankId={tankId}
          paramKey={editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
