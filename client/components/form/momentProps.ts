export interface MomentInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, on the local calendar and clock. */
  value: string | undefined;
  /** An empty string, which no schema takes, stands for an unbelievable year. */
  onChange: (value: string | undefined) => void;
  invalid?: boolean;
}
