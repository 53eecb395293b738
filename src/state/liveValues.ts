import type { AudioEngine } from '@/src/audio/AudioEngine';
import { createFollower, isLinked } from '@/src/patch/modulation';
import { mapParams, PARAM_IDS, PARAMS, type ParamId } from '@/src/patch/parameters';
import type { Sound } from '@/src/patch/sound';

import type { Motion } from './motion';
import { createSignal } from './signal';
import type { WorkingSound } from './workingSound';

/** Joins the sound to the motion, and keeps the engine in step with both. */
export function createLiveValues(engine: AudioEngine, working: WorkingSound, motion: Motion) {
  const followers = mapParams((id) => createFollower(PARAMS[id]));
  const positions = mapParams(() => NaN);
  const changed = createSignal();
  let sent: Sound | null = null;
  let linked: ParamId[] = [];

  function sendChanged(ids: ParamId[]) {
    const { params } = working.store.getState().sound;
    const readings = motion.getState();
    for (const id of ids) {
      const position = followers[id](params[id], readings);
      if (position === positions[id]) continue;
      positions[id] = position;
      engine.setParam(id, position);
    }
  }

  function onEdit() {
    const { sound } = working.store.getState();
    const before = sent;
    if (sound === before) return;
    sent = sound;
    linked = PARAM_IDS.filter((id) => isLinked(sound.params[id]));
    engine.batch(() => {
      sendChanged(PARAM_IDS);
      if (sound.arp !== before?.arp) engine.setArp(sound.arp);
      for (const pattern of sound.patterns) {
        if (pattern !== before?.patterns[pattern.index]) engine.setPattern(pattern);
      }
    });
    changed.fire();
  }

  const sendLinked = () => sendChanged(linked);
  motion.subscribe(() => {
    engine.batch(sendLinked);
    changed.fire();
  });
  working.store.subscribe(onEdit);
  onEdit();

  return {
    subscribe: changed.subscribe,
    /** Each parameter's effective position: the very number that the engine was given. */
    getState: (): Readonly<Record<ParamId, number>> => positions,
  };
}
