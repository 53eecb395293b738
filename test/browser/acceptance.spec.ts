import { brightness, gaps, loudness, onsets } from '../sound/measure';
import { CD_STEREO, readWav } from '../sound/readWav';
import { patch } from '../sound/scores';
import { expect, test } from './fixtures';

const NO_PRESETS = 'No presets yet — save your current sound.';

test('1. Empty first run', async ({ phone }) => {
  await phone.launch();
  await phone.go('Presets');
  await expect(phone.text(NO_PRESETS)).toBeVisible();
  await phone.go('Play');
  await phone.expectSilence();
  await phone.touch(0, await phone.key('C4'));
  await phone.expectSound();
});

test('2. Tilt modulation', async ({ phone }) => {
  const tone = async () => brightness(await phone.hear(0.3));
  await phone.launch();
  await phone.toggle('Hold C4').tap();
  await phone.go('Synth', 'Filter');
  await phone.drag(phone.slider('Filter frequency, right tilt').getByTestId('dial'), 0, -150);
  await phone.typeValue('Filter frequency', '210');
  expect([
    await phone.valueOf('Filter frequency'),
    await phone.valueOf('Filter frequency, right tilt'),
  ]).toEqual([20, 100]);
  const flat = await tone();

  await phone.tilt(0.9, 0);
  await expect.poll(() => phone.ringOf('filter.freq')).toBeCloseTo(1);
  expect(await tone()).toBeGreaterThan(flat * 5);
  await phone.tilt(-0.9, 0);
  await expect.poll(() => phone.ringOf('filter.freq')).toBeCloseTo(0.2);
});

test('3. Calibration', async ({ phone, page }) => {
  const readings = () =>
    page
      .locator('[data-testid^=meter-] input')
      .evaluateAll((inputs) => inputs.map(({ value }) => Number(value)));
  await phone.launch();
  await phone.go('Settings');
  await phone.tilt(-0.3, 0.8);
  // Chromium rounds what its sensors report.
  await expect.poll(readings).toEqual([expect.closeTo(0.3, 1.5), 0, expect.closeTo(0.8, 1.5), 0]);
  await page.waitForTimeout(500);
  await phone.button('Calibrate').tap();
  await expect.poll(readings).toEqual([0, 0, 0, 0]);
});

test('4. Scale lock', async ({ phone }) => {
  await phone.launch(patch());
  await phone.go('Arp', 'Scale');
  await phone.toggle('Scale lock').tap();
  await expect(phone.radio('C')).toBeChecked();
  await expect(phone.radio('Major')).toBeChecked();
  await phone.go('Play');
  await phone.touch(0, await phone.key('C#4'));
  await phone.expectNotes([60]);
});

test('5. Arp period', async ({ phone, page }) => {
  await phone.launch(patch());
  await phone.toggle('Hold A4').tap();
  await phone.go('Arp');
  await phone.toggle('Arpeggiator').tap();
  await phone.typeValue('Arp offset', '50 ms');
  await expect(page.getByRole('group', { name: 'Period' }).locator('input')).toHaveValue('175 ms');
  const between = gaps(onsets(await phone.hear(1.6))).slice(-6);
  expect(between.map((frames) => Math.round(frames / 44.1))).toEqual(Array(6).fill(175));
});

test('6. Independent patterns', async ({ phone }) => {
  await phone.launch(patch());
  await phone.go('Sequencer');
  await phone.toggle('Step 1').tap();
  await phone.button('Start sequencer').tap();
  await phone.go('Play');
  await expect
    .poll(async () => loudness(await phone.hear(0.2)), { intervals: [0] })
    .toBeGreaterThan(-30);

  await phone.radio('Pattern 2').tap();
  await expect(phone.radio('Pattern 2, queued')).toBeVisible();
  await expect(phone.radio('Pattern 2')).toBeChecked();
  expect(onsets(await phone.hear(2.2))).toEqual([]);
  await phone.go('Sequencer');
  await expect(phone.radio('Step 1, C4')).toBeVisible();
  await phone.go('Pattern 2');
  await expect(phone.radio('Step 1, off')).toBeVisible();
});

test('7. Held-note cut', async ({ phone }) => {
  await phone.launch(patch());
  await phone.go('Sequencer');
  await phone.radio('E').tap();
  await phone.go('Play');
  await phone.toggle('Hold E4').tap();
  await phone.expectNotes([64]);
  await phone.button('Start sequencer').tap();
  await expect(phone.toggle('Hold E4')).not.toBeChecked();
  await phone.expectSilence();
});

test('8. Voice limit', async ({ phone }) => {
  await phone.launch(patch({ 'master.volume': 0.4 }));
  for (const [finger, note] of ['C4', 'D4', 'E4', 'F4', 'G4', 'A4'].entries()) {
    await phone.touch(finger, await phone.key(note));
  }
  await phone.expectNotes([62, 64, 65, 67, 69]);
});

test('9. Preset round-trip', async ({ phone, page }) => {
  const workingSound = () => page.evaluate(() => JSON.parse(localStorage['swaytone.sound']));
  async function edit(morph, note) {
    await phone.go('Synth');
    await phone.typeValue('Osc A morph', morph);
    await phone.go('Sequencer');
    await phone.radio(note).tap();
    await phone.go('Presets');
  }
  await phone.launch();
  await edit('33', 'F#');
  const { params, patterns, arp, bpm } = await workingSound();
  await phone.button('Save as…').tap();
  await phone.answer('Glass');
  await expect(phone.text('Saved “Glass”')).toBeVisible();
  await expect(phone.radio(/^Glass/)).toBeChecked();
  await edit('70', 'D');

  await page.reload();
  await expect(phone.text('Current sound · Edited')).toBeVisible();
  await phone.radio(/^Glass/).tap();
  await expect.poll(workingSound).toMatchObject({ params, patterns, arp, bpm, edited: false });
  await phone.go('Synth');
  await expect.poll(() => phone.valueOf('Osc A morph')).toBe(33);
  await phone.go('Sequencer');
  await expect(phone.radio('Step 1, F#3')).toBeVisible();
});

test('10. Recording', async ({ phone }) => {
  await phone.launch();
  await phone.button('Start sequencer').tap();
  await phone.record(9.8);
  await phone.go('Recordings');
  await phone.button(/^Take 1/).tap();
  await phone.button('Play Take 1').tap();
  await expect.poll(() => phone.valueOf('Position')).toBeGreaterThan(5);
  await phone.button('Pause Take 1').tap();

  await phone.button('More for Take 1').tap();
  const { name, bytes } = await phone.download('Share');
  const { format, left } = readWav(bytes);
  expect([name, format]).toEqual(['Take 1.wav', CD_STEREO]);
  expect(Math.abs(left.length / 44100 - 10)).toBeLessThan(1);
  expect(loudness(left)).toBeGreaterThan(-30);
});

test('11. Bad import', async ({ phone, page }) => {
  await phone.launch();
  await phone.go('Presets');
  await phone.importFile('notes.txt', 'milk, eggs');
  await expect(page.getByRole('alert')).toHaveText(
    'Not a valid preset fileIt is not valid JSON, or is cut off.',
  );
  await expect(phone.text(NO_PRESETS)).toBeVisible();
});

test('12. Delete', async ({ phone, page }) => {
  await phone.launch();
  await phone.record(0.5);
  await phone.go('Recordings');
  await phone.button('More for Take 1').tap();
  await phone.choose('Delete');
  await expect(phone.text('Delete “Take 1”?')).toBeVisible();
  await phone.choose('Delete');
  await expect(phone.text('Record from the Play screen.')).toBeVisible();

  // Audio left behind would come back as a recovered take.
  await page.reload();
  await expect(phone.text('Record from the Play screen.')).toBeVisible();
});
