import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pencil from 'lucide-react-native/icons/pencil';
import type { PropsWithChildren } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Columns, Grid } from '@/components/Grid';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SyncProgress } from '@/components/sync/SyncProgress';
import { ShareSummary } from '@/components/tanks/ShareSummary';
import { AlertPanel } from '@/components/verdict/AlertPanel';
import { DatedAhead } from '@/components/verdict/DatedAhead';
import { ValueTiles } from '@/components/verdict/ValueTiles';
import { useAttention } from '@/hooks/alerts';
import { useGo, useParams } from '@/hooks/navigation';
import { useCurrentTank, useTank } from '@/hooks/tanks';
import { useIsWide } from '@/hooks/theme';
import { SUBJECTS } from '../subjects';

const LINKS = SUBJECTS.flatMap(({ tankLinks }) => tankLinks ?? []);
const DUE_PANELS = SUBJECTS.flatMap(({ duePanels }) => duePanels ?? []);
const PANELS = SUBJECTS.flatMap(({ tankPanels }) => tankPanels ?? []);

/** `children` go between the alerts and the tiles. */
function Water({ tankId, children }: PropsWithChildren<{ tankId: string }>) {
  const go = useGo();
  const { setTankId } = useCurrentTank();
  const { query, verdicts, attention, datedAhead } = useAttention(tankId);
  const openHistory = () => {
    setTankId(tankId);
    go.to('Parameters');
  };
  return (
    <Loaded query={query}>
      {() => (
        <>
          <DatedAhead tankId={tankId} readings={datedAhead} />
          {attention && verdicts?.length ? (
            <>
              <AlertPanel tankId={tankId} attention={attention} />
              {children}
              <Section
                title="Water"
                action={{ label: 'All tests', onPress: openHistory }}
              >
                <ValueTiles tankId={tankId} attention={attention} />
              </Section>
            </>
          ) : (
            <>
              <Card>
                <EmptyState
                  icon={FlaskConical}
                  title="No tests yet"
                  message="Log a test to see what is in range. A few more show its trend and stability."
                  action={{
                    label: 'Import past tests',
                    onPress: () => go.to('Import', { tankId }),
                  }}
                />
              </Card>
              {children}
            </>
          )}
        </>
      )}
    </Loaded>
  );
}

export function DashboardScreen() {
  const { tankId } = useParams<'TankDashboard'>();
  const go = useGo();
  const tank = useTank(tankId)!;
  const wide = useIsWide();
  const due = DUE_PANELS.map((Panel, index) => (
    <Panel key={index} tankId={tankId} />
  ));
  return (
    <Screen
      eyebrow="Dashboard"
      title={tank.name}
      actions={
        <>
          <ShareSummary tank={tank} />
          <IconButton
            onHeader
            icon={Pencil}
            label="Edit tank"
            onPress={() => go.to('TankForm', { tankId })}
          />
        </>
      }
      footer={
        !wide && (
          <Button
            label="Log test"
            icon={FlaskConical}
            onPress={() => go.to('LogTest', { tankId })}
          />
        )
      }
    >
      <SyncProgress />
      <Columns
        main={<Water tankId={tankId}>{!wide && due}</Water>}
        side={
          <>
            {wide && due}
            {PANELS.map((Panel, index) => (
              <Panel key={index} tankId={tankId} />
            ))}
            <Section title="This tank">
              <Grid columns={[2, 2]}>
                {LINKS.map((Link, index) => (
                  <Link key={index} tankId={tankId} />
                ))}
              </Grid>
            </Section>
          </>
        }
      />
    </Screen>
  );
}
