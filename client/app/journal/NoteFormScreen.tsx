import { journalNoteSchema } from '@reef/core/records/journal';
import { pastInstant } from '@reef/core/records/notAhead';
import { nowInstant } from '@reef/core/time/zoned';
import { useState } from 'react';
import { DateTimeField } from '@/components/form/DateFields';
import { FormGroup } from '@/components/form/FormGroup';
import { RecordForm } from '@/components/form/RecordForm';
import { TextField } from '@/components/form/TextField';
import { useParams } from '@/hooks/navigation';

const formSchema = journalNoteSchema.extend({ notedAt: pastInstant });

export function NoteFormScreen() {
  const { tankId, noteId } = useParams<'NoteForm'>();
  const [notedAt] = useState(nowInstant);
  return (
    <RecordForm
      kind="journalNote"
      id={noteId}
      noun="note"
      schema={formSchema}
      defaults={{ tankId, notedAt }}
    >
      {({ control }) => (
        <FormGroup title="Journal">
          <TextField
            multiline
            control={control}
            name="text"
            label="Note"
            placeholder="e.g. Started GFO"
            autoFocus={!noteId}
          />
          <DateTimeField control={control} name="notedAt" label="When" />
        </FormGroup>
      )}
    </RecordForm>
  );
}
