import { parText } from '@reef/core/par/entry';
import { summarisePar, type ParPoint } from '@reef/core/par/interpolate';
import { Fact } from '../Fact';
import { Grid } from '../Grid';

export function ParSummary({ points }: { points: ParPoint[] }) {
  if (points.length === 0) return null;
  const { low, mean, high } = summarisePar(points);
  return (
    <Grid columns={[3, 3]}>
      {Object.entries({ Lowest: low, Average: mean, Highest: high }).map(
        ([label, par]) => (
          <Fact key={label} label={label} value={parText(par)} />
        ),
      )}
    </Grid>
  );
}
