import { Command, STEP_COUNT } from '@/src/dsp/protocol';
import { DIVISION_BEATS, OCTAVE, SCALES } from '@/src/patch/music';
import type { ArpSettings, Pattern } from '@/src/patch/sound';

export type Send = (kind: Command, a?: number, b?: number, c?: number, d?: number) => void;

const EVERY_PITCH = (1 << OCTAVE) - 1;

function pitchClasses({ scaleLock, scale, root }: ArpSettings): number {
  if (!scaleLock) return EVERY_PITCH;
  return SCALES[scale].degrees.reduce(
    (bits, degree) => bits | (1 << ((root + degree) % OCTAVE)),
    0,
  );
}

export function sendArp(send: Send, arp: ArpSettings): void {
  const resetBars = arp.resetEnabled ? arp.resetBars : 0;
  // The scale goes first: turning the arp off restarts the notes that are down.
  send(Command.SetScale, pitchClasses(arp));
  arp.gate.forEach((gate, step) => send(Command.SetArpStep, step, arp.transpose[step], gate));
  send(Command.SetArp, Number(arp.enabled), DIVISION_BEATS[arp.syncDiv], arp.steps, resetBars);
}

export function sendPattern(send: Send, { index, rateDiv, length, steps }: Pattern): void {
  send(Command.SetPattern, index, DIVISION_BEATS[rateDiv], length);
  steps.forEach(({ on, note, velocity, lengthSteps }, step) =>
    send(Command.SetStep, index * STEP_COUNT + step, note, on ? velocity : 0, lengthSteps),
  );
}
