import {
  needsAttention,
  readRow,
  rowKey,
  type ValueRow,
} from '@reef/core/parameters/valueRows';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, Platform, type TextInput, type View } from 'react-native';
import { useCatalogue } from './catalogue';

export interface RowFocus {
  register(key: string, input: TextInput | null): void;
  /** Focuses a row now, or as soon as it is on screen. */
  focus(key: string): void;
  moveOnFrom(key: string): void;
}

/** Moves the cursor through a form's rows, which are given as they are shown. */
export function useRowFocus(rows: ValueRow[], fromLab = false) {
  const catalogue = useCatalogue();
  const saveButton = useRef<View>(null);
  const inputs = useRef(new Map<string, TextInput>());
  const order = useRef<string[]>([]);
  const awaited = useRef<string>(undefined);

  useEffect(() => {
    order.current = rows.map(rowKey);
    const input = awaited.current && inputs.current.get(awaited.current);
    if (!input) return;
    awaited.current = undefined;
    input.focus();
  });

  const [cursor] = useState<RowFocus>(() => ({
    register(key, input) {
      if (input) inputs.current.set(key, input);
      else inputs.current.delete(key);
    },
    focus(key) {
      const input = inputs.current.get(key);
      if (input) input.focus();
      else awaited.current = key;
    },
    moveOnFrom(key) {
      const next = order.current[order.current.indexOf(key) + 1];
      if (next) inputs.current.get(next)?.focus();
      else if (Platform.OS === 'web') saveButton.current?.focus();
      else Keyboard.dismiss();
    },
  }));

  /** Takes the cursor to the first row that can't be saved, and names it. */
  function firstProblem() {
    const row = rows.find((each) =>
      needsAttention(readRow(each, catalogue.get(each.paramKey), fromLab)),
    );
    if (!row) return undefined;
    cursor.focus(rowKey(row));
    return `Check ${catalogue.get(row.paramKey).label} before saving.`;
  }

  return { cursor, saveButton, firstProblem };
}
