import type { Skipped } from '@reef/core/import/plan';
import { useState } from 'react';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

const PAGE = 100;

interface PagedRowsProps<T> {
  title: string;
  items: T[];
  shownAtFirst: number;
  describe: (item: T) => Skipped;
}

export function PagedRows<T>({
  title,
  items,
  shownAtFirst,
  describe,
}: PagedRowsProps<T>) {
  const [shown, setShown] = useState(shownAtFirst);
  if (items.length === 0) return null;
  const more = Math.min(PAGE, items.length - shown);
  return (
    <Section title={title}>
      <ListCard>
        {items
          .slice(0, shown)
          .map(describe)
          .map(({ row, sheet, reason }, index) => (
            <ListRow
              key={index}
              title={sheet ? `${sheet}, row ${row}` : `Row ${row}`}
              detail={reason}
            />
          ))}
        {more > 0 && (
          <Button
            variant="plain"
            label={`Show ${more} more`}
            onPress={() => setShown(shown + more)}
          />
        )}
      </ListCard>
    </Section>
  );
}
