import { dateText } from '@reef/core/time/dateText';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { useGo } from '@/hooks/navigation';
import { useForgetScan, useWaitingScans } from '@/hooks/receipts';
import { confirm } from '@/lib/feedback/confirm';
import type { Scan } from '@/lib/receipts/scans';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { MediaThumbnail } from '../media/MediaThumbnail';

function WaitingScan({ mediaId, tankId, draft }: Scan) {
  const go = useGo();
  const forget = useForgetScan();
  const details = [draft.vendor, draft.date && dateText(draft.date)];

  async function discard() {
    const agreed = await confirm({
      title: 'Discard this receipt?',
      message: 'Its photo and what was read from it will be lost.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (agreed) forget.mutate(mediaId);
  }

  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <MediaThumbnail
          mediaId={mediaId}
          className="mr-1 h-11 w-11 rounded-xl"
        />
        <View className="flex-1">
          <AppText variant="strong">Not saved yet</AppText>
          <AppText variant="caption" numberOfLines={2}>
            {details.filter(Boolean).join(', ') || 'A scanned receipt'}
          </AppText>
        </View>
        <Button
          compact
          variant="secondary"
          label="Review"
          name="Review receipt"
          onPress={() =>
            go.to('ExpenseForm', { tankId, receiptMediaId: mediaId })
          }
        />
        <IconButton icon={Trash} label="Discard receipt" onPress={discard} />
      </View>
    </Card>
  );
}

/** Scanned receipts whose form was left, or never opened. */
export function WaitingScans() {
  const scans = useWaitingScans().data ?? [];
  return scans.map((scan) => <WaitingScan key={scan.mediaId} {...scan} />);
}
