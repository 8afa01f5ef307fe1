import { formatDifference } from '@reef/core/parameters/difference';
import { type LabCourse, LAB_NEWS } from '@reef/core/parameters/labFollowUp';
import type { Unit } from '@reef/core/parameters/units';
import type { Tone } from '@/lib/theme/tones';
import { AppText } from '../AppText';

const NEWS_TONES: Record<keyof typeof LAB_NEWS, Tone> = {
  left: 'bad',
  worse: 'bad',
  closer: 'muted',
  back: 'good',
  nearingMax: 'warn',
  nearingMin: 'warn',
};

/** The difference from the result before, and what it means. */
export function LabNews({ course, unit }: { course: LabCourse; unit: Unit }) {
  const { reading, previous, news } = course;
  if (!previous) return null;
  const difference = formatDifference(previous, reading, unit);
  const change = difference === '0' ? 'No change' : difference;
  return (
    <AppText variant="small" colour={news ? NEWS_TONES[news] : 'muted'}>
      {news ? `${change} · ${LAB_NEWS[news]}` : change}
    </AppText>
  );
}
