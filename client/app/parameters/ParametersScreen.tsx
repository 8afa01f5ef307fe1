import Microscope from 'lucide-react-native/icons/microscope';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { TankCharts } from '@/components/charts/TankCharts';
import { Segmented } from '@/components/Choices';
import { HistoryList } from '@/components/history/HistoryList';
import { Screen } from '@/components/Screen';
import { NoTanks } from '@/components/tanks/NoTanks';
import { TankSwitcher } from '@/components/tanks/TankSwitcher';
import { useGo } from '@/hooks/navigation';
import { useCurrentTank } from '@/hooks/tanks';

const TITLE = 'Parameters';

const VIEWS = [
  { value: 'tests', label: 'Tests' },
  { value: 'charts', label: 'Charts' },
] as const;

export function ParametersScreen() {
  const go = useGo();
  const { tank, setTankId } = useCurrentTank();
  const [view, setView] = useState<'tests' | 'charts'>('tests');
  if (!tank) {
    return (
      <Screen title={TITLE}>
        <NoTanks />
      </Screen>
    );
  }

  const tankId = tank.id;
  const link = {
    compact: true,
    variant: 'secondary',
    className: 'flex-1 wide:flex-none',
  } as const;
  const header = (
    <View className="gap-3">
      <TankSwitcher tankId={tankId} onChange={setTankId} />
      <View className="gap-3 wide:flex-row wide:justify-between">
        <View className="wide:w-80">
          <Segmented
            label="View"
            options={VIEWS}
            value={view}
            onChange={setView}
          />
        </View>
        <View className="flex-row gap-3">
          <Button
            {...link}
            icon={Target}
            label="Targets"
            onPress={() => go.to('Targets', { tankId })}
          />
          <Button
            {...link}
            icon={Microscope}
            label="Lab reports"
            onPress={() => go.to('LabReports', { tankId })}
          />
        </View>
      </View>
    </View>
  );

  return (
    <Screen title={TITLE} eyebrow={tank.name} ownScroll={view === 'tests'}>
      {view === 'tests' ? (
        <HistoryList key={tankId} tankId={tankId} header={header} />
      ) : (
        <>
          {header}
          <TankCharts tankId={tankId} />
        </>
      )}
    </Screen>
  );
}
