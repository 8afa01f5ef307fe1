import Pipette from 'lucide-react-native/icons/pipette';
import { useEffect, useState } from 'react';
import { usePremiumGate } from '@/hooks/premium';
import { useAction } from '@/hooks/store';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { PremiumPill } from '../premium/PremiumPill';

const SHOWN_KEY = 'adviceHintShown';

/** Tells a free keeper that there is advice, on one visit only. */
export function AdviceHint() {
  const gate = usePremiumGate();
  const [isFirstTime, setIsFirstTime] = useState(false);
  const { mutate: claim } = useAction(async (_: void, store) => {
    if (await store.getLocal(SHOWN_KEY)) return;
    await store.setLocal(SHOWN_KEY, true);
    setIsFirstTime(true);
  });
  useEffect(() => claim(), [claim]);
  if (!isFirstTime) return null;
  return (
    <ListCard testID="advice-hint">
      <ListRow
        icon={Pipette}
        tone="muted"
        title="Dose advice is ready"
        detail="The daily dose that would hold this level"
        badges={<PremiumPill />}
        // The card takes this row's place once Premium is there.
        onPress={() => gate('dosingCalculator', () => {})}
      />
    </ListCard>
  );
}
