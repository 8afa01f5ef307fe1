import type { Reminder } from '@reef/core/reminders/upcoming';

export type NotifierPermission =
  'granted' | 'askable' | 'denied' | 'unsupported';

export type ReminderSubject = Pick<Reminder, 'about' | 'tankId'>;

export interface Notifier {
  permission(): Promise<NotifierPermission>;
  /** Shows the system's question, where it may still be asked. */
  askPermission(): Promise<NotifierPermission>;
  /** Makes these the app's only pending notifications. */
  replaceAll(reminders: readonly Reminder[]): Promise<void>;
  /** Reports a tap on a reminder, the one that started the app included. */
  onOpened(listener: (subject: ReminderSubject) => void): () => void;
}
