import { type ReactElement, useState } from 'react';
import type { Saved } from '@/lib/store/recordStore';
import { Button } from '../Button';
import { Grid } from '../Grid';

const PAGE = 12;

interface PagedAlbumProps {
  items: Saved<'media'>[];
  /** Gives it its key too. */
  tile: (media: Saved<'media'>) => ReactElement;
}

/** For an album inside something that scrolls. */
export function PagedAlbum({ items, tile }: PagedAlbumProps) {
  const [count, setCount] = useState(PAGE);
  return (
    <>
      <Grid columns={[3, 3]}>{items.slice(0, count).map(tile)}</Grid>
      {items.length > count && (
        <Button
          variant="plain"
          label="Show earlier"
          onPress={() => setCount(count + PAGE)}
        />
      )}
    </>
  );
}
