import { formatMoney } from '@reef/core/money/amounts';
import { EXPENSE_CATEGORY_NAMES } from '@reef/core/money/categories';
import { dateText } from '@reef/core/time/dateText';
import Fish from 'lucide-react-native/icons/fish';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pipette from 'lucide-react-native/icons/pipette';
import Receipt from 'lucide-react-native/icons/receipt';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wrench from 'lucide-react-native/icons/wrench';
import { useGo } from '@/hooks/navigation';
import { useTanks } from '@/hooks/tanks';
import type { Saved } from '@/lib/store/recordStore';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { SyncBadge } from '../SyncBadge';

const LOOKS = {
  equipment: { icon: Wrench, tone: 'primary' },
  food: { icon: Shrimp, tone: 'teal' },
  dosing: { icon: Pipette, tone: 'violet' },
  livestock: { icon: Fish, tone: 'blue' },
  maintenance: { icon: Sparkles, tone: 'teal' },
  other: { icon: Receipt, tone: 'muted' },
} as const;

interface ExpenseListProps {
  expenses: Saved<'expense'>[];
  nameTanks: boolean;
}

export function ExpenseList({ expenses, nameTanks }: ExpenseListProps) {
  const go = useGo();
  const tanks = useTanks().data;
  return (
    <ListCard>
      {expenses.map((expense) => {
        const { id, tankId, category, vendor, date } = expense;
        const tank = tanks?.find((each) => each.id === tankId);
        const facts = [
          dateText(date),
          vendor && EXPENSE_CATEGORY_NAMES[category],
          nameTanks && (tank?.name ?? 'No tank'),
        ];
        return (
          <ListRow
            key={id}
            {...LOOKS[category]}
            title={vendor || EXPENSE_CATEGORY_NAMES[category]}
            detail={facts.filter(Boolean).join(' · ')}
            value={formatMoney(expense)}
            badges={
              <>
                {!!expense.receiptMediaId && (
                  <Pill label="Receipt" icon={Paperclip} />
                )}
                <SyncBadge state={expense.sync} />
              </>
            }
            onPress={() => go.to('ExpenseForm', { expenseId: id })}
          />
        );
      })}
    </ListCard>
  );
}
