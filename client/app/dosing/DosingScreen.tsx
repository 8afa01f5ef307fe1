import Calculator from 'lucide-react-native/icons/calculator';
import { ListCard } from '@/components/Card';
import {
  Bottles,
  Doses,
  Plans,
  Products,
} from '@/components/dosing/DosingSections';
import { Columns } from '@/components/Grid';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/Loaded';
import { PremiumPill } from '@/components/premium/PremiumPill';
import { Screen } from '@/components/Screen';
import { useSupplies } from '@/hooks/dosing';
import { useGo, useParams } from '@/hooks/navigation';
import { usePremiumGate } from '@/hooks/premium';

export function DosingScreen() {
  const { tankId } = useParams<'Dosing'>();
  const go = useGo();
  const gate = usePremiumGate();
  return (
    <Screen title="Dosing">
      <Loaded query={useSupplies()}>
        {({ plans, bottles, products }) => (
          <Columns
            main={
              <>
                <Plans tankId={tankId} plans={plans} />
                <ListCard>
                  <ListRow
                    icon={Calculator}
                    tone="accent"
                    title="Dose calculator"
                    detail="How much to add to reach a target"
                    badges={<PremiumPill />}
                    onPress={() =>
                      gate('dosingCalculator', () =>
                        go.to('DoseCalculator', { tankId }),
                      )
                    }
                  />
                </ListCard>
                <Bottles bottles={bottles} />
              </>
            }
            side={
              <>
                <Doses tankId={tankId} />
                <Products products={products} />
              </>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
