import { WIDGET_OFF } from '@reef/core/reminders/widgetTimeline';
import { useSession } from '@/lib/session/session';
import { showOnWidget } from './homeWidget';

// The widget's text lies outside the encrypted store, so it goes with the
// session, however that ends.
useSession.subscribe(({ status }) => {
  if (status === 'signedOut') void showOnWidget?.([WIDGET_OFF]);
});
