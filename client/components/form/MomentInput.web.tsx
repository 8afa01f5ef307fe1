import { useState } from 'react';
import { useScheme } from '@/hooks/theme';
import { AppText } from '../AppText';
import { fieldBox } from './Input';
import type { MomentInputProps } from './momentProps';

const isBelievable = (date: string) => date >= '1900' && date < '2200';

/** A browser takes the year 26 as 0026. */
const withCentury = (date: string) =>
  date.replace(/^00/, date < '0070' ? '20' : '19');

export function MomentInput({
  label,
  mode,
  value,
  onChange,
  invalid,
}: MomentInputProps) {
  // Each keystroke of a year is reported: 0002, 0020, 0202, 2026.
  const [typed, setTyped] = useState({ text: '', isFinished: false });
  const doubted = value === '' ? typed.text : undefined;
  const isWrong = !!doubted && typed.isFinished;

  function take(text: string, isFinished: boolean) {
    const isSound = mode === 'time' || !text || isBelievable(text);
    setTyped({ text: isSound ? '' : text, isFinished });
    onChange(isSound ? text || undefined : '');
  }

  return (
    <>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid || isWrong}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={doubted ?? value ?? ''}
        onChange={(event) => take(event.target.value, false)}
        onBlur={() => doubted && take(withCentury(doubted), true)}
        style={{ colorScheme: useScheme() }}
        className={`w-full min-w-0 px-3 font-body text-base text-ink web:outline-primary ${fieldBox(invalid || isWrong)}`}
      />
      {isWrong && (
        <AppText role="alert" variant="caption" colour="bad">
          Check the year
        </AppText>
      )}
    </>
  );
}
