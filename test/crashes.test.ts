import { partField } from '@/src/patch/fields';

import { difference } from './sound/measure';
import { readWav } from './sound/readWav';
import { launchTestApp } from './standIns/testApp';

const MORPH = partField('oscA.morph', 'value');

/** Runs `act` again and again, each time dying one file operation later, and checks each relaunch. */
async function crashAtEveryStep(prepare, act, check) {
  for (let steps = 0; ; steps++) {
    const app = await prepare();
    app.devices.files.faults.stepsUntilCrash = steps;
    const before = await act(app);
    const finished = !app.devices.files.hasCrashed();
    await check(await app.relaunch(), finished, before);
    if (finished) return expect(steps).toBeGreaterThan(1);
  }
}

async function withTwoPresets() {
  const first = await launchTestApp();
  for (const [name, morph] of [
    ['Other', 0.1],
    ['Mine', 0.2],
  ]) {
    first.sound.set(MORPH, morph);
    await first.perform(first.presets.saveAs, name);
    await first.hear(0.1);
  }
  const app = await first.relaunch();
  await app.listed('presets');
  return app;
}

async function presetsOf(app) {
  const found = [];
  for (const preset of await app.listed('presets')) {
    await app.presets.load(preset);
    expect(app.working().origin.presetId).toBe(preset.id);
    expect(app.notice()?.kind).not.toBe('problem');
    found.push(`${preset.name} ${MORPH.get(app.working().sound)}`);
  }
  expect(app.presets.store.getState().damaged).toBe(0);
  return found.sort().join(', ');
}

const oneOf =
  (...states) =>
  async (app, finished) =>
    expect(finished ? states.slice(-1) : states).toContain(await presetsOf(app));

const saving =
  (action, ...answers) =>
  (app) => {
    app.sound.set(MORPH, 0.9);
    return app.perform(app.presets[action], ...answers);
  };

const renaming =
  (...answers) =>
  async (app) => {
    const [mine] = await app.listed('presets');
    await app.perform(() => app.presets.rename(mine), ...answers);
  };

test.each([
  ['a save', saving('save'), ['Mine 0.9, Other 0.1']],
  ['a save-as', saving('saveAs', 'New'), ['Mine 0.2, New 0.9, Other 0.1']],
  ['a rename', renaming('Ours'), ['Other 0.1, Ours 0.2']],
  [
    'a rename over another preset',
    renaming('Other', 'Overwrite'),
    ['Other 0.1, Other 0.2', 'Other 0.2'],
  ],
])('a crash in %s loses no preset and leaves none half-written', (_, act, outcomes) =>
  crashAtEveryStep(withTwoPresets, act, oneOf('Mine 0.2, Other 0.1', ...outcomes)),
);

async function recordUntilCrash(app) {
  const heard = [];
  app.keys.press(0, 60);
  await app.perform(app.recorder.toggle);
  for (let slice = 0; slice < 20 && !app.devices.files.hasCrashed(); slice++)
    heard.push(...(await app.hear(0.1)));
  await app.perform(app.recorder.toggle);
  return Float32Array.from(heard);
}

async function expectTake(app, _finished, heard) {
  const takes = await app.listed('recordings');
  const kept = takes.length > 0 ? readWav(app.disk.get(takes[0].fileUri)).left : [];
  expect(app.recordings.store.getState().damaged).toBe(0);
  expect(heard.length - kept.length).toBeLessThan(44100 / 2);
  if (takes.length === 0) return expect([...app.disk.keys()]).toEqual([]);
  expect(takes).toEqual([expect.objectContaining({ durationMs: Math.round(kept.length / 44.1) })]);
  expect(difference(kept, heard)).toBeLessThan(-70);
}

test('a crash in a take keeps it to within half a second', () =>
  crashAtEveryStep(launchTestApp, recordUntilCrash, expectTake));

test('a crash in the repair of a take is repaired in turn', async () => {
  let heard;
  async function afterCrash() {
    const app = await launchTestApp();
    app.devices.files.faults.stepsUntilCrash = 11;
    heard = await recordUntilCrash(app);
    return app.relaunch();
  }
  await crashAtEveryStep(
    afterCrash,
    (app) => app.perform(app.recordings.open).then(() => heard),
    expectTake,
  );
});

test('a crash in a take’s rename leaves it under one name or the other', async () => {
  async function withTake() {
    const app = await launchTestApp();
    await recordUntilCrash(app);
    return app;
  }
  await crashAtEveryStep(
    withTake,
    (app) =>
      app.perform(async () => app.recordings.rename((await app.listed('recordings'))[0]), 'Song'),
    async (app, finished) => {
      const names = (await app.listed('recordings')).map(({ name }) => name);
      expect(finished ? [['Song']] : [['Take 1'], ['Song']]).toContainEqual(names);
    },
  );
});
