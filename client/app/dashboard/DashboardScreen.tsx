import Pencil from 'lucide-react-native/icons/pencil';
import { Grid } from '@/components/Grid';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useGo, useParams } from '@/hooks/navigation';
import { useTank } from '@/hooks/tanks';
import { SUBJECTS } from '../subjects';

const LINKS = SUBJECTS.flatMap(({ tankLinks }) => tankLinks ?? []);
const PANELS = SUBJECTS.flatMap(({ tankPanels }) => tankPanels ?? []);

export function DashboardScreen() {
  const { tankId } = useParams<'TankDashboard'>();
  const go = useGo();
  const tank = useTank(tankId)!;
  return (
    <Screen
      eyebrow="Dashboard"
      title={tank.name}
      actions={
        <IconButton
          onHeader
          icon={Pencil}
          label="Edit tank"
          onPress={() => go.to('TankForm', { tankId })}
        />
      }
    >
      {PANELS.map((Panel, index) => (
        <Panel key={index} tankId={tankId} />
      ))}
      <Section title="Sections">
        <Grid columns={[2, 4]}>
          {LINKS.map((Link, index) => (
            <Link key={index} tankId={tankId} />
          ))}
        </Grid>
      </Section>
    </Screen>
  );
}
