import Funnel from 'lucide-react-native/icons/funnel';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import Microscope from 'lucide-react-native/icons/microscope';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { TankCharts } from '@/components/charts/TankCharts';
import { Segmented } from '@/components/Choices';
import { Select } from '@/components/form/ChoiceFields';
import {
  type Filters,
  HistoryFilters,
} from '@/components/history/HistoryFilters';
import { HistoryList } from '@/components/history/HistoryList';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { NoTanks } from '@/components/tanks/NoTanks';
import { useGo } from '@/hooks/navigation';
import { useCurrentTank } from '@/hooks/tanks';
import { useIsWide } from '@/hooks/theme';

const TITLE = 'Parameters';

const VIEWS = [
  { value: 'tests', label: 'Tests' },
  { value: 'charts', label: 'Charts' },
] as const;

const LINKS = [
  { screen: 'Targets', label: 'Targets', icon: Target },
  { screen: 'LabReports', label: 'Lab reports', icon: Microscope },
] as const;

export function ParametersScreen() {
  const go = useGo();
  const isWide = useIsWide();
  const { tank, tanks, setTankId } = useCurrentTank();
  const [view, setView] = useState<'tests' | 'charts'>('tests');
  // They are undefined while they are folded away.
  const [filters, setFilters] = useState<Filters>();
  if (!tank) {
    return (
      <Screen title={TITLE}>
        <NoTanks />
      </Screen>
    );
  }

  const tankId = tank.id;
  const links = LINKS.map(({ screen, ...link }) => {
    const props = { ...link, onPress: () => go.to(screen, { tankId }) };
    return isWide ? (
      <Button key={screen} compact variant="secondary" {...props} />
    ) : (
      <IconButton key={screen} onHeader {...props} />
    );
  });
  const controls = (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        {tanks.length > 1 && (
          <View className="max-w-56 flex-1">
            <Select
              label="Tank"
              options={tanks.map(({ id, name }) => ({
                value: id,
                label: name,
              }))}
              value={tankId}
              onChange={(id) => {
                setTankId(id);
                setFilters(undefined);
              }}
            />
          </View>
        )}
        <View className="flex-1 wide:max-w-64">
          <Segmented
            label="View"
            options={VIEWS}
            value={view}
            onChange={setView}
          />
        </View>
        {view === 'tests' && (
          <IconButton
            icon={filters ? FunnelX : Funnel}
            colour="primary"
            label={filters ? 'Stop filtering' : 'Filter'}
            onPress={() => setFilters(filters ? undefined : {})}
          />
        )}
        {isWide && <View className="ml-auto flex-row gap-2">{links}</View>}
      </View>
      {view === 'tests' && filters && (
        <HistoryFilters
          tankId={tankId}
          filters={filters}
          onChange={setFilters}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={TITLE}
      eyebrow={tank.name}
      actions={!isWide && links}
      ownScroll={view === 'tests'}
    >
      {view === 'tests' ? (
        <HistoryList
          key={tankId}
          tankId={tankId}
          controls={controls}
          filters={filters}
          onFilter={setFilters}
        />
      ) : (
        <>
          {controls}
          <TankCharts tankId={tankId} />
        </>
      )}
    </Screen>
  );
}
