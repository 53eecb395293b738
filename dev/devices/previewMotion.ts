import { createStore } from 'zustand/vanilla';

import { MOTION_RATE, type MotionSource, type Tilt } from '@/src/motion/MotionSource';
import { createTiltReader } from '@/src/motion/readingToTilt';

import { mishaps } from './mishaps';
import { poseToReading } from './poseToReading';

const GRAVITY = 9.80665;

/** Where the tilt pad holds the imaginary phone. */
export const padPose = createStore<Tilt>(() => ({ x: 0, y: 0 }));

/** The browser's own accelerometer where it has one, and the tilt pad otherwise. */
export const previewMotion: MotionSource = {
  subscribe(listener) {
    const readPad = createTiltReader('ios');
    // Safari keeps iOS's signs; every other browser follows the standard, which has Android's.
    const readSensor = createTiltReader(navigator.vendor.startsWith('Apple') ? 'ios' : 'android');

    function emit(tilt: Tilt) {
      if (!mishaps.noSensor) listener({ ...tilt, seconds: performance.now() / 1000 });
    }

    function onMotion({ accelerationIncludingGravity: force }: DeviceMotionEvent) {
      if (!force || force.x === null || force.y === null || force.z === null) return;
      clearInterval(padTimer);
      emit(readSensor({ x: force.x / GRAVITY, y: force.y / GRAVITY, z: force.z / GRAVITY }));
    }

    const padTimer = setInterval(
      () => emit(readPad(poseToReading(padPose.getState()))),
      1000 / MOTION_RATE,
    );
    window.addEventListener('devicemotion', onMotion);

    return () => {
      clearInterval(padTimer);
      window.removeEventListener('devicemotion', onMotion);
    };
  },
};
