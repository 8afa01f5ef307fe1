import type { Parameter } from '@reef/core/parameters/catalogue';
import { formatValue, withUnit } from '@reef/core/parameters/format';
import { volumeUnit } from '@reef/core/parameters/volume';
import type { Verdict } from '@reef/core/verdict/verdict';
import { describeAge } from '@reef/core/verdict/wording';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { View } from 'react-native';
import { useCatalogue } from '@/hooks/parameters';
import { useClock } from '@/hooks/clock';
import { useDueCount } from '@/hooks/maintenance';
import { useGo } from '@/hooks/navigation';
import { useSettings } from '@/hooks/settings';
import { useVerdicts } from '@/hooks/verdicts';
import type { Saved } from '@/lib/store/recordStore';
import { TONES } from '@/lib/theme/tones';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { MediaThumbnail } from '../media/MediaThumbnail';
import { Pill } from '../Pill';
import { SyncBadge } from '../SyncBadge';
import { rangeLook } from '../verdict/RangePill';
import { ReadingValue } from '../verdict/ReadingValue';
import { tankStanding } from '../verdict/tankStanding';
import { Concerns } from './Concerns';

const HEADLINE_KEYS = ['alkalinity', 'nitrate', 'phosphate'];

function Headline({
  parameter,
  verdict,
}: {
  parameter: Parameter;
  verdict?: Verdict;
}) {
  const clock = useClock();
  const look = verdict && rangeLook(verdict.range, verdict.stale);
  return (
    <View testID={`headline-${parameter.key}`} className="flex-1 gap-0.5">
      <AppText variant="caption">{parameter.label}</AppText>
      {verdict && look ? (
        <>
          <ReadingValue
            verdict={verdict}
            variant="heading"
            colour={look.tone}
          />
          <View className="flex-row items-center gap-1">
            <Icon icon={look.icon} colour={look.tone} size={13} />
            <AppText variant="small" colour={look.tone} className="shrink">
              {look.label}
            </AppText>
          </View>
          <AppText variant="small">
            {describeAge(verdict.newest.takenAt, clock)}
          </AppText>
        </>
      ) : (
        <AppText variant="heading" colour="muted">
          –
        </AppText>
      )}
    </View>
  );
}

export function TankCard({ tank }: { tank: Saved<'tank'> }) {
  const go = useGo();
  const catalogue = useCatalogue();
  const unit = volumeUnit(useSettings());
  const { verdicts } = useVerdicts(tank.id);
  const due = useDueCount(tank.id);
  const standing = verdicts && tankStanding(verdicts);
  const tone = standing?.tone ?? 'muted';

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
      <AppText variant="heading" numberOfLines={2} className="flex-1">
        {tank.name}
      </AppText>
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
      <View className="grow flex-row gap-2">
        {HEADLINE_KEYS.map((key) => (
          <Headline
            key={key}
            parameter={catalogue.get(key)}
            verdict={verdicts?.find(({ parameter }) => parameter.key === key)}
          />
        ))}
      </View>
      {verdicts && <Concerns verdicts={verdicts} />}
      <View className="flex-row flex-wrap items-center gap-2 border-t border-line pt-3">
        <AppText variant="label" className="grow">
          {withUnit(formatValue(tank.volumeLiters, unit), unit)}
        </AppText>
        {due > 0 && (
          <Pill label={`${due} due today`} tone="warn" icon={CalendarClock} />
        )}
        <SyncBadge state={tank.sync} />
      </View>
    </Card>
  );
}
