import type { ViewProps } from 'react-native';

import type { Range } from '@/src/patch/parameters';
import { readTypedValue } from '@/src/patch/typedValue';
import { formatValue } from '@/src/patch/valueText';
import type { Dialogs } from '@/src/state/dialogs';

type Adjustable = {
  name: string;
  /** 0 to 1, or −1 to 1 where `signed`. */
  share: number;
  signed?: boolean;
  speech: string;
  step(way: 1 | -1): void;
  reset?(): void;
  type?(): void;
};

/** What makes a view a slider to a screen reader. */
export function adjustable({
  name,
  share,
  signed,
  speech,
  step,
  reset,
  type,
}: Adjustable): ViewProps {
  const actions = [
    { name: 'increment', run: () => step(1) },
    { name: 'decrement', run: () => step(-1) },
    { name: 'activate', label: 'Type a value', run: type },
    { name: 'reset', label: 'Reset', run: reset },
  ].filter(({ run }) => run);

  return {
    accessible: true,
    // Not role="slider", which gives VoiceOver no adjustable trait.
    accessibilityRole: 'adjustable',
    'aria-label': name,
    'aria-valuemin': signed ? -100 : 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(share * 100),
    'aria-valuetext': speech,
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find((action) => action.name === nativeEvent.actionName)?.run?.(),
    // Without this, VoiceOver's double tap would land on the track as a real one.
    onAccessibilityTap: () => type?.(),
  };
}

/** Asks for a real value: a list where the values have names, and a text field otherwise. */
export async function askValue(dialogs: Dialogs, title: string, range: Range, current: number) {
  if (range.choices) {
    const options = range.choices.map((label, value) => ({ label, value }));
    return (await dialogs.choose({ title }, options))?.value ?? null;
  }
  const label = `Value, ${formatValue(range, range.min)} to ${formatValue(range, range.max)}`;
  const initial = formatValue(range, current);
  return dialogs.ask<number | null>(
    { title, label, initial, action: 'Set', numeric: true },
    (text) =>
      // The text is rounded, and leaving it alone mustn't round the value.
      text === initial ? { value: null } : readTypedValue(range, text),
  );
}
