import { View } from 'react-native';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}) {
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction || 0)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View
        className="h-full rounded-full bg-primary"
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
