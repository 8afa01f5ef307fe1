import Plus from 'lucide-react-native/icons/plus';
import { Grid } from '@/components/Grid';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { DroppedNotice } from '@/components/sync/Dropped';
import { SyncProgress } from '@/components/sync/SyncProgress';
import { NoTanks } from '@/components/tanks/NoTanks';
import { TankCard } from '@/components/tanks/TankCard';
import { useGo } from '@/hooks/navigation';
import { useTanks } from '@/hooks/tanks';
import { useSyncStatus } from '@/lib/sync/status';

export function HomeScreen() {
  const go = useGo();
  const query = useTanks();
  const arriving = useSyncStatus((status) => !!status.progress);
  return (
    <Screen
      eyebrow="Home"
      title="Your tanks"
      actions={
        !!query.data?.length && (
          <IconButton
            onHeader
            icon={Plus}
            label="Add tank"
            onPress={() => go.to('TankForm')}
          />
        )
      }
    >
      <SyncProgress />
      <DroppedNotice />
      <Loaded query={query}>
        {(tanks) =>
          tanks.length === 0 ? (
            !arriving && <NoTanks />
          ) : (
            <Grid columns={[1, 1]}>
              {tanks.map((tank) => (
                <TankCard key={tank.id} tank={tank} />
              ))}
            </Grid>
          )
        }
      </Loaded>
    </Screen>
  );
}
