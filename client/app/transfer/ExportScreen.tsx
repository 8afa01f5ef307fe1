import type { AiFormat } from '@reef/core/export/aiText';
import type { RecordKind } from '@reef/core/records/kinds';
import { systemClock } from '@reef/core/time/zoned';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Segmented } from '@/components/Choices';
import { FormGroup } from '@/components/form/FormGroup';
import { PremiumPill } from '@/components/premium/PremiumPill';
import { Screen } from '@/components/Screen';
import { NoTanks } from '@/components/tanks/NoTanks';
import { TankSwitcher } from '@/components/tanks/TankSwitcher';
import {
  DateRangeFields,
  dateRangeOf,
  rangeError,
  type RangeChoice,
} from '@/components/transfer/DateRangeFields';
import { KindChips } from '@/components/transfer/KindChips';
import { useAiExport, useCsvExport } from '@/hooks/exporting';
import { useParams } from '@/hooks/navigation';
import { usePremiumGate } from '@/hooks/premium';
import { useCurrentTank, useTank } from '@/hooks/tanks';

const TITLE = 'Reports and export';

const FORMATS = [
  { value: 'csv', label: 'CSV' },
  { value: 'markdown', label: 'AI text' },
  { value: 'json', label: 'AI JSON' },
] as const;

const ABOUT_CSV =
  'Free, and opens in any spreadsheet. Several kinds of record come as a zip with a file for each.';
const ABOUT_AI =
  'Your records with their units, targets and verdicts, ready to paste into an AI tool. Nothing is sent anywhere by the app.';

const HAND_OVER = Platform.select({
  web: { verb: 'Download', icon: Download },
  default: { verb: 'Share', icon: Share },
});

export function ExportScreen() {
  const [tankId, setTankId] = useState(useParams<'Export'>()?.tankId);
  const current = useCurrentTank();
  const tank = useTank(tankId) ?? current.tank;
  const [dates, setDates] = useState<RangeChoice>({ period: 'all' });
  const [kinds, setKinds] = useState<RecordKind[]>(['reading']);
  const [format, setFormat] = useState<'csv' | AiFormat>('csv');
  const csv = useCsvExport();
  const ai = useAiExport();
  const gate = usePremiumGate();
  if (!tank)
    return <Screen title={TITLE}>{!current.isPending && <NoTanks />}</Screen>;

  function send(delivery: 'copy' | 'share') {
    if (!tank) return;
    const choice = { tank, kinds, range: dateRangeOf(dates, systemClock()) };
    if (format === 'csv') csv.mutate(choice);
    else gate('aiExport', () => ai.mutate({ ...choice, format, delivery }));
  }
  const isCsv = format === 'csv';
  const disabled = kinds.length === 0 || !!rangeError(dates);
  const delivering = ai.isPending ? ai.variables.delivery : undefined;

  return (
    <Screen
      title={TITLE}
      eyebrow={tank.name}
      narrow
      footer={
        <View className="flex-row gap-3">
          {!isCsv && (
            <Button
              className="flex-1"
              variant="secondary"
              label="Copy"
              icon={Copy}
              disabled={disabled}
              busy={delivering === 'copy'}
              onPress={() => send('copy')}
            />
          )}
          <Button
            className="flex-1"
            label={isCsv ? `${HAND_OVER.verb} CSV` : HAND_OVER.verb}
            icon={HAND_OVER.icon}
            disabled={disabled}
            busy={csv.isPending || delivering === 'share'}
            onPress={() => send('share')}
          />
        </View>
      }
    >
      <TankSwitcher tankId={tank.id} onChange={setTankId} />
      <FormGroup title="Format">
        <Segmented
          label="Format"
          options={FORMATS}
          value={format}
          onChange={setFormat}
        />
        <View className="gap-2">
          {!isCsv && <PremiumPill />}
          <AppText variant="caption">{isCsv ? ABOUT_CSV : ABOUT_AI}</AppText>
        </View>
      </FormGroup>
      <DateRangeFields value={dates} onChange={setDates} />
      <KindChips value={kinds} onChange={setKinds} />
    </Screen>
  );
}
