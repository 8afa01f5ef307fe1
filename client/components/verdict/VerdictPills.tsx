import type { Verdict } from '@reef/core/verdict/verdict';
import { Pill } from '../Pill';
import { RangePill } from './RangePill';
import { driftLook, stabilityLook } from './trendLooks';

export function VerdictPills({ verdict }: { verdict: Verdict }) {
  const stability = stabilityLook(verdict);
  return (
    <>
      <RangePill range={verdict.range} stale={verdict.stale} />
      <Pill {...driftLook(verdict)} />
      {stability && <Pill {...stability} />}
    </>
  );
}
