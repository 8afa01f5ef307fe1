import { formatValue, withUnit } from '@reef/core/parameters/format';
import { volumeUnit } from '@reef/core/parameters/volume';
import { describeLabAlerts } from '@reef/core/verdict/alertWording';
import { lastTestOf } from '@reef/core/verdict/attention';
import { describeAge } from '@reef/core/verdict/wording';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Microscope from 'lucide-react-native/icons/microscope';
import { View } from 'react-native';
import { useAttention, useFailingControllers } from '@/hooks/alerts';
import { useClock } from '@/hooks/clock';
import { useDueCount } from '@/hooks/maintenance';
import { useGo } from '@/hooks/navigation';
import { useSettings } from '@/hooks/settings';
import type { Saved } from '@/lib/store/recordStore';
import { TONES } from '@/lib/theme/tones';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { STATUS_LOOK } from '../controllers/status';
import { MediaThumbnail } from '../media/MediaThumbnail';
import { Pill } from '../Pill';
import { SyncBadge } from '../SyncBadge';
import { tankStanding } from '../verdict/tankStanding';
import { TankValues } from './TankValues';

export function TankCard({ tank }: { tank: Saved<'tank'> }) {
  const go = useGo();
  const clock = useClock();
  const unit = volumeUnit(useSettings());
  const { attention } = useAttention(tank.id);
  const failing = useFailingControllers(tank.id);
  const due = useDueCount(tank.id);
  const standing = attention && tankStanding(attention, failing.length > 0);
  const tone = standing?.tone ?? 'muted';
  const lastTest = attention && lastTestOf(attention.tracked);
  const testedAgo = lastTest && describeAge(lastTest.takenAt, clock);

  const content = (
    <>
      {tank.coverMediaId ? (
        <MediaThumbnail
          mediaId={tank.coverMediaId}
          className="h-12 w-12 rounded-xl"
        />
      ) : (
        <View className={`h-2.5 w-2.5 rounded-full ${TONES[tone].solid}`} />
      )}
      <View className="flex-1">
        <AppText variant="heading" numberOfLines={2}>
          {tank.name}
        </AppText>
        <AppText variant="small">
          {withUnit(formatValue(tank.volumeLiters, unit), unit)}
          {testedAgo && ` · tested ${testedAgo}`}
        </AppText>
      </View>
      <View>{standing && <Pill {...standing} raised />}</View>
    </>
  );

  return (
    <Card
      testID="tank-card"
      className="grow"
      strip={{ tone, content }}
      onPress={() => go.to('TankDashboard', { tankId: tank.id })}
    >
      {attention && <TankValues {...{ tank, attention, testedAgo }} />}
      <View className="flex-row flex-wrap items-center gap-2 web:empty:hidden">
        {due > 0 && (
          <Pill label={`${due} due today`} tone="warn" icon={CalendarClock} />
        )}
        {failing.map(({ id, name = 'Controller', status }) => (
          <Pill
            key={id}
            {...STATUS_LOOK[status]}
            label={`${name}: ${STATUS_LOOK[status].label.toLowerCase()}`}
          />
        ))}
        {!!attention?.lab.length && (
          <Pill
            label={describeLabAlerts(attention.lab, clock).title}
            tone="violet"
            icon={Microscope}
          />
        )}
        <SyncBadge state={tank.sync} />
      </View>
    </Card>
  );
}
