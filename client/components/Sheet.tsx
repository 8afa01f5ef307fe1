import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetDrag } from '@/hooks/sheetDrag';
import { useIsWide } from '@/hooks/theme';
import { confirmLeaving } from '@/lib/feedback/confirm';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './keyboard';
import { Layer } from './overlays/Layer';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view while the children scroll. */
  footer?: ReactNode;
  /** It holds typed text, so dismissing it asks first. */
  unsaved?: boolean;
}

/** Its children are mounted only while it is open, so they start afresh. */
export function Sheet({ visible, onClose, unsaved, ...panel }: SheetProps) {
  const dismiss = async () => {
    if (!unsaved || (await confirmLeaving())) onClose();
  };
  return (
    visible && (
      <Layer kind="sheet" label={panel.title} onDismiss={dismiss}>
        {(shown) => <Panel {...panel} shown={shown} dismiss={dismiss} />}
      </Layer>
    )
  );
}

interface PanelProps extends Pick<SheetProps, 'title' | 'children' | 'footer'> {
  shown: Animated.Value;
  dismiss: () => void;
}

function Panel({ title, children, footer, shown, dismiss }: PanelProps) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const wide = useIsWide();
  const drag = useSheetDrag();
  const slide = shown.interpolate({
    inputRange: [0, 1],
    outputRange: [wide ? 24 : height, 0],
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={{
        flex: 1,
        alignItems: 'center',
        justifyContent: wide ? 'center' : 'flex-end',
        marginTop: insets.top + 32,
        marginBottom: wide ? 32 : 0,
      }}
    >
      <Animated.View
        style={{
          width: '100%',
          maxWidth: 560,
          flexShrink: 1,
          opacity: wide ? shown : 1,
          transform: [{ translateY: slide }, { translateY: drag.offset }],
        }}
      >
        <View
          className="shrink rounded-t-3xl bg-card wide:rounded-3xl"
          style={{ paddingBottom: insets.bottom }}
        >
          <View
            className="web:touch-none web:select-none"
            {...(!wide && drag.panHandlers)}
          >
            <View className="mt-2 h-1 w-10 self-center rounded-full bg-line wide:opacity-0" />
            <View className="flex-row items-center pb-1 pl-5 pr-2">
              <AppText variant="heading" level={2} className="flex-1">
                {title}
              </AppText>
              <IconButton icon={X} label="Close" onPress={dismiss} />
            </View>
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 px-5 pb-5 pt-1"
          >
            {children}
          </ScrollView>
          {footer && (
            <View className="gap-2 border-t border-line px-5 py-3">
              {footer}
            </View>
          )}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
