import type { Verdict } from '@reef/core/verdict/verdict';
import { describeAge } from '@reef/core/verdict/wording';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useSetTracked } from '@/hooks/alerts';
import { useClock } from '@/hooks/clock';
import { useGo } from '@/hooks/navigation';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

interface OverdueSheetProps {
  tankId: string;
  overdue: Verdict[];
  visible: boolean;
  onClose: () => void;
}

/** The two answers to an overdue test: log one, or stop tracking it. */
export function OverdueSheet({ tankId, overdue, ...sheet }: OverdueSheetProps) {
  const go = useGo();
  const clock = useClock();
  const setTracked = useSetTracked(tankId);
  const logTest = () => {
    sheet.onClose();
    go.to('LogTest', { tankId, paramKey: overdue[0]?.parameter.key });
  };
  return (
    <Sheet
      title="Overdue for a test"
      {...sheet}
      footer={
        <Button label="Log a test" icon={FlaskConical} onPress={logTest} />
      }
    >
      <ListCard>
        {overdue.map(({ parameter, newest }) => (
          <ListRow
            key={parameter.key}
            title={parameter.label}
            detail={`Last read ${describeAge(newest.takenAt, clock)}`}
            action={
              <Button
                variant="plain"
                compact
                label="Stop tracking"
                name={`Stop tracking ${parameter.label}`}
                onPress={() => {
                  if (overdue.length === 1) sheet.onClose();
                  setTracked(parameter, false);
                }}
              />
            }
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
