import { AccountPanel } from '@/components/account/AccountPanel';
import { SummaryPanel } from '@/components/account/SummaryPanel';
import type { Subject } from '@/lib/navigation/screens';

export const accountSubject: Subject = {
  settingsPanels: [SummaryPanel, AccountPanel],
};
