import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { glide } from '@/lib/feedback/motion';
import { toast, type ToastMessage, useToast } from '@/lib/feedback/toast';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconCircle } from '../Icon';
import { KeyboardStickyView } from '../keyboard';

/** Clears the tab bar's raised button, and a form's Save. */
const ABOVE_BARS = 100;
const ROW = {
  position: 'absolute',
  left: 0,
  right: 0,
  alignItems: 'center',
} as const;

function ToastCard({ tone, text, action }: ToastMessage) {
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      testID="toast"
      pointerEvents={action ? 'box-none' : 'none'}
      style={{ boxShadow: '0 6px 20px rgba(5, 15, 25, 0.25)' }}
      className="mx-4 max-w-md flex-row items-center gap-2 rounded-2xl border border-line bg-card py-2 pl-2 pr-4"
    >
      <IconCircle
        icon={tone === 'bad' ? CircleAlert : CircleCheck}
        tone={tone}
        size={32}
      />
      <AppText variant="label" colour="ink" className="shrink">
        {text}
      </AppText>
      {action && (
        <Button
          variant="plain"
          compact
          className="-my-1.5 -mr-2"
          label={action.label}
          onPress={toast.takeAction}
        />
      )}
    </View>
  );
}

/** It keeps off a screen's title, and off a sheet, which rises from the bottom. */
export function ToastHost({ overSheet }: { overSheet: boolean }) {
  const current = useToast((state) => state.current);
  const { top, bottom } = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!current) return;
    // Only a browser reads out a status by its role.
    AccessibilityInfo.announceForAccessibility(current.text);
    opacity.setValue(0);
    glide(opacity, 1);
    const timer = setTimeout(toast.expire, current.until - Date.now());
    return () => clearTimeout(timer);
  }, [current, opacity]);

  return (
    current && (
      <KeyboardStickyView
        enabled={!overSheet}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <Animated.View
          pointerEvents="box-none"
          style={[
            ROW,
            overSheet ? { top: top + 4 } : { bottom: bottom + ABOVE_BARS },
            { opacity },
          ]}
        >
          <ToastCard {...current} />
        </Animated.View>
      </KeyboardStickyView>
    )
  );
}
