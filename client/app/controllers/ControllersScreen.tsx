import Cpu from 'lucide-react-native/icons/cpu';
import Plus from 'lucide-react-native/icons/plus';
import { ControllerCard } from '@/components/controllers/ControllerCard';
import { OfflineNotice } from '@/components/controllers/OfflineNotice';
import { EmptyState } from '@/components/EmptyState';
import { Grid } from '@/components/Grid';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useGo, useParams } from '@/hooks/navigation';
import { useIsPremium, usePremiumGate } from '@/hooks/premium';
import { useRecords } from '@/hooks/records';

export function ControllersScreen() {
  const { tankId } = useParams<'Controllers'>();
  const go = useGo();
  const gate = usePremiumGate();
  const isPremium = useIsPremium();
  const query = useRecords('controllerLink', { tankId });
  const hasLinks = !!query.data?.length;
  const add = {
    label: 'Add controller',
    icon: Plus,
    onPress: () =>
      gate('controllerImport', () => go.to('AddController', { tankId })),
  };
  return (
    <Screen
      title="Controllers"
      actions={hasLinks && <IconButton onHeader {...add} />}
    >
      <OfflineNotice />
      {hasLinks && !isPremium && (
        <Notice message="Reading a controller needs Premium. The readings that you have stay." />
      )}
      <Loaded query={query}>
        {(links) =>
          hasLinks ? (
            <Grid columns={[1, 2]}>
              {[...links]
                .sort((a, b) => `${a.name}`.localeCompare(`${b.name}`))
                .map((link) => (
                  <ControllerCard key={link.id} link={link} />
                ))}
            </Grid>
          ) : (
            <EmptyState
              icon={Cpu}
              title="Let your probes log for you"
              message="Connect reef-pi or Home Assistant, and their readings join this tank's charts and alerts."
              action={add}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
