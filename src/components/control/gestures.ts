import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { Range } from '@/src/patch/parameters';

import { setAtOnce, type Binding } from './binding';
import { createKnobDrag, createSliderDrag, snap } from './drags';
import { TRACK_CENTRE, TRACK_INSET, TRACK_ZONE } from './trackMetrics';

// Every callback runs on the JavaScript thread: that is where an edit becomes sound.

const TAP_SLOP = 6;
const SCROLL_SLOP = 9;
const DIAL_SLOP = 4;
const LONG_PRESS_MS = 550;

type Actions = { tick(): void; reset?(): void; type?(): void };

/** Up or down is left to the list. */
function sideways(): PanGesture {
  return Gesture.Pan()
    .activeOffsetX([-TAP_SLOP, TAP_SLOP])
    .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP]);
}

function editing(pan: PanGesture, begin: () => void, binding: Binding): PanGesture {
  return pan.runOnJS(true).onStart(begin).onEnd(binding.commit);
}

function cleanTap() {
  return Gesture.Tap().runOnJS(true).maxDistance(TAP_SLOP);
}

function longPress({ tick, reset }: Actions) {
  return Gesture.LongPress()
    .runOnJS(true)
    .enabled(reset !== undefined)
    .minDuration(LONG_PRESS_MS)
    .maxDistance(TAP_SLOP)
    .onStart(() => {
      tick();
      reset?.();
    });
}

/** For a slider's name, number and track together. `measure` must be told their size. */
export function sliderGesture(binding: Binding, range: Range, actions: Actions) {
  const drag = createSliderDrag(binding, range, actions.tick);
  let trackWidth = 1;
  let trackTop = 0;

  const pan = editing(sideways(), drag.begin, binding).onChange(({ changeX, y }) =>
    drag.move(changeX / trackWidth, Math.abs(y - trackTop - TRACK_CENTRE)),
  );
  const tap = cleanTap().onStart(({ x, y }) => {
    const position = (x - TRACK_INSET) / trackWidth;
    if (y >= trackTop) setAtOnce(binding, snap(range, position));
    else if (position > 0.5) actions.type?.();
  });

  return {
    gesture: Gesture.Race(pan, longPress(actions), tap),
    measure({ width, height }: { width: number; height: number }) {
      trackWidth = width - 2 * TRACK_INSET;
      trackTop = height - TRACK_ZONE;
    },
  };
}

/** One gesture for a knob's dial, which turns with a drag any way, and one for the words beside it. */
export function knobGestures(binding: Binding, actions: Actions) {
  const drag = createKnobDrag(binding, actions.tick);
  const turn = editing(Gesture.Pan().minDistance(DIAL_SLOP), drag.begin, binding).onChange(
    ({ changeX, changeY }) => drag.move(changeX - changeY),
  );
  const slide = editing(sideways(), drag.begin, binding).onChange(({ changeX }) =>
    drag.move(changeX),
  );
  const tap = cleanTap().onStart(() => actions.type?.());

  return {
    dial: Gesture.Race(turn, longPress(actions)),
    words: Gesture.Race(slide, longPress(actions), tap),
  };
}
