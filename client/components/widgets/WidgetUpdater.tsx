import {
  WIDGET_OFF,
  type WidgetEntry,
} from '@reef/core/reminders/widgetTimeline';
import { useEffect } from 'react';
import { useWidgetSwitch, useWidgetTimeline } from '@/hooks/reminders';
import { useAction } from '@/hooks/store';
import { showOnWidget } from './homeWidget';

/** Keeps the home screen widget in step with the records. */
export function WidgetUpdater() {
  const [isOn] = useWidgetSwitch();
  const timeline = useWidgetTimeline(!!showOnWidget && !!isOn);
  const { mutate: show } = useAction(async (entries: WidgetEntry[]) =>
    showOnWidget?.(entries),
  );
  useEffect(() => {
    if (isOn === false) show([WIDGET_OFF]);
    else if (isOn && timeline) show(timeline);
  }, [isOn, timeline, show]);
  return null;
}
