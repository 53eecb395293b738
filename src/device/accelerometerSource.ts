import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { DisplayRotation } from '@/modules/display-rotation';
import { MOTION_RATE, type MotionSource } from '@/src/motion/MotionSource';
import { createTiltReader, toDisplayAxes } from '@/src/motion/readingToTilt';

const SYSTEM = Platform.OS === 'ios' ? 'ios' : 'android';

// Android's interval only drops samples, by a strict comparison: asking for 16 can halve the rate.
const INTERVAL_MS = { ios: 1000 / MOTION_RATE, android: 15 }[SYSTEM];

// A half turn of a tablet changes no size, so nothing announces it.
const ROTATION_CHECK_MS = 500;

export const accelerometerSource: MotionSource = {
  subscribe(listener) {
    const toTilt = createTiltReader(SYSTEM);
    let quarterTurns = 0;
    const checkRotation = async () => (quarterTurns = await DisplayRotation.quarterTurns());
    const rotationTimer = setInterval(checkRotation, ROTATION_CHECK_MS);
    void checkRotation();

    Accelerometer.setUpdateInterval(INTERVAL_MS);
    const subscription = Accelerometer.addListener((reading) =>
      listener({ ...toDisplayAxes(toTilt(reading), quarterTurns), seconds: reading.timestamp }),
    );

    return () => {
      clearInterval(rotationTimer);
      subscription.remove();
    };
  },
};
