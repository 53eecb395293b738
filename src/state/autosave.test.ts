import { partField } from '@/src/patch/fields';
import { launchTestApp, settle } from '@/test/standIns/testApp';

import { isEdited } from './workingSound';

const FM = partField('fm.amount', 'value');

test('the working sound, its preset and the settings are back after a restart', async () => {
  const first = await launchTestApp();
  await first.perform(first.presets.saveAs, 'Mine');
  first.sound.set(FM, 0.7);
  first.devices.motion.hold({ x: 0, y: 0.5 });
  first.motion.calibrate();

  const app = await first.relaunch();
  const [{ id }] = await app.listed('presets');
  expect(app.working()).toMatchObject({
    sound: first.working().sound,
    origin: { name: 'Mine', presetId: id },
  });
  expect(isEdited(app.working())).toBe(true);
  expect(app.settings.store.getState()).toMatchObject({
    lastPresetId: id,
    neutralY: 0.5,
    calibrated: true,
  });
});

test('edits that a load replaced can be undone to after a restart, until there are new ones', async () => {
  const first = await launchTestApp();
  first.sound.set(FM, 0.7);
  first.sound.loadStarter(1);
  first.sound.loadStarter(2);

  const second = await first.relaunch();
  second.sound.undo();
  expect([second.working().origin.name, FM.get(second.working().sound)]).toEqual(['Default', 0.7]);

  second.sound.loadStarter(1);
  second.sound.set(FM, 0.2);
  expect((await second.relaunch()).working().canUndo).toBe(false);
});

test('going to the background saves a drag that is under way', async () => {
  const app = await launchTestApp();
  app.sound.adjust(FM, 0.3);
  app.setForeground(false);
  expect(FM.get((await app.relaunch()).working().sound)).toBe(0.3);
});

test('a stored value that can’t be read is reported and kept', async () => {
  const app = await launchTestApp({ values: new Map([['swaytone.sound', '{"version":']]) });
  app.sound.set(FM, 0.3);
  expect(app.notice().title).toBe('Your last sound could not be read');
  expect(app.values.get('swaytone.sound.unreadable')).toBe('{"version":');
});

test('a failed save is shown', async () => {
  const app = await launchTestApp();
  app.devices.keyValue.setItem = () => Promise.reject(new Error('full'));
  app.sound.set(FM, 0.3);
  await settle();
  expect(app.notice().title).toBe('Your sound could not be saved');
});
