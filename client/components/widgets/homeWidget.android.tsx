import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  entryAt,
  linesWithin,
  type WidgetEntry,
} from '@reef/core/reminders/widgetTimeline';
import {
  FlexWidget,
  type HexColor,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
  type WidgetInfo,
} from 'react-native-android-widget';
import palette from '@/lib/theme/palette.json';
import { DUE_WIDGET } from './widgetLink';

const TIMELINE_KEY = 'widgetTimeline';

/** In dp. */
const SIZES = { padding: 14, headline: 28, row: 21 };

function dueToday(
  entry: WidgetEntry,
  height: number,
  colours: typeof palette.light,
) {
  const room = height - 2 * SIZES.padding - SIZES.headline;
  const lines = linesWithin(entry, Math.max(1, Math.floor(room / SIZES.row)));
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: DUE_WIDGET.url }}
      accessibilityLabel={[entry.headline, ...lines].join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: SIZES.padding,
        borderRadius: 16,
        backgroundColor: colours.card as HexColor,
      }}
    >
      <TextWidget
        text={entry.headline}
        maxLines={1}
        truncate="END"
        style={{
          fontSize: 17,
          fontWeight: 'bold',
          marginBottom: 4,
          color: colours.primary as HexColor,
        }}
      />
      {lines.map((line, row) => (
        <TextWidget
          key={row}
          text={line}
          maxLines={lines.length > 1 ? 1 : 2}
          truncate="END"
          style={{ fontSize: 14, color: colours.ink as HexColor }}
        />
      ))}
    </FlexWidget>
  );
}

async function draw({ height }: WidgetInfo) {
  const timeline = JSON.parse(
    (await AsyncStorage.getItem(TIMELINE_KEY)) ?? '[]',
  );
  const entry = entryAt(timeline, Date.now());
  return {
    light: dueToday(entry, height, palette.light),
    dark: dueToday(entry, height, palette.dark),
  };
}

// Android runs this every half hour, with no screen and the store closed.
registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
  renderWidget(await draw(widgetInfo)),
);

export async function showOnWidget(timeline: WidgetEntry[]) {
  await AsyncStorage.setItem(TIMELINE_KEY, JSON.stringify(timeline));
  await requestWidgetUpdate({
    widgetName: DUE_WIDGET.name,
    renderWidget: draw,
  });
}
