// Band-limited cycles of the four shapes. A band is a harmonic count; each band has one table per
// family, and each point holds the family's plain shape beside what a full morph adds to it.

export const TABLE_BITS = 11;
export const POINT_BYTES = 8;
const TABLE_POINTS = 1 << TABLE_BITS;
// The first point is repeated at the end, so that interpolation needn't wrap.
const TABLE_LENGTH = (TABLE_POINTS + 1) * 2;

const MOST_HARMONICS = 512;

// A full-height square would be twice as loud as the other shapes.
const SQUARE_HEIGHT: f32 = 0.75;

export const SILENT_BAND = 0;

/** A fifth more each band, so that every harmonic under 20 kHz is present at any pitch. */
function harmonicsInNextBand(harmonics: i32): i32 {
  return min(harmonics + max(harmonics / 5, 1), MOST_HARMONICS);
}

function countBands(): i32 {
  let bands = 1;
  for (let harmonics = 0; harmonics < MOST_HARMONICS; harmonics = harmonicsInNextBand(harmonics)) {
    bands++;
  }
  return bands;
}

const tables = new StaticArray<f32>(countBands() * 2 * TABLE_LENGTH);
const richestBand = new StaticArray<i32>(MOST_HARMONICS + 1);
const sine = new StaticArray<f32>(TABLE_POINTS);

export function tableAddress(band: i32, family: i32): usize {
  return changetype<usize>(tables) + (band * 2 + family) * TABLE_LENGTH * 4;
}

/** The richest band with nothing over `ceiling` at this pitch; the fundamental is always kept. */
export function bandUnder(ceiling: f32, hertz: f32): i32 {
  return richestBand[min(max(i32(ceiling / hertz), 1), MOST_HARMONICS)];
}

/** Adds one term of each shape's Fourier series. All start in phase, so no morph cancels. */
function addHarmonic(band: i32, harmonic: i32): void {
  const order = f32(harmonic) * Mathf.PI;
  const odd = harmonic % 2 === 1;
  const triangle: f32 = odd ? f32(harmonic % 4 === 1 ? 8 : -8) / (order * order) : 0;
  const saw: f32 = f32(odd ? 2 : -2) / order;
  const pure: f32 = harmonic === 1 ? 1 : 0;
  const square: f32 = odd ? (SQUARE_HEIGHT * 4) / order : 0;

  for (let point = 0; point <= TABLE_POINTS; point++) {
    const value = sine[(point * harmonic) & (TABLE_POINTS - 1)];
    const at = band * 2 * TABLE_LENGTH + point * 2;
    tables[at] += value * triangle;
    tables[at + 1] += value * (saw - triangle);
    tables[at + TABLE_LENGTH] += value * pure;
    tables[at + TABLE_LENGTH + 1] += value * (square - pure);
  }
}

function fillTables(): void {
  for (let point = 0; point < TABLE_POINTS; point++) {
    sine[point] = Mathf.sin((Mathf.PI * 2 * f32(point)) / f32(TABLE_POINTS));
  }
  let harmonics = 0;
  for (let band = 1; harmonics < MOST_HARMONICS; band++) {
    memory.copy(tableAddress(band, 0), tableAddress(band - 1, 0), 2 * TABLE_LENGTH * 4);
    const last = harmonicsInNextBand(harmonics);
    while (harmonics < last) {
      addHarmonic(band, ++harmonics);
      richestBand[harmonics] = harmonics === last ? band : band - 1;
    }
  }
}

fillTables();
