import { BLOCK_FRAMES, newBlock } from './block';

// The C build checks every load and store against the end of memory, which would be a third of the work
// of a sample loop. These three change no value. They only show the C compiler that a loop stays
// inside memory, so that it can drop the checks that it has proved.

// Everything is allocated under 4 MB, and memory runs on past that by more than any array's length.
const ALLOCATED_BYTES = 1 << 22;

export function provenAddress(address: usize): usize {
  return address & (ALLOCATED_BYTES - 1);
}

export function provenArray(array: StaticArray<f32>): StaticArray<f32> {
  return changetype<StaticArray<f32>>(provenAddress(changetype<usize>(array)));
}

export function provenFrames(frames: i32): i32 {
  return frames & (2 * BLOCK_FRAMES - 1);
}

/** To be called once everything is allocated. */
export function trapIfOverAllocated(): void {
  if (changetype<i32>(newBlock()) >= ALLOCATED_BYTES) unreachable();
}
