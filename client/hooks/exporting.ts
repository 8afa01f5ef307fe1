import type { AiFormat } from '@reef/core/export/aiText';
import type { History } from '@reef/core/export/history';
import { targetFor } from '@reef/core/parameters/targets';
import { systemClock } from '@reef/core/time/zoned';
import { judgeTank } from '@reef/core/verdict/verdict';
import { counted } from '@reef/core/verdict/wording';
import { setStringAsync } from 'expo-clipboard';
import { toast } from '@/lib/feedback/toast';
import { shareFile } from '@/lib/files/shareFile';
import { gatherHistory, type ExportChoice } from '@/lib/transfer/gatherHistory';
import { loadEngine } from '@/lib/transfer/loadEngine';
import { screenPace } from '@/lib/transfer/screenPace';
import { recentReadings } from '@/lib/verdict/recentReadings';
import { useSettings } from './settings';
import { useAction } from './store';

const countRecords = ({ readings = [], records }: History) =>
  records.reduce((sum, [, each]) => sum + each.length, readings.length);

export const useCsvExport = () =>
  useAction(async (choice: ExportChoice, store) => {
    const { exportCsv } = await loadEngine();
    const history = await gatherHistory(store, choice, systemClock().timeZone);
    const count = countRecords(history);
    if (count === 0) {
      throw new Error('Nothing to export. Choose other dates or records.');
    }
    await shareFile(await exportCsv(history, screenPace()));
    toast.success(`Exported ${counted(count, 'record')}`);
  });

interface AiOrder extends ExportChoice {
  format: AiFormat;
  delivery: 'copy' | 'share';
}

export function useAiExport() {
  const settings = useSettings();
  return useAction(async ({ format, delivery, ...choice }: AiOrder, store) => {
    const { buildReport, reportFile } = await loadEngine();
    const clock = systemClock();
    const tankId = choice.tank.id;
    const history = await gatherHistory(store, choice, clock.timeZone);
    const targets = await store.list('tankTarget', { tankId });
    const alertSettings = await store.list('alertSetting', { tankId });
    const verdicts = judgeTank(
      await recentReadings(store, tankId),
      history.catalogue,
      (parameter) => targetFor(parameter, targets),
      clock,
    );
    const file = reportFile(
      buildReport(history, verdicts, settings, clock.now, alertSettings),
      format,
    );
    if (delivery === 'share') return shareFile(file);
    if (!(await setStringAsync(file.content))) {
      throw new Error(
        'The report could not be copied. Save it as a file instead.',
      );
    }
    toast.success('Report copied');
  });
}
