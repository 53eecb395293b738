// The twelve acceptance checks, on the whole app and the real engine. test/browser repeats them by touch.

import { toPosition } from '@/src/patch/curve';
import { arpField, partField, stepField } from '@/src/patch/fields';
import { AT_REST } from '@/src/patch/modulation';
import { PARAMS } from '@/src/patch/parameters';
import { workingFrom } from '@/scripts/score/scoreActions';

import {
  brightness,
  during,
  gaps,
  hertzOf,
  loudness,
  noteHeard,
  onsets,
  spectrum,
} from './sound/measure';
import { CD_STEREO, readWav } from './sound/readWav';
import { patch, pattern } from './sound/scores';
import { launchTestApp } from './standIns/testApp';

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

const loadSine = (extras) => app.sound.load(workingFrom(patch({}, extras)));

async function record(seconds) {
  await app.perform(app.recorder.toggle);
  await app.hear(seconds);
  await app.perform(app.recorder.toggle);
  return (await app.listed('recordings'))[0];
}

test('1. Empty first run', async () => {
  expect(await app.listed('presets')).toEqual([]);
  expect(loudness(await app.hear(0.2))).toBeLessThan(-120);
  app.keys.press(0, 60);
  expect(loudness(await app.hear(0.5))).toBeGreaterThan(-25);
});

test('2. Tilt modulation', async () => {
  app.sound.set(partField('filter.freq', 'value'), 0.2);
  app.sound.set(partField('filter.freq', 'right'), 1);
  app.keys.press(0, 60);
  const tilted = async (x) => {
    app.devices.motion.hold({ x, y: 0 });
    return {
      ring: app.live.getState()['filter.freq'],
      tone: brightness(during(await app.hear(0.9), 0.6)),
    };
  };

  const [flat, half, full, left] = [
    await tilted(0),
    await tilted(0.5),
    await tilted(1),
    await tilted(-1),
  ];
  expect([flat.ring, half.ring, full.ring, left.ring]).toEqual([0.2, expect.closeTo(0.7), 1, 0.2]);
  expect(half.tone).toBeGreaterThan(flat.tone * 3);
  expect(full.tone).toBeGreaterThan(half.tone * 2);
});

test('3. Calibration', () => {
  app.devices.motion.hold({ x: 0.4, y: 0.8 });
  expect(app.motion.getState().back).toBeCloseTo(0.8);
  app.motion.calibrate();
  app.devices.motion.hold({ x: 0.4, y: 0.8 });
  expect(app.motion.getState()).toEqual(AT_REST);
});

test('4. Scale lock', async () => {
  loadSine();
  app.sound.set(arpField('scaleLock'), true);
  app.keys.press(0, 61);
  expect(noteHeard(await app.hear(0.5))).toBe(60);
});

test('5. Arp period', async () => {
  loadSine({ arp: { enabled: true, syncDiv: '1/16' } });
  app.sound.set(partField('arp.msOffset', 'value'), toPosition(PARAMS['arp.msOffset'], 50));
  app.keys.press(0, 69);
  expect(gaps(onsets(await app.hear(1))).map((frames) => Math.round(frames / 44.1))).toEqual(
    Array(5).fill(175),
  );
});

test('6. Independent patterns', async () => {
  loadSine({ patterns: [{ steps: [{ on: true }] }] });
  const [first] = app.working().sound.patterns;
  app.transport.setPlaying(true);
  expect(onsets(await app.hear(2.5))).toHaveLength(2);

  app.transport.select(1);
  await app.hear(0.5);
  expect(app.transport.store.getState()).toMatchObject({ pattern: 0, selected: 1 });
  expect(onsets(await app.hear(4))).toEqual([]);
  expect(app.transport.store.getState().pattern).toBe(1);

  expect(app.working().sound.patterns[0]).toEqual(first);
  app.transport.select(0);
  expect(onsets(await app.hear(2))).toHaveLength(1);
});

test('7. Held-note cut', async () => {
  loadSine({ patterns: [pattern([null, 64, null, null], {}, '1/4')] });
  app.keys.toggleHold(64);
  app.transport.setPlaying(true);
  const sound = await app.hear(1.5);
  expect(noteHeard(during(sound, 0, 0.5))).toBe(64);
  expect(loudness(during(sound, 0.8))).toBeLessThan(-120);
  expect(app.keys.store.getState().holds).toEqual([]);
});

test('8. Voice limit', async () => {
  loadSine();
  app.sound.set(partField('master.volume', 'value'), 0.4);
  const notes = [60, 62, 64, 65, 67, 69];
  for (const note of notes) {
    app.keys.press(note, note);
    await app.hear(0.1);
  }
  const parts = spectrum(await app.hear(1));
  expect(notes.filter((note) => parts.at(hertzOf(note)) > -60)).toEqual(notes.slice(1));
});

test('9. Preset round-trip', async () => {
  app.sound.set(partField('oscA.morph', 'back'), -0.4);
  app.sound.set(partField('seq.bpm', 'value'), toPosition(PARAMS['seq.bpm'], 97));
  app.sound.set(stepField(3, 15), { on: true, note: 77, velocity: 0.3, lengthSteps: 2.5 });
  const glass = app.working().sound;
  await app.perform(app.presets.saveAs, 'Glass');

  app.sound.loadStarter(4);
  await app.presets.load((await app.listed('presets'))[0]);
  expect(app.working()).toMatchObject({ sound: glass, origin: { name: 'Glass' } });
});

test('10. Recording', async () => {
  app.transport.setPlaying(true);
  const take = await record(10);
  const { format, left } = readWav(app.disk.get(take.fileUri));
  expect([take.durationMs, format, left.length]).toEqual([10000, CD_STEREO, 441000]);
  expect(loudness(left)).toBeGreaterThan(-30);

  app.playback.play(take);
  expect(app.devices.player.play).toHaveBeenCalledWith(take.fileUri, 0, expect.anything());
});

test('11. Bad import', async () => {
  await app.perform(app.presets.saveAs, 'Mine');
  const before = await app.listed('presets');
  await app.importFile('notes.txt', 'milk, eggs');
  expect(app.notice().title).toBe('Not a valid preset file');
  expect(await app.listed('presets')).toEqual(before);
});

test('12. Delete', async () => {
  const take = await record(1);
  await app.perform(() => app.recordings.remove(take), 'Delete');
  expect(await app.listed('recordings')).toEqual([]);
  expect([...app.disk.keys()]).toEqual([]);
});
