import { useGo } from '@/hooks/navigation';
import type { Saved } from '@/lib/store/recordStore';
import { AppText } from '../AppText';
import { Card } from '../Card';

export function TankCard({ tank }: { tank: Saved<'tank'> }) {
  const go = useGo();
  return (
    <Card
      testID="tank-card"
      onPress={() => go.to('TankDashboard', { tankId: tank.id })}
    >
      <AppText variant="heading">{tank.name}</AppText>
    </Card>
  );
}
