import { counted } from '@reef/core/verdict/wording';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useGo } from '@/hooks/navigation';
import { useNewest } from '@/hooks/records';
import type { Supplies } from '@/lib/dosing/supplies';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card, ListCard } from '../Card';
import { Section } from '../Section';
import { BottleCard } from './BottleCard';
import { DoseList } from './DoseList';
import { PlanList } from './PlanList';
import { ProductRow } from './ProductRow';

const adding = (label: string, onPress: () => void) => ({
  label,
  onPress,
  icon: Plus,
});

const Blank = ({ text }: { text: string }) => (
  <Card>
    <AppText variant="caption">{text}</AppText>
  </Card>
);

export function Plans({
  tankId,
  plans,
}: { tankId: string } & Pick<Supplies, 'plans'>) {
  const go = useGo();
  const own = plans.filter(({ plan }) => plan.tankId === tankId);
  return (
    <Section
      title="Plans"
      testID="plans"
      action={adding('Add plan', () => go.to('PlanForm', { tankId }))}
    >
      {own.length > 0 ? (
        <PlanList tankId={tankId} items={own} />
      ) : (
        <Blank text="Add a plan for each product that you dose every day." />
      )}
    </Section>
  );
}

export function Bottles({ bottles }: Pick<Supplies, 'bottles'>) {
  const go = useGo();
  const [showsAll, setShowsAll] = useState(false);
  const replaced = bottles.filter((item) => item.replaced);
  const current = bottles.filter((item) => !item.replaced);
  return (
    <Section
      title="Bottles"
      action={adding('Add bottle', () => go.to('BottleForm'))}
    >
      {[...current, ...(showsAll ? replaced : [])].map((item) => (
        <BottleCard key={item.bottle.id} item={item} />
      ))}
      {!showsAll && replaced.length > 0 && (
        <Button
          variant="plain"
          label={`Show ${counted(replaced.length, 'empty bottle')}`}
          onPress={() => setShowsAll(true)}
        />
      )}
      {bottles.length === 0 && (
        <Blank text="Add a bottle to see what remains and how many days it will last." />
      )}
    </Section>
  );
}

export function Doses({ tankId }: { tankId: string }) {
  const go = useGo();
  const { rows, showMore } = useNewest('doseLog', tankId);
  return (
    <Section
      title="Doses"
      testID="doses"
      action={adding('Log dose', () => go.to('DoseForm', { tankId }))}
    >
      {rows.length > 0 ? (
        <DoseList doses={rows} />
      ) : (
        <Blank text="Log a dose and it is listed here." />
      )}
      {showMore && (
        <Button variant="plain" label="Show earlier" onPress={showMore} />
      )}
    </Section>
  );
}

export function Products({ products }: Pick<Supplies, 'products'>) {
  const go = useGo();
  return (
    <Section
      title="Products"
      testID="products"
      action={adding('Add product', () => go.to('ProductForm'))}
    >
      {products.length > 0 ? (
        <ListCard>
          {products.map((product) => (
            <ProductRow key={product.id} product={product} />
          ))}
        </ListCard>
      ) : (
        <Blank text="Products and their bottles serve all your tanks." />
      )}
    </Section>
  );
}
