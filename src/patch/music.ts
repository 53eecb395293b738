/** Each division's length in beats. */
export const DIVISION_BEATS = {
  '1/1': 4,
  '1/2': 2,
  '1/4': 1,
  '1/8': 1 / 2,
  '1/16': 1 / 4,
  '1/32': 1 / 8,
  '1/1T': 8 / 3,
  '1/2T': 4 / 3,
  '1/4T': 2 / 3,
  '1/8T': 1 / 3,
  '1/16T': 1 / 6,
  '1/32T': 1 / 12,
};
export type Division = keyof typeof DIVISION_BEATS;
export const DIVISIONS = Object.keys(DIVISION_BEATS) as Division[];

export const SCALES = {
  major: { name: 'Major', degrees: [0, 2, 4, 5, 7, 9, 11] },
  dorian: { name: 'Dorian', degrees: [0, 2, 3, 5, 7, 9, 10] },
  phrygian: { name: 'Phrygian', degrees: [0, 1, 3, 5, 7, 8, 10] },
  lydian: { name: 'Lydian', degrees: [0, 2, 4, 6, 7, 9, 11] },
  mixolydian: { name: 'Mixolydian', degrees: [0, 2, 4, 5, 7, 9, 10] },
  minor: { name: 'Minor', degrees: [0, 2, 3, 5, 7, 8, 10] },
  locrian: { name: 'Locrian', degrees: [0, 1, 3, 5, 6, 8, 10] },
  majorPentatonic: { name: 'Major pentatonic', degrees: [0, 2, 4, 7, 9] },
  minorPentatonic: { name: 'Minor pentatonic', degrees: [0, 3, 5, 7, 10] },
  blues: { name: 'Blues', degrees: [0, 3, 5, 6, 7, 10] },
};
export type Scale = keyof typeof SCALES;
export const SCALE_IDS = Object.keys(SCALES) as Scale[];

export const OCTAVE = 12;
export const PITCH_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];

/** 60 is C4. */
function octaveOf(note: number): number {
  return Math.floor(note / OCTAVE) - 1;
}

export function noteName(note: number): string {
  return `${PITCH_NAMES[note % OCTAVE]}${octaveOf(note)}`;
}
