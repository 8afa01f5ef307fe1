import { providerName } from '@reef/core/controllers/providers';
import {
  describeInterval,
  describeSkipped,
} from '@reef/core/controllers/wording';
import { describeAge } from '@reef/core/verdict/wording';
import Pencil from 'lucide-react-native/icons/pencil';
import Plug from 'lucide-react-native/icons/plug';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { useCatalogue } from '@/hooks/parameters';
import { useClock } from '@/hooks/clock';
import { type Link, useRefreshLink, useRemoveLink } from '@/hooks/controllers';
import { useGo } from '@/hooks/navigation';
import { usePremiumGate } from '@/hooks/premium';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Fact } from '../Fact';
import { Grid } from '../Grid';
import { IconButton } from '../IconButton';
import { Pill } from '../Pill';
import { STATUS_LOOK } from './status';

export function ControllerCard({ link }: { link: Link }) {
  const go = useGo();
  const clock = useClock();
  const catalogue = useCatalogue();
  const gate = usePremiumGate();
  const refresh = useRefreshLink(link.id);
  const remove = useRemoveLink(link);
  const look = STATUS_LOOK[link.status];
  const params = { tankId: link.tankId, linkId: link.id };
  const parameters = link.feeds?.map((f) => catalogue.get(f.paramKey).label);

  return (
    <Card
      testID="controller"
      className="grow"
      strip={{
        tone: look.tone,
        content: (
          <>
            <AppText variant="strong" level={2} className="flex-1">
              {link.name}
            </AppText>
            <Pill raised {...look} />
          </>
        ),
      }}
    >
      {!!link.problem && (
        <AppText variant="caption" colour="ink">
          {link.problem}{' '}
          {link.status === 'expired' && 'Nothing is read until you reconnect.'}
        </AppText>
      )}
      <Grid columns={[2, 2]}>
        <Fact
          label="Last sync"
          value={
            link.lastSyncAt ? describeAge(link.lastSyncAt, clock) : 'Never'
          }
        />
        <Fact
          label="Read every"
          value={describeInterval(link.intervalMinutes)}
        />
      </Grid>
      <Fact label="Parameters" value={parameters?.join(', ') ?? ''} />
      {!!link.address && (
        <Fact label={providerName(link.provider)} value={link.address} />
      )}
      {!!link.skipped && (
        <AppText variant="caption" colour="warn">
          {describeSkipped(link.skipped)}. Check the probes and their units.
        </AppText>
      )}
      <View className="grow flex-row items-end gap-1">
        <View className="flex-1 flex-row flex-wrap gap-2">
          {link.status !== 'connected' && (
            <Button
              compact
              icon={Plug}
              label="Reconnect"
              onPress={() =>
                gate('controllerImport', () =>
                  go.to('ControllerSignIn', params),
                )
              }
            />
          )}
          {link.status !== 'expired' && (
            <Button
              compact
              variant="secondary"
              icon={RefreshCw}
              label="Refresh now"
              busy={refresh.isPending}
              onPress={() => gate('controllerImport', refresh.mutate)}
            />
          )}
        </View>
        <IconButton
          icon={Pencil}
          label={`Edit ${link.name}`}
          onPress={() =>
            gate('controllerImport', () => go.to('EditController', params))
          }
        />
        <IconButton
          icon={Trash}
          label={`Remove ${link.name}`}
          onPress={remove.mutate}
        />
      </View>
    </Card>
  );
}
