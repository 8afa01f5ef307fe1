import type { Verdict } from '@reef/core/verdict/verdict';
import { useUnit } from '@/hooks/verdicts';
import { Pill } from '../Pill';
import { rangeLook, stabilityLook, trendLook } from './looks';

export function VerdictPills({ verdict }: { verdict: Verdict }) {
  const unit = useUnit(verdict.parameter);
  const stability = stabilityLook(verdict);
  return (
    <>
      <Pill {...rangeLook(verdict)} />
      <Pill {...trendLook(verdict, unit)} />
      {stability && <Pill {...stability} />}
    </>
  );
}
