import Trash from 'lucide-react-native/icons/trash';
import { useGo } from '@/hooks/navigation';
import { type Doomed, useRemove } from '@/hooks/records';
import { IconButton } from './IconButton';

/** In the header of a screen that shows one record. It leaves that screen. */
export function DeleteButton({ label, ...doomed }: Doomed & { label: string }) {
  const go = useGo();
  const remove = useRemove();
  const press = () => remove.mutate({ ...doomed, onDeleted: go.back });
  return <IconButton onHeader icon={Trash} label={label} onPress={press} />;
}
