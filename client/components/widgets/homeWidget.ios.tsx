import { Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import {
  linesWithin,
  type WidgetEntry,
} from '@reef/core/reminders/widgetTimeline';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import palette from '@/lib/theme/palette.json';
import { DUE_WIDGET } from './widgetLink';

const ROWS = 4;

const coloursOf = ({ card, primary, ink }: typeof palette.light) => ({
  card,
  primary,
  ink,
});

const propsOf = (entry: WidgetEntry) => ({
  headline: entry.headline,
  lines: linesWithin(entry, ROWS),
  url: DUE_WIDGET.url,
  light: coloursOf(palette.light),
  dark: coloursOf(palette.dark),
});

/**
 * Babel turns this into text that the extension runs, where it sees only its
 * arguments and the SwiftUI names. The system's placeholder passes no props.
 */
function DueToday(
  props: Partial<ReturnType<typeof propsOf>>,
  environment: WidgetEnvironment,
) {
  'widget';
  const colours = environment.colorScheme === 'dark' ? props.dark : props.light;
  return (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[
        frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'topLeading' }),
        containerBackground(colours?.card ?? 'clear', 'widget'),
      ].concat(props.url ? [widgetURL(props.url)] : [])}
    >
      <Text
        modifiers={[
          font({ size: 17, weight: 'bold' }),
          foregroundStyle(colours?.primary ?? 'primary'),
        ]}
      >
        {props.headline ?? 'Due today'}
      </Text>
      {(props.lines ?? []).map((line, row, lines) => (
        <Text
          key={row}
          modifiers={[
            font({ size: 14 }),
            foregroundStyle(colours?.ink ?? 'primary'),
            lineLimit(lines.length > 2 ? 1 : 2),
          ]}
        >
          {line}
        </Text>
      ))}
    </VStack>
  );
}

const widget = createWidget(DUE_WIDGET.name, DueToday);

export async function showOnWidget(timeline: WidgetEntry[]) {
  widget.updateTimeline(
    timeline.map((entry) => ({
      date: new Date(entry.from),
      props: propsOf(entry),
    })),
  );
}
