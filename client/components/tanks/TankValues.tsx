import { KIND_FACTS, type TankKind } from '@reef/core/parameters/tankKinds';
import { isTracked, type Attention } from '@reef/core/verdict/attention';
import { View } from 'react-native';
import { useAlertSettings } from '@/hooks/alerts';
import { useCatalogue } from '@/hooks/parameters';
import { useIsWide } from '@/hooks/theme';
import type { Saved } from '@/lib/store/recordStore';
import { Grid } from '../Grid';
import { Concerns } from './Concerns';
import { ValueRow } from './ValueRow';

const REEF_KEYS = ['alkalinity', 'nitrate', 'phosphate'];
const MOST_WHEN_WIDE = 9;

/** A tank without corals leads with what its kind tests first. */
const firstKeys = (kind?: TankKind) =>
  kind === 'cycling' || kind === 'fishOnly'
    ? KIND_FACTS[kind].starterKeys.slice(0, REEF_KEYS.length)
    : REEF_KEYS;

interface TankValuesProps {
  tank: Saved<'tank'>;
  attention: Attention;
  testedAgo?: string;
}

/** Three values on a phone. A wide window has room for the others that are tested. */
export function TankValues({ tank, attention, testedAgo }: TankValuesProps) {
  const catalogue = useCatalogue();
  const wide = useIsWide();
  const settings = useAlertSettings(tank.id);
  const { tracked, resting, alerts } = attention;
  const first = firstKeys(tank.kind).filter(
    (key) =>
      isTracked(key, settings) &&
      !resting.some(({ parameter }) => parameter.key === key),
  );
  const tested = tracked
    .filter(({ headline }) => headline)
    .map(({ parameter }) => parameter.key);
  const keys = [...new Set([...first, ...tested])].slice(
    0,
    wide ? MOST_WHEN_WIDE : REEF_KEYS.length,
  );
  const unshown = alerts.filter(
    ({ verdict, series, partner }) =>
      partner ||
      series !== verdict.series[0] ||
      !keys.includes(verdict.parameter.key),
  );
  return (
    <>
      <Grid columns={[1, 3]}>
        {keys.map((key, index) => (
          <View
            key={key}
            className={
              wide
                ? 'grow rounded-xl border border-line p-3'
                : index > 0
                  ? 'border-t border-line pt-3'
                  : ''
            }
          >
            <ValueRow
              parameter={catalogue.get(key)}
              verdict={tracked.find(({ parameter }) => parameter.key === key)}
              testedAgo={testedAgo}
            />
          </View>
        ))}
      </Grid>
      <Concerns alerts={unshown} />
    </>
  );
}
