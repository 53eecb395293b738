import { readPresetContent } from '@/src/patch/presetReader';
import { toPresetContent } from '@/src/patch/presetSchema';
import type { Instrument } from '@/src/state/instrument';
import { fromPreset, type Working } from '@/src/state/workingSound';

import type { ScoreEvent } from './scoreSchema';

export function workingFrom(content: unknown): Working {
  return fromPreset({ id: null, name: 'Score' }, readPresetContent(content).sound);
}

/** Acts out events that share a moment, in an order that doesn't depend on the score's. */
export function act(events: ScoreEvent[], { sound, motion, keys, transport }: Instrument): void {
  function each<K extends keyof ScoreEvent>(
    key: K,
    run: (value: NonNullable<ScoreEvent[K]>) => void,
  ) {
    for (const event of events) if (event[key] !== undefined) run(event[key]!);
  }

  each('load', (content) => sound.load(workingFrom(content)));
  each('arp', (change) => {
    const content = toPresetContent(sound.store.getState().sound);
    sound.load(workingFrom({ ...content, arp: { ...content.arp, ...change } }));
  });
  each('calibrate', (wanted) => wanted && motion.calibrate());
  each('sequencer', (action) => action === 'stop' && transport.setPlaying(false));
  each('pattern', transport.select);

  // A key that is down is lifted before it is struck again; any other is struck first.
  const { pressed } = keys.store.getState();
  each('keyUp', (note) => pressed.includes(note) && keys.lift(note));
  each('keyDown', (note) => keys.press(note, note));
  each('hold', keys.toggleHold);
  each('keyUp', (note) => !pressed.includes(note) && keys.lift(note));
  each('sequencer', (action) => action === 'start' && transport.setPlaying(true));
}
