import Receipt from 'lucide-react-native/icons/receipt';
import { useGo } from '@/hooks/navigation';
import { SectionLink } from '../SectionLink';

export function ExpensesLink({ tankId }: { tankId: string }) {
  const go = useGo();
  return (
    <SectionLink
      title="Expenses"
      icon={Receipt}
      tone="teal"
      onPress={() => go.to('Expenses', { tankId })}
    />
  );
}
