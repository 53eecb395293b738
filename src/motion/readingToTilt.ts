import type { Tilt } from './MotionSource';

export type PhoneSystem = 'ios' | 'android';

/** In g, with the system's own signs. */
export type AccelerometerReading = { x: number; y: number; z: number };

export const FULL_TILT_RADIANS = Math.PI / 4;

// Near face down the direction of the tilt is all noise, and in free fall there is none.
const FACE_DOWN_RADIANS = (160 * Math.PI) / 180;
const FREE_FALL_G = 0.3;

// Turning the phone leaves gravity's size alone; a finger striking a key changes it for one sample.
const KNOCK_G = 0.1;

/** The sensor's axes are the device's. `quarterTurns` is how far it is turned anticlockwise. */
export function toDisplayAxes(tilt: Tilt, quarterTurns: number): Tilt {
  return quarterTurns > 0 ? toDisplayAxes({ x: tilt.y, y: -tilt.x }, quarterTurns - 1) : tilt;
}

/** Returns a converter for one run of readings. Where a reading says nothing, the last tilt holds. */
export function createTiltReader(system: PhoneSystem): (reading: AccelerometerReading) => Tilt {
  // iOS reports gravity, and Android the force that holds the phone up.
  const sign = system === 'ios' ? -1 : 1;
  let tilt: Tilt = { x: 0, y: 0 };
  let expectedSize: number | null = null;

  return (reading) => {
    const right = -sign * reading.x;
    const back = sign * reading.y;
    const sideways = Math.hypot(right, back);
    const size = Math.hypot(sideways, reading.z);
    const angle = Math.atan2(sideways, sign * reading.z);

    // Only a lone sample is passed over, so real movement is never held back for longer.
    const knocked: boolean = expectedSize !== null && Math.abs(size - expectedSize) > KNOCK_G;
    expectedSize = knocked ? null : size;

    if (!knocked && size > FREE_FALL_G && angle < FACE_DOWN_RADIANS) {
      const scale = sideways === 0 ? 0 : angle / FULL_TILT_RADIANS / sideways;
      tilt = { x: right * scale + 0, y: back * scale + 0 };
    }
    return tilt;
  };
}
