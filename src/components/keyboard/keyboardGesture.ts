import { Gesture, type TouchData } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { Keys } from '@/src/state/keys';

import { padAt, type Pad } from './keyboardLayout';

/** One gesture for every finger on the keys and holds. It must be told the layout. */
export function keyboardGesture(keys: Keys) {
  const keyUnder = new Map<number, number>();
  const noteOf = (pad: Pad) => keys.store.getState().lowestKey + pad.offset;
  let pads: Pad[] = [];

  function strike(finger: number, pad: Pad) {
    keyUnder.set(finger, pad.offset);
    keys.press(finger, noteOf(pad));
  }

  const land = (touches: TouchData[]) => {
    for (const { id, x, y } of touches) {
      const pad = padAt(pads, x, y);
      if (pad?.kind === 'key') strike(id, pad);
      if (pad?.kind === 'hold') keys.toggleHold(noteOf(pad));
    }
  };

  // A finger that slips off the keys keeps its note, since tilting shifts the grip.
  const slide = (touches: TouchData[]) => {
    for (const { id, x, y } of touches) {
      const pad = padAt(pads, x, y);
      if (keys.isDown(id) && pad?.kind === 'key' && pad.offset !== keyUnder.get(id))
        strike(id, pad);
    }
  };

  const lift = (touches: TouchData[]) => keys.lift(...touches.map(({ id }) => id));
  const liftAll = () => keys.liftAll();

  // These run on the UI thread, where the state manager lives, and only pass the touches on.
  const gesture = Gesture.Manual()
    .onTouchesDown(({ changedTouches }) => {
      'worklet';
      scheduleOnRN(land, changedTouches);
    })
    .onTouchesMove(({ changedTouches }) => {
      'worklet';
      scheduleOnRN(slide, changedTouches);
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, manager) => {
      'worklet';
      scheduleOnRN(lift, changedTouches);
      if (numberOfTouches === 0) manager.end();
    })
    .onTouchesCancelled(() => {
      'worklet';
      // A cancelled gesture reports nothing more of any finger.
      scheduleOnRN(liftAll);
    });

  return { gesture, setLayout: (next: Pad[]) => void (pads = next) };
}
