import {
  Platform,
  type GestureResponderEvent,
  type PointerEvent,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';

interface ChartPointerProps {
  label: string;
  readout: string;
  index: number;
  count: number;
  onPoint: (x: number, y: number) => void;
  onStep: (by: number) => void;
}

const STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -Infinity,
  End: Infinity,
  decrement: -1,
  increment: 1,
};

/** Lies over the plot and follows a finger, a mouse, arrow keys or a screen reader. */
export function ChartPointer({
  label,
  readout,
  index,
  count,
  onPoint,
  onStep,
}: ChartPointerProps) {
  const hover = ({ nativeEvent }: PointerEvent) =>
    onPoint(nativeEvent.offsetX, nativeEvent.offsetY);
  const touch = ({ nativeEvent }: GestureResponderEvent) =>
    onPoint(nativeEvent.locationX, nativeEvent.locationY);
  const onKeyDown = (event: KeyboardEvent) => {
    const step = STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    onStep(step);
  };
  const input = Platform.select<ViewProps>({
    web: {
      onPointerDown: hover,
      onPointerMove: hover,
      onKeyDown,
      tabIndex: 0,
    } as ViewProps,
    default: {
      accessible: true,
      onTouchStart: touch,
      onTouchMove: touch,
      accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
      onAccessibilityAction: ({ nativeEvent }) =>
        onStep(STEPS[nativeEvent.actionName] ?? 0),
    },
  });
  return (
    <View
      role="slider"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={index + 1}
      aria-valuetext={readout}
      style={StyleSheet.absoluteFill}
      className="web:touch-pan-y"
      {...input}
    />
  );
}
