import Slider from '@react-native-community/slider';
import { useColours } from '@/hooks/theme';

export interface RangeInputProps {
  label: string;
  /** A whole number from 0 to 100. */
  value: number;
  onChange: (value: number) => void;
  disabled?: boolean;
}

export function RangeInput({
  label,
  value,
  onChange,
  disabled,
}: RangeInputProps) {
  const colours = useColours();
  return (
    <Slider
      accessibilityLabel={label}
      maximumValue={100}
      step={1}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      minimumTrackTintColor={colours.primary}
      maximumTrackTintColor={colours.outline}
      thumbTintColor={colours.primary}
      style={{ height: 44 }}
    />
  );
}
