import { expect, test } from './fixtures';
import { pointIn } from './phone';

const FREQUENCY = 'Filter frequency';
const RIGHT = 'Filter frequency, right tilt';
const RESONANCE = 'Filter resonance';

test.beforeEach(async ({ phone }) => {
  await phone.launch();
  await phone.go('Synth', 'Filter');
});

const dialOf = (phone, name) => phone.slider(name).getByTestId('dial');
const heightOf = async (phone) => (await phone.slider(RESONANCE).boundingBox()).y;

async function longPress(phone, target, stray = 0) {
  await phone.touch(0, target);
  await phone.move(0, stray, 0);
  await phone.page.waitForTimeout(900);
  await phone.lift(0);
}

test('a drag is relative, slow when it strays, and one undo step', async ({ phone }) => {
  await phone.touch(0, await pointIn(phone.slider(FREQUENCY), 0.1, 0.7));
  await phone.move(0, 10, 0);
  const start = await phone.valueOf(FREQUENCY);
  expect(Math.abs(start - 35)).toBeLessThanOrEqual(3);
  await phone.move(0, 90, 0);
  await expect.poll(() => phone.valueOf(FREQUENCY)).toBe(start + 30);
  await phone.move(0, 0, 80);
  await phone.move(0, 90, 0);
  await phone.lift(0);
  await expect.poll(() => phone.valueOf(FREQUENCY)).toBe(start + 33);

  await phone.button('Undo').tap();
  await expect(phone.button('Undo')).toBeDisabled();
  expect(await phone.valueOf(FREQUENCY)).toBe(35);
});

test('a tap on the track moves the thumb, and a tap on a number lets it be typed', async ({
  phone,
  page,
}) => {
  await phone.drag(await pointIn(phone.slider(RESONANCE), 0.5, 0.7), 0, 0);
  await expect.poll(() => phone.valueOf(RESONANCE)).toBe(50);

  await phone.typeValue(FREQUENCY, 'bright');
  await expect(page.getByRole('alert')).toHaveText('Type a number from 80 Hz to 10 kHz.');
  await phone.answer('1.8k');
  await expect(phone.slider(FREQUENCY)).toHaveAttribute('aria-valuetext', '1.8 kilohertz');
  await phone.typeValue(RIGHT, '-0,5');
  await expect(phone.slider(RIGHT)).toContainText('−0.50 · 161 Hz');
});

test('a long press zeroes a knob or resets the parameter, unless the finger moves', async ({
  phone,
}) => {
  await longPress(phone, dialOf(phone, 'Filter frequency, left tilt'), 60);
  expect(await phone.valueOf('Filter frequency, left tilt')).toBeGreaterThan(20);
  await longPress(phone, dialOf(phone, 'Filter frequency, left tilt'));
  expect([await phone.valueOf('Filter frequency, left tilt'), await phone.valueOf(RIGHT)]).toEqual([
    0, 36,
  ]);

  await longPress(phone, phone.text('Frequency'), 60);
  expect(await phone.valueOf(FREQUENCY)).toBeGreaterThan(45);
  await longPress(phone, phone.text('Frequency'));
  expect([await phone.valueOf(FREQUENCY), await phone.valueOf(RIGHT)]).toEqual([35, 0]);
});

test('scrolling over sliders changes no value', async ({ phone }) => {
  for (const over of [phone.slider(RESONANCE), phone.slider('Filter resonance, back tilt')]) {
    const before = await heightOf(phone);
    await phone.drag(over, 3, -50);
    await expect.poll(() => heightOf(phone)).toBeLessThan(before - 20);
  }
  await expect(phone.button('Undo')).toBeDisabled();
});

test('turning a dial doesn’t scroll; it ticks at 0, and its reach line shows a clip', async ({
  phone,
  page,
}) => {
  const before = await heightOf(phone);
  const arrowhead = page.getByTestId('reach-filter.freq-right').getByTestId('arrowhead');
  await expect(arrowhead).toHaveCount(0);
  await phone.drag(dialOf(phone, RIGHT), 0, -130);
  await expect.poll(() => phone.valueOf(RIGHT)).toBe(100);
  await expect(arrowhead).toHaveCount(1);
  expect(await heightOf(phone)).toBe(before);

  await phone.drag(dialOf(phone, RIGHT), 0, 300);
  await expect.poll(() => phone.valueOf(RIGHT)).toBe(-100);
  expect(await phone.probe('ticks')).toBe(1);
});

test('a dial draws its amount, and the next one after a change of section', async ({ phone }) => {
  const part = (name, testId) => phone.slider(name).getByTestId(testId);
  await phone.drag(dialOf(phone, RIGHT), 0, -130);
  await expect(part(RIGHT, 'arc')).toHaveAttribute('d', /^M0.00 -18.50A.* 13.08 13.08$/);
  await expect(part(RIGHT, 'arc')).toHaveCSS('stroke-opacity', '1');
  await expect(part(RIGHT, 'pointer')).toHaveAttribute('d', /L7.78 7.78$/);

  await phone.go('Amp Env');
  await expect(part('Amp attack, right tilt', 'arc')).toHaveCSS('stroke-opacity', '0');
  await expect(part('Amp attack, right tilt', 'pointer')).toHaveAttribute('d', /L0.00 -11.00$/);
});

test('two fingers work two controls', async ({ phone }) => {
  await phone.touch(0, phone.slider(RESONANCE));
  await phone.move(0, 20, 0);
  await phone.touch(1, dialOf(phone, RIGHT));
  for (let turn = 0; turn < 5; turn++) {
    await phone.move(1, 0, 20);
    await phone.move(0, 20, 0);
  }
  await phone.lift(0);
  await phone.lift(1);
  expect(await phone.valueOf(RESONANCE)).toBeGreaterThan(60);
  expect(await phone.valueOf(RIGHT)).toBeLessThan(-15);
});

test('tilt moves the ring, the number and the glow with no React commit', async ({
  phone,
  page,
}) => {
  const readout = page.getByTestId('readout-filter.freq');
  await expect(readout).toHaveCSS('opacity', '0');
  await page.waitForTimeout(1000);
  const commits = await phone.probe('commits');
  expect(commits).toBeGreaterThan(0);

  for (const x of [0.3, -0.8, 1.1]) {
    await phone.tilt(x, 0);
    await page.waitForTimeout(300);
  }
  await expect(readout.locator('input')).toHaveValue('2.4 kHz');
  await expect(readout).toContainText('430 Hz →');
  await expect(readout).toHaveCSS('opacity', '1');
  await expect(phone.slider(RIGHT).getByTestId('glow-right')).toHaveCSS('opacity', '0.16');
  await page.waitForTimeout(2000);
  expect(await phone.probe('commits')).toBe(commits);
});

test('hidden screens do no work', async ({ phone, page }) => {
  await phone.button('Start sequencer').tap();
  await phone.go('Recordings');
  await page.waitForTimeout(500);
  await page.evaluate(() => {
    window.probes.changes = 0;
    const watching = { attributes: true, childList: true, subtree: true };
    new MutationObserver(() => window.probes.changes++).observe(document.body, watching);
  });
  await phone.tilt(1, 1);
  await page.waitForTimeout(1000);
  expect(await phone.probe('changes')).toBe(0);
});

test('a card that a shorter section left spare comes back up to date, and edits its own parameter', async ({
  phone,
  page,
}) => {
  const AMOUNT = 'Filter envelope amount';
  const before = await phone.valueOf(AMOUNT);
  await phone.drag(phone.slider(AMOUNT), -100, 0);
  expect(await phone.valueOf(AMOUNT)).toBeLessThan(before);
  await phone.go('Pitch Env');
  await expect(page.getByRole('slider')).toHaveCount(10);
  await phone.button('Undo').tap();
  await phone.go('Filter');
  await expect.poll(() => phone.valueOf(AMOUNT)).toBe(before);
  await expect.poll(() => phone.ringOf('filter.envAmount')).toBeCloseTo(before / 100, 1);

  await phone.go('Pitch Env', 'Osc B');
  await phone.typeValue('Osc B level', '12');
  await expect.poll(() => phone.ringOf('oscB.level')).toBeCloseTo(0.12, 2);
});

test('a section opens under a second finger, and the drag keeps its parameter', async ({
  phone,
  page,
}) => {
  await phone.touch(0, phone.slider(RESONANCE));
  await phone.move(0, 20, 0);
  await phone.touch(1, page.getByRole('tab', { name: 'Amp Env' }));
  await phone.lift(1);
  const decay = await phone.valueOf('Amp decay');
  await phone.move(0, 0, 100);
  await phone.move(0, 100, 0);
  await phone.lift(0);
  expect(await phone.valueOf('Amp decay')).toBe(decay);
  await phone.go('Filter');
  expect(await phone.valueOf(RESONANCE)).toBeGreaterThan(60);
});

for (const [section, envelope, name] of [
  ['Amp Env', 'amp', 'Amp attack'],
  ['Filter Env', 'filter', 'Filter attack'],
]) {
  test(`the ${envelope} envelope’s curve follows edits and tilt`, async ({ phone, page }) => {
    const attackWidth = async (curve = `curve-${envelope}`) =>
      parseFloat((await page.getByTestId(curve).getAttribute('d')).split('L')[1]);
    await phone.go(section);
    await phone.typeValue(name, '70 ms');
    await expect.poll(attackWidth).toBeCloseTo(48, 0);
    await phone.typeValue(`${name}, back tilt`, '1');
    await phone.tilt(0, 1);
    await expect.poll(attackWidth).toBeCloseTo(93, 0);
    expect(await attackWidth(`curve-${envelope}-as-set`)).toBeCloseTo(48, 0);
  });
}

test('Listen plays while editing, and stops on leaving', async ({ phone }) => {
  await phone.toggle('Listen').tap();
  await phone.go('Effects');
  await expect(phone.toggle('Listen')).toBeChecked();
  await phone.expectSound();
  await phone.go('Play');
  await phone.expectSilence();
});
