import { PremiumHost } from '@/components/premium/PremiumHost';
import { PremiumPanel } from '@/components/premium/PremiumPanel';
import type { Subject } from '@/lib/navigation/screens';

export const premiumSubject: Subject = {
  settingsPanels: [PremiumPanel],
  background: [PremiumHost],
};
