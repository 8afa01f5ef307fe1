import { labelOf, type StrengthLabel } from '@reef/core/dosing/strength';
import type { Parameter } from '@reef/core/parameters/catalogue';
import { displayUnit, type Unit } from '@reef/core/parameters/units';
import { VOLUME_UNITS, volumeUnit } from '@reef/core/parameters/volume';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useSettings } from '@/hooks/settings';
import { AppText } from '../AppText';
import { SelectField } from '../form/ChoiceFields';
import { NumberField } from '../form/NumberField';
import { Grid } from '../Grid';

/** What the fields start from: a product's label, or a blank in the keeper's units. */
export function useTypedLabel() {
  const settings = useSettings();
  return (
    parameter: Parameter,
    product: Parameters<typeof labelOf>[0] = {},
  ) => {
    const unit = displayUnit(parameter, settings);
    const blank = { volumeUnit: volumeUnit(settings).id, riseUnit: unit.id };
    return labelOf(product, parameter, unit) ?? (blank as StrengthLabel);
  };
}

const optionOf = ({ id, label, name }: Unit) => ({
  value: id,
  label: label || name,
});

interface StrengthFieldsProps<T extends FieldValues> {
  control: Control<T>;
  prefix?: string;
  parameter: Parameter;
}

export function StrengthFields<T extends FieldValues>({
  control,
  prefix = '',
  parameter,
}: StrengthFieldsProps<T>) {
  const bind = (field: keyof StrengthLabel) => ({
    control,
    name: `${prefix}strengthLabel.${field}` as FieldPath<T>,
  });
  const { units } = parameter;
  return (
    <View className="gap-3">
      <AppText variant="caption">
        Type it as the label gives it, such as “5 ml raises 100 US gal by 0.1
        dKH”.
      </AppText>
      <NumberField {...bind('ml')} label="A dose of" suffix="ml" />
      <Grid columns={[2, 2]}>
        <NumberField {...bind('volume')} label="Raises" />
        <SelectField
          {...bind('volumeUnit')}
          label="Unit of water"
          options={VOLUME_UNITS.map(optionOf)}
        />
        <NumberField
          {...bind('rise')}
          label="By"
          suffix={units[1] ? undefined : units[0].label}
        />
        {units[1] && (
          <SelectField
            {...bind('riseUnit')}
            label="Unit of rise"
            options={units.map(optionOf)}
          />
        )}
      </Grid>
    </View>
  );
}
