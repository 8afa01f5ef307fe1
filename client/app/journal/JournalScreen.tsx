import { groupBy } from '@reef/core/groupBy';
import { dateText, monthText } from '@reef/core/time/dateText';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { EntryList } from '@/components/journal/EntryList';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useRecentJournal } from '@/hooks/journal';
import { useGo, useParams } from '@/hooks/navigation';

export function JournalScreen() {
  const { tankId } = useParams<'Journal'>();
  const go = useGo();
  const { query, showEarlier } = useRecentJournal(tankId);
  const add = {
    label: 'Add note',
    icon: Plus,
    onPress: () => go.to('NoteForm', { tankId }),
  };
  return (
    <Screen
      narrow
      pullsToSync
      title="Journal"
      actions={!!query.data?.entries.length && <IconButton onHeader {...add} />}
    >
      <Loaded query={query}>
        {({ from, entries, hasEarlier }) => (
          <>
            {entries.length === 0 && (
              <EmptyState
                icon={NotebookPen}
                title={
                  hasEarlier
                    ? `Nothing since ${dateText(from)}`
                    : 'Nothing recorded yet'
                }
                message="Note what you change, such as “Started GFO”. Dose changes, water changes and livestock appear by themselves."
                action={add}
              />
            )}
            {[...groupBy(entries, ({ time }) => monthText(time))].map(
              ([month, own]) => (
                <Section key={month} title={month} testID="journal-month">
                  <EntryList tankId={tankId} entries={own} />
                </Section>
              ),
            )}
            {hasEarlier && (
              <Button
                variant="plain"
                label={`Show before ${dateText(from)}`}
                onPress={showEarlier}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
