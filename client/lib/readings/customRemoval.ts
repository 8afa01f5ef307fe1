import type { RecordStore, Saved, Write } from '../store/recordStore';
import { readingRemoval } from './writes';

/** A custom parameter takes its readings and targets, and unlinks its products. */
export async function planCustomRemoval(store: RecordStore, paramKey: string) {
  const tanks = await store.list('tank');
  const readings = (
    await Promise.all(
      tanks.map(({ id }) => store.readings({ tankId: id, paramKey })),
    )
  ).flat();
  const { writes, undo } = readingRemoval(readings);
  const remove = <K extends 'parameterDef' | 'tankTarget' | 'alertSetting'>(
    kind: K,
    data: Saved<K>,
  ) => {
    writes.push({ kind, id: data.id, deleted: true } as Write);
    undo.push({ kind, id: data.id, data } as Write);
  };
  for (const kind of ['tankTarget', 'alertSetting'] as const) {
    for (const record of await store.list(kind)) {
      if (record.paramKey === paramKey) remove(kind, record);
    }
  }
  for (const definition of await store.list('parameterDef')) {
    if (definition.key === paramKey) remove('parameterDef', definition);
  }
  for (const product of await store.list('product')) {
    if (product.paramKey !== paramKey) continue;
    const { id } = product;
    writes.push({
      kind: 'product',
      id,
      data: { ...product, paramKey: undefined, effectPerMlPer100L: undefined },
    });
    undo.push({ kind: 'product', id, data: product });
  }
  return { writes, undo, readingCount: readings.length };
}
