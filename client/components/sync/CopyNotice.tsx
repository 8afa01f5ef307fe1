import { View } from 'react-native';
import { useGo } from '@/hooks/navigation';
import { useAction } from '@/hooks/store';
import { signOut } from '@/lib/session/actions';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';

export function CopyNotice() {
  const go = useGo();
  const leave = useAction(() => signOut());
  const heading = (
    <AppText variant="strong" colour="warn" level={2}>
      This copy is only on this device
    </AppText>
  );
  return (
    <Card strip={{ tone: 'warn', content: heading }}>
      <AppText colour="muted">
        Nothing syncs until you sign in to the same account again. If the server
        has lost that account, export each tank, and import its readings into a
        new one.
      </AppText>
      <View className="flex-row gap-2">
        <Button
          compact
          className="grow"
          label="Export"
          onPress={() => go.to('Export')}
        />
        <Button
          compact
          className="grow"
          variant="secondary"
          label="Go to Sign in"
          onPress={leave.mutate}
        />
      </View>
    </Card>
  );
}
