import type { User } from '@reef/core/account/contract';
import { dateText } from '@reef/core/time/dateText';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { openUpgrade } from '@/lib/premium/upgrade';
import { useSession } from '@/lib/session/session';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

const ORIGINS: Record<NonNullable<User['premiumSource']>, string> = {
  apple: 'Bought on the App Store',
  'apple-sandbox': 'Sandbox test purchase',
  google: 'Bought on Google Play',
  operator: "Given by this server's operator",
  local: 'Demo purchase',
};

const describePurchase = ({ premiumSource, premiumPurchasedAt }: User) =>
  [
    premiumSource && ORIGINS[premiumSource],
    premiumPurchasedAt && dateText(premiumPurchasedAt),
  ]
    .filter(Boolean)
    .join(', ');

export function PremiumPanel() {
  const user = useSession((session) => session.user);
  return (
    <Section title="Premium">
      <ListCard>
        <ListRow
          icon={Crown}
          tone="accent"
          title={user?.premium ? 'Premium is active' : 'Unlock Premium'}
          detail={
            user?.premium
              ? describePurchase(user)
              : 'You are on the free plan. One payment adds six tools.'
          }
          onPress={openUpgrade}
        />
        <ListRow
          icon={RotateCcw}
          title="Restore purchase"
          onPress={() => openUpgrade({ restore: true })}
        />
      </ListCard>
    </Section>
  );
}
