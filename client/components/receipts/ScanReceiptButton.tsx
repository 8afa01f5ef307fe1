import ScanLine from 'lucide-react-native/icons/scan-line';
import { usePremiumGate } from '@/hooks/premium';
import { useReceiptPicker } from '@/hooks/receipts';
import { toast } from '@/lib/feedback/toast';
import { useSyncStatus } from '@/lib/sync/status';
import { Button } from '../Button';
import { MediaPickerSheet } from '../media/MediaPickerSheet';

export function ScanReceiptButton({ className }: { className?: string }) {
  const gate = usePremiumGate();
  const picker = useReceiptPicker();
  const online = useSyncStatus((status) => status.online);
  const scan = () =>
    online
      ? gate('receiptScan', picker.capture)
      : toast.error(
          'Scanning needs connection. You can add the expense and its photo by hand.',
        );
  return (
    <>
      <Button
        variant="secondary"
        icon={ScanLine}
        label={picker.busy ? 'Reading…' : 'Scan receipt'}
        busy={picker.busy}
        onPress={scan}
        className={className}
      />
      <MediaPickerSheet picker={picker} />
    </>
  );
}
