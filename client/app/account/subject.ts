import { DeletionPanel } from '@/components/account/DeletionPanel';
import { KeepAccountOffer } from '@/components/account/KeepAccount';
import { SummaryPanel } from '@/components/account/SummaryPanel';
import type { Subject } from '@/lib/navigation/screens';

export const accountSubject: Subject = {
  settingsPanels: [SummaryPanel, DeletionPanel],
  background: [KeepAccountOffer],
};
