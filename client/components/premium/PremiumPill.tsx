import Crown from 'lucide-react-native/icons/crown';
import { useIsPremium } from '@/hooks/premium';
import { Pill } from '../Pill';

/** Marks what is locked, and goes once it no longer is. */
export function PremiumPill() {
  return !useIsPremium() && <Pill label="Premium" tone="accent" icon={Crown} />;
}
