import { Platform } from 'react-native';
import { useWidgetSwitch } from '@/hooks/reminders';
import { Card } from '../Card';
import { Section } from '../Section';
import { Toggle } from '../Toggle';
import { showOnWidget } from './homeWidget';

export function WidgetPanel() {
  const [isOn, setOn] = useWidgetSwitch();
  if (!showOnWidget) return null;
  return (
    <Section title="Home screen">
      <Card>
        <Toggle
          label="Widget"
          detail={`Shows what is due today. Task titles and tank names are then kept unencrypted on this phone until you sign out${Platform.OS === 'android' ? ", and other apps can read the widget's picture" : ''}.`}
          value={!!isOn}
          onChange={setOn}
        />
      </Card>
    </Section>
  );
}
