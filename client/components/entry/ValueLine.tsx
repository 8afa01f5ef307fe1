import type { Parameter } from '@reef/core/parameters/catalogue';
import { exactValue, storedValue } from '@reef/core/parameters/exactValue';
import {
  formatBound,
  formatRange,
  formatReading,
  formatTyped,
  NOT_DETECTED,
  withUnit,
} from '@reef/core/parameters/format';
import {
  rangeOf,
  type RangeStatus,
  type Target,
} from '@reef/core/parameters/targets';
import { displayUnit, type Unit } from '@reef/core/parameters/units';
import {
  NOT_DETECTED_TEXT,
  readRow,
  rowKey,
  rowUnit,
  type ValueRow,
} from '@reef/core/parameters/valueRows';
import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useToday } from '@/hooks/clock';
import { useCatalogue, useTargets } from '@/hooks/parameters';
import { useIsCramped } from '@/hooks/theme';
import type { RowFocus } from '@/hooks/readings';
import { useSettings } from '@/hooks/settings';
import { dayOf } from '@/lib/readings/wording';
import type { Saved } from '@/lib/store/recordStore';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText } from '../AppText';
import { Checkable } from '../Checkable';
import { IconCircle } from '../Icon';
import { parameterLook } from '../verdict/parameterLook';
import { RANGE_LOOKS } from '../verdict/looks';
import { EntryProblem } from './EntryProblem';
import { RangeMark } from './RangeMark';
import { ValueField } from './ValueField';

const PAUSE_MS = 900;

export interface ValueLineProps {
  tankId: string;
  row: ValueRow;
  previous?: Saved<'reading'>;
  fromLab?: boolean;
  autoFocus?: boolean;
  cursor: RowFocus;
  onChange: (row: ValueRow) => void;
  /** Hears of a unit that was picked, or taken from an offer. */
  onUnit?: (parameter: Parameter, unit: Unit) => void;
}

/** "13" is not a slip while it is on its way to "1350". */
function useTyping() {
  const [keystrokes, setKeystrokes] = useState(0);
  useEffect(() => {
    if (keystrokes === 0) return;
    const timer = setTimeout(() => setKeystrokes(0), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [keystrokes]);
  return {
    isTyping: keystrokes > 0,
    typed: () => setKeystrokes(keystrokes + 1),
    finished: () => setKeystrokes(0),
  };
}

const passedBound = (range: RangeStatus, { min, max }: Target, unit: Unit) =>
  ({
    low: `min ${formatBound(min, unit)}`,
    in: undefined,
    high: `max ${formatBound(max, unit)}`,
  })[range];

export const ValueLine = memo(function ValueLine({
  tankId,
  row,
  previous,
  fromLab,
  autoFocus,
  cursor,
  onChange,
  onUnit,
}: ValueLineProps) {
  const parameter = useCatalogue().get(row.paramKey);
  const target = useTargets(tankId)(parameter);
  const shownIn = displayUnit(parameter, useSettings());
  const { isTyping, typed, finished } = useTyping();
  const isCramped = useIsCramped();
  const today = useToday();

  const key = rowKey(row);
  const unit = rowUnit(row, parameter);
  const entry = readRow(row, parameter, fromLab);
  const notDetected = entry.status === 'notDetected';
  const stored =
    entry.status === 'ok'
      ? storedValue(entry.figure, parameter, unit)
      : notDetected
        ? { value: 0 }
        : undefined;
  const range =
    stored && !parameter.isUnknown
      ? rangeOf(exactValue(stored), target)
      : undefined;
  const problem = 'offers' in entry && !isTyping ? entry : undefined;
  const problemTone =
    problem && (problem.status === 'unusual' ? 'warn' : 'bad');

  const retype = (text: string, inUnit = unit) => {
    onChange({ ...row, text, unitId: inUnit.id, confirmed: false });
    if (inUnit !== unit) onUnit?.(parameter, inUnit);
  };
  const moveOn = () => cursor.moveOnFrom(key);

  return (
    <View testID={`value-${parameter.key}`} className="gap-2 px-3 py-2">
      <View className="min-h-14 flex-row items-center gap-2.5">
        {!fromLab && !isCramped && (
          <IconCircle {...parameterLook(parameter)} size={32} />
        )}
        <View className="flex-1">
          <AppText variant="strong">
            {parameter.label}
            {fromLab && !!parameter.symbol && (
              <AppText variant="small"> {parameter.symbol}</AppText>
            )}
          </AppText>
          {range ? (
            <RangeMark
              range={range}
              detail={passedBound(range, target, unit)}
            />
          ) : (
            !parameter.isUnknown && (
              <AppText variant="small">
                Target {formatRange(target, unit)}
              </AppText>
            )
          )}
          {previous && (
            <AppText variant="small">
              Last{' '}
              {previous.belowDetection
                ? NOT_DETECTED_TEXT
                : formatReading(previous, unit)}{' '}
              · {dayOf(previous.takenAt, today)}
            </AppText>
          )}
          {stored && !notDetected && unit !== shownIn && (
            <AppText variant="small" colour="ink">
              ={' '}
              {withUnit(
                formatReading({ ...row, ...stored }, shownIn, target),
                shownIn,
              )}
            </AppText>
          )}
        </View>
        {fromLab && !isCramped && (
          <Checkable
            role="checkbox"
            checked={notDetected}
            aria-label={`${NOT_DETECTED}: ${parameter.label}`}
            onPress={() => retype(notDetected ? '' : NOT_DETECTED_TEXT)}
            className={`h-11 w-11 items-center justify-center rounded-full ${notDetected ? 'bg-primary' : 'bg-sunken'} ${PRESSABLE}`}
          >
            <AppText
              variant="small"
              colour={notDetected ? 'on-primary' : 'muted'}
            >
              {NOT_DETECTED_TEXT}
            </AppText>
          </Checkable>
        )}
        <ValueField
          ref={(input) => cursor.register(key, input)}
          parameter={parameter}
          unit={unit}
          tone={problemTone ?? (range ? RANGE_LOOKS[range].tone : 'plain')}
          aria-invalid={problem?.status === 'refused'}
          autoFocus={autoFocus}
          value={row.text}
          onChangeText={(text) => {
            typed();
            retype(text);
          }}
          onSubmitEditing={() => {
            finished();
            moveOn();
          }}
          onUnit={(chosen) => retype(row.text, chosen)}
        />
      </View>
      {problem && (
        <EntryProblem
          entry={problem}
          onOffer={(offer) => {
            retype(formatTyped(offer.figure, offer.unit), offer.unit);
            moveOn();
          }}
          onConfirm={() => {
            onChange({ ...row, confirmed: true });
            moveOn();
          }}
        />
      )}
    </View>
  );
});
