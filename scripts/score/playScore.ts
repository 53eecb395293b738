import { readFileSync } from 'node:fs';

import { createOfflineOutput, type OfflineOutput } from '@/dev/audio/offlineOutput';
import { createSynthEngine } from '@/src/audio/synthEngine';
import { CHANNELS, SAMPLE_RATE } from '@/src/dsp/protocol';
import { MOTION_RATE, type MotionSample } from '@/src/motion/MotionSource';
import { createTiltReader } from '@/src/motion/readingToTilt';
import { createInstrument } from '@/src/state/instrument';
import { fromStarter } from '@/src/state/workingSound';

import { ENGINE_WASM } from '../paths';
import { act, workingFrom } from './scoreActions';
import { scoreSchema, type Score, type ScoreEvent } from './scoreSchema';

const FRAMES_PER_SAMPLE = SAMPLE_RATE / MOTION_RATE;

const modules = new Map<string, WebAssembly.Module>();

export function loadEngine(file = ENGINE_WASM): WebAssembly.Module {
  const module = modules.get(file) ?? new WebAssembly.Module(readFileSync(file));
  modules.set(file, module);
  return module;
}

const toFrame = (seconds: number) => Math.round(seconds * SAMPLE_RATE);

/** An accelerometer that repeats its last reading 60 times a second. */
function createScoreSensor() {
  const readers = { ios: createTiltReader('ios'), android: createTiltReader('android') };
  let listener: ((sample: MotionSample) => void) | null = null;
  let reading: ScoreEvent['accelerometer'];
  let nextFrame = Infinity;
  return {
    nextFrame: () => nextFrame,
    subscribe(next: (sample: MotionSample) => void) {
      listener = next;
      return () => void (listener = null);
    },
    advance(frame: number, next: ScoreEvent['accelerometer']) {
      reading = next ?? reading;
      if (!reading || (!next && frame < nextFrame)) return;
      nextFrame = frame + FRAMES_PER_SAMPLE;
      listener?.({ ...readers[reading.os](reading), seconds: frame / SAMPLE_RATE });
    },
  };
}

/** Plays a score through the app's own state and the compiled engine, as fast as it is asked for. */
export function playScore(input: Score, output: OfflineOutput = createOfflineOutput(loadEngine())) {
  const score = scoreSchema.parse(input);
  const working =
    score.preset === undefined ? fromStarter(score.starter ?? 0) : workingFrom(score.preset);
  const sensor = createScoreSensor();
  const engine = createSynthEngine(output);
  const instrument = createInstrument(engine, sensor, { settings: score.settings, working });
  const upcoming = score.events.sort((a, b) => a.at - b.at).reverse();
  const nextEventFrame = () => toFrame(upcoming.at(-1)?.at ?? Infinity);
  let frame = 0;
  instrument.power.resume();

  function playDue() {
    const due: ScoreEvent[] = [];
    while (nextEventFrame() <= frame) due.push(upcoming.pop()!);
    // A hold toggles, so we must know first whether the sequencer has cut it.
    if (due.some(({ hold }) => hold !== undefined)) instrument.poll();
    engine.batch(() => {
      sensor.advance(frame, due.findLast((event) => event.accelerometer)?.accelerometer);
      act(due, instrument);
    });
  }

  /** Returns the interleaved stereo from where it last stopped up to `seconds`. */
  function renderUntil(seconds = score.seconds): Float32Array {
    const first = frame;
    const last = toFrame(seconds);
    const samples = new Float32Array((last - first) * CHANNELS);
    while (frame < last) {
      playDue();
      const stop = Math.min(last, nextEventFrame(), sensor.nextFrame());
      output.render(samples.subarray((frame - first) * CHANNELS, (stop - first) * CHANNELS));
      frame = stop;
    }
    return samples;
  }

  return { seconds: score.seconds, instrument, engine, renderUntil };
}
