import { tidy } from './curve';
import type { Range, Unit } from './parameters';
import { formatValue } from './valueText';

/** What was typed, understood; or why it can't be. */
export type Reading<T> = { value: T } | { problem: string };

const PLAIN: [RegExp, number][] = [
  [/^$/, 1],
  [/^%$/, 0.01],
];

/** Each way to write a unit, and what it multiplies by. A bare number matches the empty string. */
const SUFFIXES: Record<Unit, [RegExp, number][]> = {
  percent: [[/^(%|percent|)$/, 0.01]],
  hertz: [
    [/^(hz|hertz|)$/, 1],
    [/^(k|khz|kilohertz|)$/, 1000],
  ],
  seconds: [
    [/^(ms|msec|milliseconds?|)$/, 0.001],
    [/^(s|secs?|seconds?|)$/, 1],
  ],
  milliseconds: [
    [/^(ms|msec|milliseconds?|)$/, 1],
    [/^(s|secs?|seconds?)$/, 1000],
  ],
  semitones: [[/^(st|semis?|semitones?|)$/, 1]],
  cents: [[/^(c|ct|cents?|)$/, 1]],
  octaves: [[/^(oct|octaves?|)$/, 1]],
  times: [[/^(x|×|times|)$/, 1]],
  bits: [[/^(bits?|)$/, 1]],
  bpm: [[/^(bpm|)$/, 1]],
  steps: [[/^(steps?|)$/, 1]],
  number: PLAIN,
  amount: PLAIN,
  vowel: [],
  choice: [],
};

function simplify(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '').replace(/[−–—]/g, '-');
}

/** "1,800" and "1.800" are 1.8 to some and 1800 to others. */
function possibleNumbers(digits: string): number[] {
  const asDecimal = Number(digits.replace(',', '.'));
  const grouped = /^[+-]?[1-9]\d{0,2}[.,]\d{3}([.,]\d+)?$/.test(digits);
  return grouped ? [asDecimal, Number(digits.replace(/[.,]/, '').replace(',', '.'))] : [asDecimal];
}

/** Reads "1.8k", "0,5" or "50 ms". Where the text has two meanings, the range decides, or we ask. */
export function readTypedValue(range: Range, text: string): Reading<number> {
  const typed = simplify(text);
  if (range.choices) {
    const value = range.choices.findIndex((choice) => simplify(choice) === typed);
    return value >= 0 ? { value } : { problem: `Type one of: ${range.choices.join(', ')}.` };
  }

  const [, digits = 'NaN', suffix = ''] = /^([+-]?[\d.,]+)(.*)$/.exec(typed) ?? [];
  const meanings = SUFFIXES[range.unit]
    .filter(([pattern]) => pattern.test(suffix))
    .flatMap(([, factor]) => possibleNumbers(digits).map((number) => tidy(number * factor)))
    .filter((real) => real >= range.min && real <= range.max);
  const [value, other] = new Set(meanings);

  const show = (real: number) => formatValue(range, real);
  if (value === undefined) {
    return { problem: `Type a number from ${show(range.min)} to ${show(range.max)}.` };
  }
  if (other !== undefined) {
    return { problem: `That could be ${show(value)} or ${show(other)}. Type the one you mean.` };
  }
  return { value };
}
