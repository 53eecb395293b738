import { toReal } from './curve';
import type { Range } from './parameters';

const MINUS = '−';

const SPOKEN_UNITS: Record<string, string> = {
  '%': 'percent',
  '×': 'times',
  Hz: 'hertz',
  kHz: 'kilohertz',
  ms: 'milliseconds',
  s: 'seconds',
  st: 'semitones',
  ct: 'cents',
  oct: 'octaves',
  BPM: 'beats per minute',
};

function short(value: number, decimals: number): string {
  return String(Number(value.toFixed(decimals)));
}

/** "+7", "−0.22" or "0", from the number's text. */
export function signed(digits: string | number): string {
  const value = Number(digits);
  if (value === 0) return '0';
  return value > 0 ? `+${digits}` : String(digits).replace('-', MINUS);
}

function duration(milliseconds: number): string {
  if (milliseconds >= 999.5) return `${(milliseconds / 1000).toFixed(2)} s`;
  return `${short(milliseconds, milliseconds < 10 ? 1 : 0)} ms`;
}

function vowel(names: readonly string[], real: number): string {
  if (Math.abs(real - Math.round(real)) < 0.1) return names[Math.round(real)];
  return `${names[Math.floor(real)]}–${names[Math.ceil(real)]}`;
}

export function formatValue(range: Range, real: number): string {
  const { choices = [] } = range;
  switch (range.unit) {
    case 'percent':
      return `${Math.round(real * 100)}%`;
    case 'hertz':
      return real >= 999.5
        ? `${(real / 1000).toFixed(real < 9950 ? 1 : 0)} kHz`
        : `${Math.round(real)} Hz`;
    case 'seconds':
      return duration(real * 1000);
    case 'milliseconds':
      return `${Math.round(real)} ms`;
    case 'semitones':
      return `${signed(short(real, Math.abs(real) < 10 ? 1 : 0))} st`;
    case 'cents':
      return `${signed(Math.round(real))} ct`;
    case 'octaves':
      return `${signed(real.toFixed(1))} oct`;
    case 'times':
      return `${real.toFixed(real < 9.95 ? 1 : 0)}×`;
    case 'bits':
      return real === 1 ? '1 bit' : `${real} bits`;
    case 'bpm':
      return `${Math.round(real)} BPM`;
    case 'vowel':
      return vowel(choices, real);
    case 'choice':
      return choices[real];
    case 'steps':
      return real === 1 ? '1 step' : `${short(real, 2)} steps`;
    case 'number':
      return real.toFixed(2);
    case 'amount':
      return signed(real.toFixed(2));
  }
}

export function formatPosition(range: Range, position: number): string {
  return formatValue(range, toReal(range, position));
}

/** The same text with its unit as a word, for a screen reader. */
export function spoken(text: string): string {
  return text.replace(/(\d) ?([^\d\s.]+)$/, (whole, digit: string, unit: string) =>
    unit in SPOKEN_UNITS ? `${digit} ${SPOKEN_UNITS[unit]}` : whole,
  );
}
