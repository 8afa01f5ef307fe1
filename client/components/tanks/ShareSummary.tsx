import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Platform, Share, View } from 'react-native';
import { useTankSummary } from '@/hooks/sharing';
import { useAction } from '@/hooks/store';
import { toast } from '@/lib/feedback/toast';
import type { Saved } from '@/lib/store/recordStore';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';

interface TankProps {
  tank: Saved<'tank'>;
}

function SummarySheet({ tank, onClose }: TankProps & { onClose: () => void }) {
  const summary = useTankSummary(tank) ?? '';
  const send = useAction((message: string) => Share.share({ message }));
  const copy = useAction(
    async (text: string) => {
      if (!(await setStringAsync(text)))
        throw new Error('It could not be copied. Select the text instead.');
    },
    () => toast.success('Summary copied'),
  );
  const footer = (
    <>
      {Platform.OS !== 'web' && (
        <Button
          variant="secondary"
          label="Send to another app"
          icon={ShareIcon}
          disabled={!summary}
          onPress={() => send.mutate(summary)}
        />
      )}
      <Button
        label="Copy"
        icon={Copy}
        disabled={!summary}
        onPress={() => copy.mutate(summary)}
      />
    </>
  );
  return (
    <Sheet visible title="Share summary" onClose={onClose} footer={footer}>
      <AppText variant="caption">
        For a forum or your shop. Only this text leaves the app.
      </AppText>
      <View className="min-h-24 rounded-xl bg-sunken p-3">
        <AppText
          selectable
          testID="tank-summary"
          variant="caption"
          colour="ink"
        >
          {summary}
        </AppText>
      </View>
    </Sheet>
  );
}

/** A header button. The summary is read only once it is asked for. */
export function ShareSummary({ tank }: TankProps) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        onHeader
        icon={ShareIcon}
        label="Share summary"
        onPress={() => setOpen(true)}
      />
      {isOpen && <SummarySheet tank={tank} onClose={() => setOpen(false)} />}
    </>
  );
}
