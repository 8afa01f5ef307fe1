import type { ImportedReading, ImportPlan } from '@reef/core/import/plan';
import { useCatalogue } from '@/hooks/parameters';
import { PagedRows } from './PagedRows';

export function LeftOutList({
  plan: { skipped, remarks },
  duplicates,
}: {
  plan: ImportPlan;
  duplicates: ImportedReading[];
}) {
  const catalogue = useCatalogue();
  return (
    <>
      <PagedRows
        title="Left out"
        items={skipped}
        shownAtFirst={10}
        describe={(each) => each}
      />
      <PagedRows
        title="Imported, with a doubt"
        items={remarks}
        shownAtFirst={3}
        describe={(each) => each}
      />
      <PagedRows
        title="Duplicates"
        items={duplicates}
        shownAtFirst={3}
        describe={({ row, sheet, paramKey }) => ({
          row,
          sheet,
          reason: `${catalogue.get(paramKey).label}: the tank has this reading`,
        })}
      />
    </>
  );
}
