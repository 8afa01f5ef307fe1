import { useColours } from '@/hooks/theme';
import type { RangeInputProps } from './RangeInput';

/** The browser's own slider, since the library's ignores the keyboard. */
export function RangeInput({
  label,
  value,
  onChange,
  disabled,
}: RangeInputProps) {
  return (
    <input
      type="range"
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      disabled={disabled}
      style={{ height: 44, margin: 0, accentColor: useColours().primary }}
    />
  );
}
