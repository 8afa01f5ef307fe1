import { JournalLink } from '@/components/journal/JournalLink';
import type { Subject } from '@/lib/navigation/screens';
import { JournalScreen } from './JournalScreen';
import { NoteFormScreen } from './NoteFormScreen';

declare module '@/lib/navigation/screens' {
  interface ScreenParams {
    Journal: { tankId: string };
    NoteForm: { tankId: string; noteId?: string };
  }
}

export const journalSubject: Subject = {
  screens: {
    Journal: {
      path: 'tanks/:tankId/journal',
      title: 'Journal',
      component: JournalScreen,
    },
    NoteForm: {
      path: 'tanks/:tankId/note',
      title: 'Note',
      component: NoteFormScreen,
    },
  },
  tankLinks: [JournalLink],
};
