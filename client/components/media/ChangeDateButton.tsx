import { pastDate } from '@reef/core/records/notAhead';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import * as z from 'zod';
import { useZodForm } from '@/hooks/forms';
import { useAction } from '@/hooks/store';
import { toast } from '@/lib/feedback/toast';
import { shownTime } from '@/lib/media/album';
import type { Saved } from '@/lib/store/recordStore';
import { Button } from '../Button';
import { DateField } from '../form/DateFields';
import { Sheet } from '../Sheet';

const schema = z.object({ date: pastDate });

interface DateSheetProps {
  media: Saved<'media'>;
  onClose: () => void;
}

function DateSheet({ media, onClose }: DateSheetProps) {
  const was = shownTime(media);
  const form = useZodForm(schema, { date: was && format(was, 'yyyy-MM-dd') });
  const save = useAction(
    async ({ date }: z.infer<typeof schema>, store) => {
      // The time of day stays, and with it the order of one day's photos.
      const time = was ? format(was, 'HH:mm:ss') : '12:00';
      const takenAt = parseISO(`${date}T${time}`).toISOString();
      await store.write([
        {
          kind: 'media',
          id: media.id,
          data: { ...media, takenAt },
          base: media,
        },
      ]);
    },
    () => {
      toast.success('Date saved');
      onClose();
    },
  );
  return (
    <Sheet
      visible
      title="Change the date"
      onClose={onClose}
      footer={
        <Button
          label="Save date"
          busy={save.isPending}
          onPress={form.handleSubmit((entry) => save.mutate(entry))}
        />
      }
    >
      <DateField control={form.control} name="date" label="Taken on" />
    </Sheet>
  );
}

export function ChangeDateButton({ media }: { media: Saved<'media'> }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="plain"
        icon={CalendarDays}
        label="Change date"
        className="self-center"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateSheet media={media} onClose={() => setIsOpen(false)} />}
    </>
  );
}
