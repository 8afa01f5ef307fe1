import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { View } from 'react-native';
import { useCatalogue } from '@/hooks/parameters';
import { useSettings } from '@/hooks/settings';
import { useDiscard, useRetry } from '@/hooks/sync';
import type { Failure } from '@/lib/store/recordStore';
import { describeChange } from '@/lib/sync/describeChange';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconCircle } from '../Icon';

interface FailureCardProps {
  failure: Failure;
  /** Opens the record's form, where it has one. */
  onFix?: () => void;
}

export function FailureCard({ failure, onFix }: FailureCardProps) {
  const { change, error, isOnServer } = failure;
  const { title, detail } = describeChange(
    change,
    useCatalogue(),
    useSettings(),
  );
  const retry = useRetry();
  const discard = useDiscard();
  const action = (label: string) => ({
    label,
    name: `${label} ${title}`,
    compact: true,
    className: 'grow',
  });
  return (
    <Card testID="sync-failure">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={CloudAlert} tone="bad" />
        <View className="flex-1">
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption">{detail}</AppText>
        </View>
      </View>
      <AppText colour="bad">{error.message}</AppText>
      <View className="flex-row flex-wrap gap-2">
        {onFix && <Button {...action('Fix')} onPress={onFix} />}
        <Button
          {...action('Retry')}
          variant="secondary"
          onPress={() => retry.mutate([change.id])}
        />
        <Button
          {...action('Discard')}
          variant="danger"
          onPress={() =>
            discard.mutate({
              ids: [change.id],
              title: 'Discard this change?',
              message: isOnServer
                ? `${title} goes back to the version that the server holds.`
                : `${title} is only on this device, and will be gone for good.`,
            })
          }
        />
      </View>
    </Card>
  );
}
