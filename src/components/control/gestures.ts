import { useLayoutEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { setAtOnce } from './binding';
import { beginKnobDrag, beginSliderDrag, snap, type Dragged, type SliderDragged } from './drags';
import { TRACK_CENTRE, TRACK_INSET, TRACK_ZONE } from './trackMetrics';

// Every callback runs on the JavaScript thread: that is where an edit becomes sound.

const TAP_SLOP = 6;
const SCROLL_SLOP = 9;
const DIAL_SLOP = 4;
const LONG_PRESS_MS = 550;

type Move = { changeX: number; changeY: number; y: number };

type Control = Dragged & { reset?(): void; type?(): void };

/** Up or down is left to the list. */
function sideways(): PanGesture {
  return Gesture.Pan()
    .activeOffsetX([-TAP_SLOP, TAP_SLOP])
    .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP]);
}

/** A drag stays with what it began on, even if another finger changes the section under it. */
function dragging<Drag extends { end(): void }>(
  pan: PanGesture,
  begin: () => Drag,
  move: (drag: Drag, event: Move) => void,
) {
  let drag: Drag | undefined;
  return pan
    .runOnJS(true)
    .onStart(() => (drag = begin()))
    .onChange((event) => drag && move(drag, event))
    .onEnd(() => drag?.end());
}

function cleanTap() {
  return Gesture.Tap().runOnJS(true).maxDistance(TAP_SLOP);
}

function longPress(control: Control) {
  return Gesture.LongPress()
    .runOnJS(true)
    .enabled(control.reset !== undefined)
    .minDuration(LONG_PRESS_MS)
    .maxDistance(TAP_SLOP)
    .onStart(() => {
      control.tick();
      control.reset?.();
    });
}

/** For a slider's name, number and track together. `measure` must be told their size. */
export function sliderGesture(control: Control & SliderDragged) {
  let trackWidth = 1;
  let trackTop = 0;

  const pan = dragging(
    sideways(),
    () => beginSliderDrag(control),
    (drag, { changeX, y }) =>
      drag.move(changeX / trackWidth, Math.abs(y - trackTop - TRACK_CENTRE)),
  );
  const tap = cleanTap().onStart(({ x, y }) => {
    const position = (x - TRACK_INSET) / trackWidth;
    if (y >= trackTop) setAtOnce(control.binding, snap(control.range, position));
    else if (position > 0.5) control.type?.();
  });

  return {
    gesture: Gesture.Race(pan, longPress(control), tap),
    measure({ width, height }: { width: number; height: number }) {
      trackWidth = width - 2 * TRACK_INSET;
      trackTop = height - TRACK_ZONE;
    },
  };
}

/** One gesture for a knob's dial, which turns with a drag any way, and one for the words beside it. */
export function knobGestures(control: Control) {
  const begin = () => beginKnobDrag(control);
  const turn = dragging(Gesture.Pan().minDistance(DIAL_SLOP), begin, (drag, { changeX, changeY }) =>
    drag.move(changeX - changeY),
  );
  const slide = dragging(sideways(), begin, (drag, { changeX }) => drag.move(changeX));
  const tap = cleanTap().onStart(() => control.type?.());

  return {
    dial: Gesture.Race(turn, longPress(control)),
    words: Gesture.Race(slide, longPress(control), tap),
  };
}

/** Gestures are costly to attach, so they are built once, on an object that follows `control`. */
export function useGestures<C extends Control, Built>(
  build: (control: C) => Built,
  control: C,
): Built {
  const [current] = useState(() => ({ ...control }));
  const [built] = useState(() => build(current));
  useLayoutEffect(() => void Object.assign(current, control));
  return built;
}
