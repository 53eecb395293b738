import { partField } from '@/src/patch/fields';
import { launchTestApp } from '@/test/standIns/testApp';

import { isEdited } from './workingSound';

const FM = partField('fm.amount', 'value');

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

const names = async () => (await app.listed('presets')).map(({ name }) => name);

async function saveAs(...answers) {
  jest.advanceTimersByTime(1000);
  await app.perform(app.presets.saveAs, ...answers);
  return (await app.listed('presets'))[0];
}

test('the list is newest first, also after a restart', async () => {
  for (const name of ['B', 'A', 'C']) await saveAs(name);
  for (let launch = 0; launch < 3; launch++) {
    expect(await names()).toEqual(['C', 'A', 'B']);
    app = await app.relaunch();
  }
});

test('a clash asks; Rename keeps both, Cancel neither, and Overwrite replaces', async () => {
  const original = await saveAs('Café');
  app.sound.set(FM, 0.6);
  await saveAs(' CAFE\u0301 ', 'Cancel');
  await saveAs('café', 'Rename', 'Bar');
  expect(await names()).toEqual(['Bar', 'Café']);

  await saveAs('café', 'Overwrite');
  app.sound.loadStarter(1);
  await app.presets.load(original);
  expect([await names(), FM.get(app.working().sound)]).toEqual([['Bar', 'café'], 0.6]);
});

test('a name that won’t do keeps the dialog open', async () => {
  await app.perform(app.presets.saveAs);
  expect(app.dialog().submit(' ')).toBe('Type a name.');
  expect(app.dialog()).not.toBeNull();
});

test('Save writes over the loaded preset, and undoing past it shows Edited', async () => {
  await saveAs('Mine');
  app.sound.set(FM, 0.6);
  await app.perform(app.presets.save);
  expect([await names(), isEdited(app.working())]).toEqual([['Mine'], false]);
  app.sound.undo();
  expect(isEdited(app.working())).toBe(true);
});

test('loading over unsaved edits says how to get them back', () => {
  app.sound.loadStarter(1);
  expect(app.notice()).toBeNull();
  app.sound.set(FM, 0.6);
  app.sound.loadStarter(2);
  expect(app.notice().detail).toContain('Undo');
});

test('duplicates get free names that fit', async () => {
  const preset = await saveAs('x'.repeat(40));
  await app.presets.duplicate(preset);
  await app.presets.duplicate(preset);
  expect((await names()).slice(0, 2)).toEqual([
    `${'x'.repeat(33)} copy 2`,
    `${'x'.repeat(35)} copy`,
  ]);
});

test('the working sound follows a rename, and outlives a delete', async () => {
  const preset = await saveAs('mine');
  await app.perform(() => app.presets.rename(preset), 'Mine');
  await app.perform(() => app.presets.remove(preset), 'Cancel');
  expect([await names(), app.working().origin.name]).toEqual([['Mine'], 'Mine']);

  await app.perform(() => app.presets.remove(preset), 'Delete');
  expect([await names(), [...app.disk.keys()], isEdited(app.working())]).toEqual([[], [], true]);
  expect(app.settings.store.getState().lastPresetId).toBeNull();
});

test.each(['Bass [2]', 'a/b', '../x', 'Ångström é', '🎹 👩‍🎤', '__proto__', '"quoted" \\'])(
  '%s saves, exports and comes back',
  async (name) => {
    app.sound.loadStarter(3);
    const { sound } = app.working();
    await app.presets.exportFile(await saveAs(name));
    const [[uri, fileName]] = app.devices.exchange.share.mock.calls;
    expect(uri).toMatch(/^presets\/[a-z0-9-]+\.json$/);
    expect(fileName).toMatch(/^[^./[\]\\][^/[\]\\]*\.json$/);

    const other = await launchTestApp();
    await other.importFile(fileName, app.disk.get(uri));
    await other.presets.load((await other.listed('presets'))[0]);
    expect(other.working()).toMatchObject({ sound, origin: { name } });
  },
);

test('an imported file’s id is never trusted', async () => {
  const { id } = await saveAs('Mine');
  await app.importFile('a.json', JSON.stringify({ version: 1, params: {}, id, name: 'Theirs' }));
  expect(await names()).toEqual(['Theirs', 'Mine']);
});

test('an import over the loaded preset loads it, so that Save can’t undo the import', async () => {
  await saveAs('Mine');
  const file = JSON.stringify({ version: 1, params: { 'fm.amount': { value: 0.4 } } });
  await app.importFile('mine.json', file, 'Overwrite');
  expect([FM.get(app.working().sound), isEdited(app.working())]).toEqual([0.4, false]);
});

test('a 500 MB file is refused without being read', async () => {
  const read = jest.fn();
  app.devices.exchange.pick.mockResolvedValueOnce({ name: 'film.mp4', size: 500e6, read });
  await app.presets.importFile();
  expect(app.notice()).toMatchObject({
    title: 'Not a valid preset file',
    detail: 'It is larger than 1 MB.',
  });
  expect(read).not.toHaveBeenCalled();
});

test('a damaged file is skipped, reported and left where it is', async () => {
  await saveAs('Good');
  app.disk.set('presets/bad.json', Buffer.from('{"version":1,"par'));
  app = await app.relaunch();
  expect([await names(), app.presets.store.getState().damaged]).toEqual([['Good'], 1]);
  expect(app.disk.has('presets/bad.json')).toBe(true);
});

test('one damaged since it was listed is reported when opened, and the sound is untouched', async () => {
  const preset = await saveAs('Mine');
  app = await app.relaunch();
  await names();
  const before = app.working();
  app.disk.set(`presets/${preset.id}.json`, Buffer.alloc(0));
  await app.presets.load(preset);
  expect(app.notice()).toMatchObject({
    title: 'Preset could not be opened',
    detail: 'It is empty.',
  });
  expect(app.working()).toBe(before);
  app = await app.relaunch();
  expect([await names(), app.presets.store.getState().damaged]).toEqual([[], 1]);
});

test('a failed save is shown, and leaves the old preset whole', async () => {
  const preset = await saveAs('Mine');
  app.sound.set(FM, 0.6);
  app.devices.files.faults.failWrites = true;
  await app.presets.save();
  expect([app.notice().title, isEdited(app.working())]).toEqual([
    'Preset could not be saved',
    true,
  ]);
  await app.presets.load(preset);
  expect(FM.get(app.working().sound)).toBe(0);
});
