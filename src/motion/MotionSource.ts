/** Where a marble on the glass would roll, as angles with 45° as 1: x to the right, y to the back. */
export type Tilt = { x: number; y: number };

export type MotionSample = Tilt & { seconds: number };

/** Emits at 60 Hz while subscribed, and nothing where there is no sensor. */
export interface MotionSource {
  subscribe(listener: (sample: MotionSample) => void): () => void;
}

export const MOTION_RATE = 60;
