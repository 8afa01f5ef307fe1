import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/theme';
import { confirmLeaving } from '@/lib/feedback/confirm';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './keyboard';
import { Overlays } from './overlays/Overlays';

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
export function Sheet({ visible, ...sheet }: SheetProps) {
  return visible && <OpenSheet {...sheet} />;
}

function OpenSheet({
  title,
  onClose,
  children,
  footer,
  unsaved,
}: Omit<SheetProps, 'visible'>) {
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const [rise] = useState(() => new Animated.Value(48));

  useEffect(() => {
    const animation = Animated.timing(rise, {
      toValue: 0,
      duration: 160,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return animation.stop;
  }, [rise]);

  const dismiss = async () => {
    if (!unsaved || (await confirmLeaving())) onClose();
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismiss}
    >
      <View
        className="absolute inset-0 bg-scrim"
        onStartShouldSetResponder={() => true}
        onResponderRelease={dismiss}
      />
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
            transform: [{ translateY: rise }],
          }}
        >
          <View
            className="shrink rounded-t-3xl bg-card wide:rounded-3xl"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center pb-1 pl-5 pr-2 pt-3">
              <AppText variant="heading" level={2} className="flex-1">
                {title}
              </AppText>
              <IconButton icon={X} label="Close" onPress={dismiss} />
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
      <Overlays />
    </Modal>
  );
}
