import type { Verdict } from '@reef/core/verdict/verdict';
import { counted } from '@reef/core/verdict/wording';
import { useState } from 'react';
import { useGo } from '@/hooks/navigation';
import { Button } from '../Button';
import { Grid } from '../Grid';
import { ValueTile } from './ValueTile';

/** A lab report brings dozens of elements, so those wait behind a button. */
export function ValueTiles({
  tankId,
  verdicts,
}: {
  tankId: string;
  verdicts: Verdict[];
}) {
  const go = useGo();
  const [withLab, setWithLab] = useState(false);
  const everyday = verdicts.filter(
    ({ parameter, headline }) => headline || parameter.group === 'water',
  );
  const shown = withLab || everyday.length === 0 ? verdicts : everyday;
  return (
    <>
      <Grid columns={[2, 3]}>
        {shown.map((verdict) => {
          const paramKey = verdict.parameter.key;
          return (
            <ValueTile
              key={paramKey}
              verdict={verdict}
              onPress={() => go.to('ParameterDetail', { tankId, paramKey })}
            />
          );
        })}
      </Grid>
      {shown.length < verdicts.length && (
        <Button
          variant="plain"
          compact
          label={`Show ${counted(verdicts.length - shown.length, 'lab element')}`}
          onPress={() => setWithLab(true)}
        />
      )}
    </>
  );
}
