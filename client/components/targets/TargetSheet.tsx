import { refusalMessage } from '@reef/core/parameters/believable';
import { formatRange, withUnit } from '@reef/core/parameters/format';
import {
  isSameTarget,
  isWithin,
  type Target,
} from '@reef/core/parameters/targets';
import { KIND_FACTS, presetTarget } from '@reef/core/parameters/tankKinds';
import { displayUnit } from '@reef/core/parameters/units';
import { tankTargetSchema } from '@reef/core/records/parameters';
import { View } from 'react-native';
import { useCatalogue, useTargets, useSetTargets } from '@/hooks/parameters';
import { useZodForm } from '@/hooks/forms';
import { useSettings } from '@/hooks/settings';
import { useTank } from '@/hooks/tanks';
import { Button } from '../Button';
import { Chip } from '../Choices';
import { keypadFor } from '../entry/ValueField';
import { Sheet } from '../Sheet';
import { BoundsFields } from './BoundsFields';

interface TargetSheetProps {
  tankId: string;
  paramKey: string;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function TargetSheet({ tankId, paramKey, onClose }: TargetSheetProps) {
  const parameter = useCatalogue().get(paramKey);
  const unit = displayUnit(parameter, useSettings());
  const setTargets = useSetTargets(tankId);

  const { kind = 'mixed' } = useTank(tankId) ?? {};
  const otherKind = kind === 'mixed' ? 'sps' : kind;
  const otherTarget = presetTarget(parameter, otherKind);

  const schema = tankTargetSchema.superRefine((typed, context) => {
    for (const bound of ['min', 'max'] as const) {
      if (isWithin(typed[bound], parameter.possible)) continue;
      context.addIssue({
        code: 'custom',
        path: [bound],
        message: refusalMessage(parameter, unit),
      });
    }
  });
  const { control, handleSubmit, reset, formState } = useZodForm(schema, {
    tankId,
    paramKey,
    ...useTargets(tankId)(parameter),
  });
  const save = handleSubmit((target) =>
    setTargets(
      [[parameter, target]],
      `Target saved: ${parameter.label}`,
      onClose,
    ),
  );

  const suggestion = (name: string, target: Target) => (
    <Chip
      label={`${name} ${withUnit(formatRange(target, unit), unit)}`}
      onPress={() =>
        reset({ tankId, paramKey, ...target }, { keepDefaultValues: true })
      }
    />
  );

  return (
    <Sheet
      visible
      title={`${parameter.label} target`}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save target" onPress={save} />}
    >
      <BoundsFields
        control={control}
        names={['min', 'max']}
        unit={unit}
        selectTextOnFocus
        {...keypadFor(parameter)}
        onSubmitEditing={() => void save()}
      />
      <View className="flex-row flex-wrap gap-2">
        {suggestion('Default', presetTarget(parameter, 'mixed'))}
        {!isSameTarget(otherTarget, parameter) &&
          suggestion(KIND_FACTS[otherKind].label, otherTarget)}
      </View>
    </Sheet>
  );
}
