import * as z from 'zod';
import { instant, recordId, requiredText } from './fields';

export const journalNoteSchema = z.object({
  tankId: recordId,
  notedAt: instant,
  text: requiredText('a note', 4000),
});
