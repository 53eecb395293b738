import type { Tilt } from '@/src/motion/MotionSource';
import { FULL_TILT_RADIANS, type AccelerometerReading } from '@/src/motion/readingToTilt';

/** What an iPhone's accelerometer reads in this pose. */
export function poseToReading({ x, y }: Tilt): AccelerometerReading {
  const distance = Math.hypot(x, y);
  const angle = distance * FULL_TILT_RADIANS;
  const sideways = distance === 0 ? 0 : Math.sin(angle) / distance;
  return { x: x * sideways, y: -y * sideways, z: -Math.cos(angle) };
}
