import { useEffect, useRef, type PointerEvent } from 'react';

import { clamp } from '@/src/patch/curve';

import { padPose } from '../devices/previewMotion';

// The pad's edge is 54°, a little past full tilt.
const REACH = 1.2;
const KEY_STEP = 0.1;

const ARROWS: Record<string, [number, number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

function lean(x: number, y: number) {
  padPose.setState({ x: clamp(x, -REACH, REACH), y: clamp(y, -REACH, REACH) });
}

function onPointer(event: PointerEvent<HTMLDivElement>) {
  if (event.type === 'pointerdown') event.currentTarget.setPointerCapture(event.pointerId);
  if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
  const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
  const toTilt = (share: number) => (share * 2 - 1) * REACH;
  lean(toTilt((event.clientX - left) / width), toTilt((event.clientY - top) / height));
}

function onKey(event: KeyboardEvent) {
  const typing = event.target instanceof HTMLInputElement && event.target.type !== 'checkbox';
  if (!(event.key in ARROWS) || typing) return;
  event.preventDefault();
  const [across, along] = ARROWS[event.key];
  const { x, y } = padPose.getState();
  lean(x + across * KEY_STEP, y + along * KEY_STEP);
}

export function TiltPad() {
  const marble = useRef<HTMLDivElement>(null);

  // Moved directly, so that tilting the preview causes no React work of its own.
  useEffect(() => {
    window.addEventListener('keydown', onKey);
    const stop = padPose.subscribe(({ x, y }) =>
      marble.current?.style.setProperty(
        'translate',
        `${(x / REACH) * 50}cqw ${(y / REACH) * 50}cqw`,
      ),
    );
    return () => {
      window.removeEventListener('keydown', onKey);
      stop();
    };
  }, []);

  return (
    <>
      <div
        data-testid="tilt-pad"
        className="pad"
        onPointerDown={onPointer}
        onPointerMove={onPointer}>
        <div ref={marble} className="marble" />
      </div>
      <p>Drag the marble, or use the arrow keys, to tilt the phone.</p>
      <button onClick={() => lean(0, 0)}>Lay it flat</button>
    </>
  );
}
