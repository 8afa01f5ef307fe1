import { Linking } from 'react-native';
import { useNotifierPermission } from '@/hooks/reminders';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { Toggle } from '../Toggle';

export function RemindersPanel() {
  const wanted = useSettings().reminders !== false;
  const updateSettings = useUpdateSettings();
  const { permission, ask } = useNotifierPermission();
  const blocked = permission === 'askable' || permission === 'denied';
  return (
    <Section title="Notifications">
      <Card>
        <Toggle
          label="Task and dose reminders"
          detail={
            permission === 'unsupported'
              ? 'They appear on your phone. Here, what is due shows in the app.'
              : 'For the tasks and plans that have a reminder'
          }
          value={wanted}
          onChange={(reminders) => updateSettings.mutate({ reminders })}
        />
        {wanted && blocked && (
          <Notice
            tone="warn"
            message="This phone doesn't allow notifications from the app. What is due still shows here."
            action={
              permission === 'askable'
                ? { label: 'Allow', onPress: ask }
                : {
                    label: 'Open settings',
                    onPress: () => void Linking.openSettings(),
                  }
            }
          />
        )}
      </Card>
    </Section>
  );
}
