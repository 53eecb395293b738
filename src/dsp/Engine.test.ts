import * as fc from 'fast-check';

import { createOfflineOutput } from '@/dev/audio/offlineOutput';
import { CHECKED_WASM } from '@/scripts/paths';
import { loadEngine, playScore } from '@/scripts/score/playScore';
import { onsets, peak, toFrames } from '@/test/sound/measure';
import { anyArp, anyNote, anyPose, anyPreset } from '@/test/sound/randomSounds';
import { hear, key, patch, tilt } from '@/test/sound/scores';

import { Stage } from './protocol';

const anyAction = fc.oneof(
  fc.record({ keyDown: anyNote }),
  fc.record({ keyDown: anyNote, keyUp: anyNote }),
  fc.record({ keyUp: anyNote }),
  fc.record({ hold: anyNote }),
  fc.record({ arp: anyArp }),
  fc.record({ pattern: fc.nat(3) }),
  fc.record({ sequencer: fc.constantFrom('start', 'stop') }),
  fc.record({ load: anyPreset }),
  anyPose.map((pose) => tilt(0, pose)),
);
const anyEvent = fc
  .tuple(anyAction, fc.nat(299))
  .map(([action, time]) => ({ ...action, at: time / 100 }));

test('whatever is played, samples stay in range and every voice goes idle once all is released', () => {
  const property = fc.property(
    anyPreset,
    fc.array(anyEvent, { minLength: 30, maxLength: 70 }),
    (preset, events) => {
      const checked = createOfflineOutput(loadEngine(CHECKED_WASM));
      const { engine, instrument, renderUntil } = playScore(
        { seconds: 40, preset, events },
        checked,
      );
      const sounding = () => engine.readStatus().voices.filter(({ state }) => state !== Stage.Idle);
      // A NaN anywhere makes the peak NaN.
      expect(peak(renderUntil(3))).toBeLessThan(1);

      instrument.keys.liftAll();
      instrument.keys.releaseAll();
      instrument.transport.setPlaying(false);
      // The slowest arp may still owe a tapped note, and that may have the longest release.
      for (let second = 4; second <= 30 && sounding().length > 0; second++) {
        expect(peak(renderUntil(second))).toBeLessThan(1);
      }
      expect(sounding()).toEqual([]);
      expect(engine.readStatus().holds).toEqual([]);
    },
  );
  fc.assert(property, { seed: 4410, numRuns: 60, endOnFailure: true });
});

test('a key is heard within a millisecond, wherever it falls in a block', () => {
  for (let frame = 1000; frame < 1040; frame++) {
    const [first] = onsets(
      hear({ seconds: 0.05, preset: patch(), events: key(69, frame / 44100) }),
    );
    expect(first - frame).toBeGreaterThanOrEqual(0);
    expect(first - frame).toBeLessThan(toFrames(0.001));
  }
});

test('tails end in true silence', () => {
  const sound = hear({ seconds: 14, events: key(60, 0, 0.5) });
  expect(peak(sound.subarray(toFrames(13)))).toBe(0);
});
