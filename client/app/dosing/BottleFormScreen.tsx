import { bottleFormSchema, withLevel } from '@reef/core/dosing/forms';
import { correctedNow } from '@reef/core/time/zoned';
import { Button } from '@/components/Button';
import { ProductChooser } from '@/components/dosing/ProductChooser';
import { FormGroup } from '@/components/form/FormGroup';
import { NumberField } from '@/components/form/NumberField';
import { RecordForm } from '@/components/form/RecordForm';
import { LoadingScreen } from '@/components/LoadingScreen';
import { useSupplies } from '@/hooks/dosing';
import { useParams } from '@/hooks/navigation';
import { useCatalogue } from '@/hooks/parameters';
import { keepOtherLevels } from '@/lib/dosing/keepLevels';
import {
  firstChoice,
  productWrites,
  withProductId,
} from '@/lib/dosing/productChoice';

export function BottleFormScreen() {
  const { bottleId } = useParams<'BottleForm'>();
  const catalogue = useCatalogue();
  const query = useSupplies();
  if (!query.data) return <LoadingScreen title="Bottle" query={query} />;

  const { products, bottles } = query.data;
  const level = bottles.find(({ bottle }) => bottle.id === bottleId);
  return (
    <RecordForm
      kind="bottle"
      id={bottleId}
      noun="bottle"
      schema={bottleFormSchema(catalogue)}
      defaults={{ productId: firstChoice(products) }}
      derive={() => level && { remainingMl: level.remainingMl }}
      finish={(bottle, changes) =>
        withProductId(
          withLevel(
            bottle,
            'remainingMl' in changes ? undefined : level,
            correctedNow(),
          ),
        )
      }
      alsoWrite={async (bottle, id, store) => [
        ...(await productWrites(bottle, id, store)),
        ...(bottle.levelSetAt === level?.bottle.levelSetAt
          ? []
          : (await keepOtherLevels(store, id)).writes),
      ]}
      alongsideDelete={keepOtherLevels}
      deleteConsequence="The doses logged from it stay."
    >
      {(form) => (
        <>
          <ProductChooser form={form} products={products} />
          <FormGroup title="Bottle">
            <NumberField
              control={form.control}
              name="capacityMl"
              label="Capacity"
              suffix="ml"
            />
            <NumberField
              control={form.control}
              name="remainingMl"
              label="Level now"
              suffix="ml"
              placeholder="Full"
              hint="What is dosed from now on comes off this level"
            />
            {!!bottleId && (
              <Button
                variant="secondary"
                label="Set to full"
                onPress={() =>
                  form.setValue('remainingMl', form.getValues('capacityMl'), {
                    shouldValidate: true,
                  })
                }
              />
            )}
          </FormGroup>
        </>
      )}
    </RecordForm>
  );
}
