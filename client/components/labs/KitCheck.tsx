import { formatReading, withUnit } from '@reef/core/parameters/format';
import { displayUnit } from '@reef/core/parameters/units';
import { dateText } from '@reef/core/time/dateText';
import { type ReportResults, useKitDisagreements } from '@/hooks/labs';
import { useSettings } from '@/hooks/settings';
import { Notice } from '../Notice';

const ADVICE =
  "Check the kit's expiry date, or try it on a reference solution, before you dose by either.";

/** Draws nothing where the keeper's own tests agree with the lab. */
export function KitCheck(report: ReportResults) {
  const settings = useSettings();
  const lines = useKitDisagreements(report).map(({ parameter, lab, kit }) => {
    const unit = displayUnit(parameter, settings);
    const [yours, theirs] = [kit, lab].map((each) =>
      withUnit(formatReading(each, unit), unit),
    );
    return `${parameter.label}: your test ${yours} on ${dateText(kit.takenAt)}; the lab ${theirs}.`;
  });
  if (lines.length === 0) return null;
  return (
    <Notice
      tone="warn"
      title="Your kit and the lab disagree"
      message={[...lines, ADVICE].join('\n')}
    />
  );
}
