import { NEW_PRODUCT, type ProductChoice } from '@reef/core/dosing/forms';
import { newId } from '../store/newId';
import type { RecordStore, Write } from '../store/recordStore';

/** With several products the keeper chooses; a guess could dose the wrong one. */
export function firstChoice(products: { id: string }[]) {
  const [first, second] = products;
  return second ? undefined : (first?.id ?? NEW_PRODUCT);
}

export const withProductId = <T extends ProductChoice>(values: T): T =>
  values.productId === NEW_PRODUCT
    ? { ...values, productId: newId() }
    : { ...values, newProduct: undefined };

export async function productWrites(
  { productId, newProduct }: ProductChoice,
  _id: string,
  store: RecordStore,
): Promise<Write[]> {
  if (newProduct) return [{ kind: 'product', id: productId, data: newProduct }];
  if (await store.get('product', productId)) return [];
  throw new Error('That product was deleted. Choose another.');
}
