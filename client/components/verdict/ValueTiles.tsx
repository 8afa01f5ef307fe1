import type { Attention } from '@reef/core/verdict/attention';
import type { Verdict } from '@reef/core/verdict/verdict';
import { counted } from '@reef/core/verdict/wording';
import { useState } from 'react';
import { View } from 'react-native';
import { useGo } from '@/hooks/navigation';
import { Button } from '../Button';
import { Grid } from '../Grid';
import { ValueTile } from './ValueTile';

interface ValueTilesProps {
  tankId: string;
  attention: Attention;
}

/** What only a lab measures, and what is no longer followed, wait behind buttons. */
export function ValueTiles({ tankId, attention }: ValueTilesProps) {
  const go = useGo();
  const [opened, setOpened] = useState<string[]>([]);
  const { tracked, resting } = attention;
  const tested = tracked.filter(({ headline }) => headline);
  const fromLab = tracked.filter(({ headline }) => !headline);
  const folds = [
    {
      name: 'lab',
      label: counted(fromLab.length, 'lab result'),
      verdicts: fromLab,
    },
    {
      name: 'resting',
      label: `${resting.length} not tracked`,
      verdicts: resting,
    },
  ].filter(({ verdicts }) => verdicts.length > 0);
  const isOpen = ({ name }: { name: string }) =>
    opened.includes(name) || tested.length === 0;

  const tile = (verdict: Verdict) => {
    const paramKey = verdict.parameter.key;
    return (
      <ValueTile
        key={paramKey}
        verdict={verdict}
        onPress={() => go.to('ParameterDetail', { tankId, paramKey })}
      />
    );
  };
  return (
    <>
      <Grid columns={[2, 3]}>
        {tested.map(tile)}
        {folds.filter(isOpen).flatMap(({ verdicts }) => verdicts.map(tile))}
      </Grid>
      <View className="flex-row flex-wrap justify-center">
        {folds
          .filter((fold) => !isOpen(fold))
          .map(({ name, label }) => (
            <Button
              key={name}
              variant="plain"
              compact
              label={`Show ${label}`}
              onPress={() => setOpened([...opened, name])}
            />
          ))}
      </View>
    </>
  );
}
