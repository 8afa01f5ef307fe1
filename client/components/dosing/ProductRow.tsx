import { PRODUCT_TYPE_NAMES } from '@reef/core/dosing/wording';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useCatalogue } from '@/hooks/parameters';
import { useGo } from '@/hooks/navigation';
import type { Saved } from '@/lib/store/recordStore';
import { ListRow } from '../ListRow';
import { SyncBadge } from '../SyncBadge';

export function ProductRow({ product }: { product: Saved<'product'> }) {
  const go = useGo();
  const catalogue = useCatalogue();
  const link = product.paramKey
    ? catalogue.get(product.paramKey).label
    : 'No linked parameter';
  return (
    <ListRow
      icon={FlaskConical}
      tone="teal"
      title={product.name}
      detail={`${PRODUCT_TYPE_NAMES[product.type]} · ${link}`}
      badges={<SyncBadge state={product.sync} />}
      onPress={() => go.to('ProductForm', { productId: product.id })}
    />
  );
}
