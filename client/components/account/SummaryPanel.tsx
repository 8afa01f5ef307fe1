import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useSendConfirmation } from '@/hooks/account';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { useServerInfo } from '@/lib/api/serverInfo';
import { useSession } from '@/lib/session/session';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Segmented } from '../Choices';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { SummaryPreview } from './SummaryPreview';

const FREQUENCIES = [
  { value: 'off', label: 'Off' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
] as const;

const SCHEDULES = {
  off: 'Alerts, latest values and due tasks for all your tanks, in one e-mail.',
  weekly: 'One for this week, then every Monday morning.',
  monthly: 'One for this month, then on the morning of the 1st.',
};

function DeliveryProblem() {
  const user = useSession((session) => session.user);
  const sendsMail = useServerInfo((info) => info.sendsMail);
  const sending = useSendConfirmation();
  if (sendsMail === false)
    return (
      <Notice
        tone="warn"
        message="This server doesn't send e-mail, so no summary will arrive until whoever runs it sets that up."
      />
    );
  if (!user || user.emailConfirmed) return null;
  return (
    <Notice
      tone="warn"
      message="Summaries start once you confirm your address."
      action={{
        label: 'Send link',
        busy: sending.isPending,
        onPress: sending.mutate,
      }}
    />
  );
}

export function SummaryPanel() {
  const frequency = useSettings().summaryFrequency;
  const update = useUpdateSettings();
  const [previewing, setPreviewing] = useState(false);
  return (
    <Section title="E-mail summary">
      <Card>
        <Segmented
          label="E-mail summary"
          options={FREQUENCIES}
          value={frequency}
          onChange={(summaryFrequency) => update.mutate({ summaryFrequency })}
        />
        <AppText variant="caption">{SCHEDULES[frequency]}</AppText>
        {frequency !== 'off' && <DeliveryProblem />}
        <Button
          variant="secondary"
          compact
          icon={Eye}
          label="Preview summary"
          onPress={() => setPreviewing(true)}
        />
      </Card>
      <Sheet
        visible={previewing}
        title="Summary preview"
        onClose={() => setPreviewing(false)}
      >
        <SummaryPreview
          frequency={frequency === 'off' ? 'weekly' : frequency}
        />
      </Sheet>
    </Section>
  );
}
