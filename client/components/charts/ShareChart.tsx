import { dateText } from '@reef/core/time/dateText';
import { describeVerdict } from '@reef/core/verdict/trendWording';
import type { Verdict } from '@reef/core/verdict/verdict';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { useClock } from '@/hooks/clock';
import { useAction } from '@/hooks/store';
import { useTank } from '@/hooks/tanks';
import { useUnit } from '@/hooks/verdicts';
import { sharePicture } from '@/lib/files/sharePicture';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

interface ShareChartProps {
  tankId: string;
  verdict: Verdict;
  /** The chart, as it is to be shared. */
  children: ReactNode;
}

/** Shows the picture first, so that the keeper sees all that leaves the app. */
export function ShareChart({ tankId, verdict, children }: ShareChartProps) {
  const [isOpen, setOpen] = useState(false);
  const picture = useRef<View>(null);
  const clock = useClock();
  const { parameter } = verdict;
  const unit = useUnit(parameter);
  const tankName = useTank(tankId)?.name;
  const today = dateText(clock.now);
  const share = useAction(() =>
    sharePicture(picture.current!, `${tankName} ${parameter.label} ${today}`),
  );
  return (
    <>
      <Button
        variant="secondary"
        icon={Share}
        label="Share chart"
        className="grow"
        onPress={() => setOpen(true)}
      />
      <Sheet
        title="Share chart"
        visible={isOpen}
        onClose={() => setOpen(false)}
        footer={
          <Button
            icon={Share}
            label="Share as a picture"
            busy={share.isPending}
            onPress={share.mutate}
          />
        }
      >
        <View className="-mx-2 overflow-hidden rounded-2xl border border-line">
          <View ref={picture} collapsable={false} className="bg-card p-4">
            <AppText variant="small">
              {tankName} · {today}
            </AppText>
            <AppText variant="title">{parameter.label}</AppText>
            <AppText variant="caption" colour="ink">
              {describeVerdict(verdict, unit, clock)}
            </AppText>
            {children}
          </View>
        </View>
      </Sheet>
    </>
  );
}
