/** The longest block: 0.73 ms, which is also the longest that a command waits. */
export const BLOCK_FRAMES = 32;

/** A block whose summed squares fall below this (−110 dB or less) counts as silence. */
export const SILENT_ENERGY: f32 = 1e-11;

/**
 * Added to every feedback path, since WebAssembly can't flush denormals and they are slow.
 * It is −240 dB, and its square is still a normal number.
 */
export const DENORMAL_GUARD: f32 = 1e-12;

export function newBlock(): StaticArray<f32> {
  return new StaticArray<f32>(BLOCK_FRAMES);
}

export function clear(samples: StaticArray<f32>): void {
  memory.fill(changetype<usize>(samples), 0, samples.length * 4);
}
