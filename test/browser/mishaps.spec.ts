import { gaps, NO_CLICK, onsets, sharpestCorner } from '../sound/measure';
import { readWav } from '../sound/readWav';
import { patch, pattern } from '../sound/scores';
import { expect, test } from './fixtures';

const stall = (page, milliseconds) =>
  page.evaluate((duration) => {
    for (const end = performance.now() + duration; performance.now() < end;);
  }, milliseconds);

test('a 500 ms stall of JavaScript moves no note', async ({ phone, page }) => {
  await phone.launch(patch({}, { patterns: [pattern([69])] }));
  await phone.button('Start sequencer').tap();
  const [sound] = await Promise.all([
    phone.hear(2),
    page.waitForTimeout(500).then(() => stall(page, 500)),
  ]);
  const between = gaps(onsets(sound)).slice(1);
  expect(between.length).toBeGreaterThan(12);
  for (const frames of between) expect(Math.abs(frames - 5512.5)).toBeLessThan(1);
});

test('a take has no gap after a 2 s stall', async ({ phone, page }) => {
  await phone.launch(patch());
  await phone.toggle('Hold A3').tap();
  await phone.expectSound();
  await Promise.all([phone.record(3), page.waitForTimeout(700).then(() => stall(page, 2000))]);
  await phone.go('Recordings');
  await phone.button('More for Take 1').tap();
  const { left } = readWav((await phone.download('Share')).bytes);
  expect(left.length).toBeGreaterThan(2.8 * 44100);
  expect(sharpestCorner(left)).toBeLessThan(NO_CLICK);
});

test('a take cut short by a crash is there at the next launch', async ({ phone, page }) => {
  await phone.launch();
  await phone.button('Record').tap();
  await expect(page.getByRole('timer')).toHaveText(/0:0[2-9]/);
  await page.reload();
  await phone.go('Recordings');
  await expect(phone.button(/^Recovered take 1 .* 0:0[1-9]$/)).toBeVisible();
});

test('an interruption stops everything until a key, and the banner moves no key', async ({
  phone,
}) => {
  await phone.launch();
  const key = await phone.key('C4');
  await phone.button('Start sequencer').tap();
  await phone.pressTool('Interrupt audio');
  await expect(phone.button(/^Audio stopped/)).toBeVisible();
  await expect(phone.button('Start sequencer')).toBeVisible();
  expect(await phone.key('C4')).toEqual(key);

  await phone.touch(0, key);
  await phone.expectSound();
  await expect(phone.button(/^Audio stopped/)).toBeHidden();
});

test('with no sensor there is a banner, until it speaks again', async ({ phone }) => {
  await phone.launch();
  await phone.pressTool('Take the sensor away');
  await expect(phone.text('Motion unavailable — sliders only')).toBeVisible();
  await phone.pressTool('Take the sensor away');
  await expect(phone.text('Motion unavailable — sliders only')).toBeHidden();
});

for (const [tool, message] of [
  ['Fill the disk', 'Not enough space to record'],
  ['Fail writes', 'Recording could not be saved'],
]) {
  test(`“${message}” leaves the list empty`, async ({ phone }) => {
    await phone.launch();
    await phone.pressTool(tool);
    await phone.button('Record').tap();
    await expect(phone.text(message)).toBeVisible();
    await phone.go('Recordings');
    await expect(phone.text('Record from the Play screen.')).toBeVisible();
  });
}

test('a new take isn’t covered by its confirmation, but a problem stays up', async ({
  phone,
  page,
}) => {
  // No toast leaves by its own timer here.
  await page.addInitScript(`{
    const start = setTimeout;
    window.setTimeout = (run, delay, ...rest) => (delay >= 2000 ? 0 : start(run, delay, ...rest));
  }`);
  await phone.launch();
  await phone.record(0.5);
  await phone.go('Recordings');
  await expect(phone.button(/^Take 1/)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();

  await phone.go('Presets');
  await phone.importFile('notes.txt', 'milk');
  await expect(phone.text('Not a valid preset file')).toBeVisible();
  await phone.go('Play');
  await expect(phone.button('C4')).toBeVisible();
  await phone.text('Not a valid preset file').tap();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a warning can’t be confirmed at the moment it opens', async ({ phone, page }) => {
  await phone.launch();
  await phone.record(0.5);
  await phone.go('Recordings');
  await phone.button('More for Take 1').tap();
  // In the page, so that the second tap follows the first as closely as a finger's would.
  await page.evaluate(async () => {
    for (let tap = 0; tap < 2; tap++) {
      [...document.querySelectorAll('button')]
        .find(({ textContent }) => textContent === 'Delete')
        .click();
      await new Promise((resolve) => setTimeout(resolve, 150));
    }
  });
  await phone.choose('Cancel');
  await expect(phone.button('More for Take 1')).toBeVisible();
});

test('an unknown link leads back to Play', async ({ phone }) => {
  await phone.launch(undefined, `${process.env.PREVIEW_URL}/nowhere`);
  await phone.button('Go to Play').tap();
  await expect(phone.button('C4')).toBeVisible();
});

test('the error screen keeps the sound', async ({ phone, page }) => {
  await phone.launch();
  await phone.go('Synth');
  await phone.typeValue('Osc A morph', '12');

  // The envelope's curve can't be drawn without this.
  await page.evaluate(`{
    const toFixed = (window.toFixed = Number.prototype.toFixed);
    Number.prototype.toFixed = function (digits) {
      if (digits === 1) throw new Error('toFixed is broken');
      return toFixed.call(this, digits);
    };
    undefined;
  }`);
  await phone.go('Amp Env');
  await expect(page.getByRole('heading')).toHaveText('Something went wrong');
  await page.evaluate('void (Number.prototype.toFixed = window.toFixed)');
  expect(phone.complaints.splice(0).join()).toContain('toFixed');

  await phone.button('Try again').tap();
  await phone.go('Synth');
  await expect.poll(() => phone.valueOf('Osc A morph')).toBe(12);
});
