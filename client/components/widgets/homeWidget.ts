import type { WidgetEntry } from '@reef/core/reminders/widgetTimeline';

/** Replaces all that the widget holds. A browser has no widget. */
export const showOnWidget:
  ((timeline: WidgetEntry[]) => Promise<void>) | undefined = undefined;
