import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';

export function ReadingProgress({ fraction }: { fraction: number }) {
  return (
    <Card>
      <AppText variant="strong">Reading the file…</AppText>
      <ProgressBar label="Reading the file" fraction={fraction} />
      <AppText variant="caption">
        Nothing is saved until you have checked it.
      </AppText>
    </Card>
  );
}
