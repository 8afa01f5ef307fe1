import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Animated, View } from 'react-native';
import { useQuestion } from '@/lib/feedback/confirm';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconCircle } from '../Icon';
import { Layer } from './Layer';

const CENTRED = {
  flex: 1,
  alignItems: 'center',
  justifyContent: 'center',
  padding: 24,
} as const;

export function ConfirmDialog() {
  const question = useQuestion((state) => state.open);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } =
    question;
  return (
    <Layer kind="dialog" label={title} onDismiss={() => answer(false)}>
      {(shown) => (
        <Animated.View style={[CENTRED, { opacity: shown }]}>
          <View className="w-full max-w-sm items-center gap-2 rounded-3xl bg-card p-6">
            <IconCircle
              icon={destructive ? TriangleAlert : CircleQuestionMark}
              tone={destructive ? 'bad' : 'primary'}
              size={56}
            />
            <AppText variant="heading" level={2} className="pt-1 text-center">
              {title}
            </AppText>
            <AppText colour="muted" className="text-center">
              {message}
            </AppText>
            <View className="flex-row gap-3 self-stretch pt-3">
              <Button
                className="flex-1"
                variant="secondary"
                label={cancelLabel ?? 'Cancel'}
                onPress={() => answer(false)}
              />
              <Button
                className="flex-1"
                variant={destructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => answer(true)}
              />
            </View>
          </View>
        </Animated.View>
      )}
    </Layer>
  );
}
