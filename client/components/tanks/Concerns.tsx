import type { Alert } from '@reef/core/verdict/alerts';
import { alertTitle } from '@reef/core/verdict/alertWording';
import { View } from 'react-native';
import { LookLine } from '../verdict/LookLine';
import { alertLook } from '../verdict/looks';
import { alertKey } from '../verdict/AlertRow';
import { AppText } from '../AppText';

const NAMED = 3;

/** Names the alerts that a card's values don't already show. */
export function Concerns({ alerts }: { alerts: Alert[] }) {
  if (alerts.length === 0) return null;
  return (
    <View testID="concerns" className="gap-1">
      {alerts.slice(0, NAMED).map((alert) => (
        <LookLine
          key={alertKey(alert)}
          label={alertTitle(alert)}
          {...alertLook(alert)}
        />
      ))}
      {alerts.length > NAMED && (
        <AppText variant="small">and {alerts.length - NAMED} more</AppText>
      )}
    </View>
  );
}
