import { formatReading } from '@reef/core/parameters/format';
import type { Verdict } from '@reef/core/verdict/verdict';
import { useUnit } from '@/hooks/verdicts';
import { AppText, type AppTextProps } from '../AppText';

/** The newest value in bold, with its unit after it. */
export function ReadingValue({
  verdict: { parameter, newest, target },
  ...text
}: { verdict: Verdict } & AppTextProps) {
  const unit = useUnit(parameter);
  return (
    <AppText {...text} {...(newest.belowDetection && { variant: 'heading' })}>
      {formatReading(newest, unit, target)}
      {!newest.belowDetection && !!unit.label && (
        <AppText variant="label"> {unit.label}</AppText>
      )}
    </AppText>
  );
}
