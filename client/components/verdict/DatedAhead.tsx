import { formatReading, withUnit } from '@reef/core/parameters/format';
import { displayUnit } from '@reef/core/parameters/units';
import { dateText } from '@reef/core/time/dateText';
import type { JudgedReading } from '@reef/core/verdict/verdict';
import { counted } from '@reef/core/verdict/wording';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useGo } from '@/hooks/navigation';
import { useCatalogue } from '@/hooks/parameters';
import { useSettings } from '@/hooks/settings';
import { Notice } from '../Notice';

interface DatedAheadProps {
  tankId: string;
  /** Oldest first. */
  readings: JudgedReading[];
}

/** Readings dated in the future, with the way to the first one's date. */
export function DatedAhead({ tankId, readings }: DatedAheadProps) {
  const go = useGo();
  const catalogue = useCatalogue();
  const settings = useSettings();
  const [first] = readings;
  if (!first) return null;

  const { paramKey, takenAt, source, icpReportId } = first;
  const parameter = catalogue.get(paramKey);
  const unit = displayUnit(parameter, settings);
  const others = readings.length > 1 ? `, and ${readings.length - 1} more` : '';
  function correct() {
    if (icpReportId) go.to('LabReportForm', { tankId, reportId: icpReportId });
    else if (source !== 'manual') go.to('Readings', { tankId, paramKey });
    else go.to('EditTest', { tankId, time: String(Date.parse(takenAt)) });
  }
  return (
    <Notice
      tone="warn"
      icon={CalendarX}
      title={`${counted(readings.length, 'reading')} dated ahead`}
      message={`${parameter.label} ${withUnit(formatReading(first, unit), unit)} on ${dateText(takenAt)}${others}. Verdicts leave out what is still to come.`}
      action={{ label: 'Correct', onPress: correct }}
    />
  );
}
