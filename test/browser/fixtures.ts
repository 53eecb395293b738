import { readFileSync } from 'node:fs';

import { test as base, expect } from '@playwright/test';

import { hertzOf, loudness, spectrum } from '../sound/measure';
import { asPhone } from './phone';
import { hearNext, installProbes } from './probes';

export { expect };

/** Every test also fails on a console error, or on a request beyond the app's own origin. */
export const test = base.extend({
  phone: async ({ page }, provide) => {
    const phone = await asPhone(page);
    const complaints = [];
    let origin = process.env.PREVIEW_URL;
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
    page.on(
      'request',
      (request) => new URL(request.url()).origin !== origin && complaints.push(request.url()),
    );
    await page.addInitScript(installProbes);

    const hear = (seconds) => page.evaluate(hearNext, seconds);

    await provide({
      ...phone,
      hear,
      complaints,

      /** `sound` is a preset's content, left as the working sound by an earlier launch. */
      async launch(sound, url = origin) {
        origin = new URL(url).origin;
        const stored =
          sound &&
          JSON.stringify({ name: 'Test', presetId: null, starter: null, edited: false, ...sound });
        if (stored)
          await page.addInitScript((text) => (localStorage['swaytone.sound'] ??= text), stored);
        await page.goto(url);
        await hear(0.05);
      },

      probe: (name) => page.evaluate((key) => window.probes[key], name),

      async valueOf(name) {
        // A control's numbers follow it within a quarter of a second of frames.
        await page.evaluate(async () => {
          const frame = () => new Promise(requestAnimationFrame);
          const start = await frame();
          for (let now = start; now - start < 250;) now = await frame();
        });
        return Number(await phone.slider(name).getAttribute('aria-valuenow'));
      },

      expectSilence: () => expect.poll(async () => loudness(await hear(0.2))).toBeLessThan(-100),
      expectSound: () => expect.poll(async () => loudness(await hear(0.2))).toBeGreaterThan(-30),

      /** For a sine patch. */
      expectNotes: (notes) =>
        expect
          .poll(async () => {
            const parts = spectrum(await hear(0.75));
            return [...Array(97).keys()].filter(
              (note) => note >= 36 && parts.at(hertzOf(note)) > -30,
            );
          })
          .toEqual(notes),

      async ringOf(id) {
        const ring = page.getByTestId(`card-${id}`).getByTestId('ring');
        const [disc, track] = [await ring.boundingBox(), await ring.locator('../..').boundingBox()];
        return (disc.x + disc.width / 2 - track.x) / track.width;
      },

      async typeValue(name, text) {
        const { width } = await phone.slider(name).boundingBox();
        await phone.slider(name).tap({ position: { x: width - 30, y: 22 } });
        await phone.answer(text);
      },

      async importFile(name, contents) {
        const [chooser] = await Promise.all([
          page.waitForEvent('filechooser'),
          phone.button('Import').tap(),
        ]);
        await chooser.setFiles({
          name,
          mimeType: 'application/octet-stream',
          buffer: Buffer.from(contents),
        });
      },

      async download(option) {
        const [file] = await Promise.all([page.waitForEvent('download'), phone.choose(option)]);
        return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
      },

      async pressTool(label) {
        await phone.button('Tilt').tap();
        await phone.text(label).tap();
        await phone.button('Tilt').tap();
      },

      async record(seconds) {
        await phone.button('Record').tap();
        await expect(phone.button('Stop recording')).toBeVisible();
        await page.waitForTimeout(seconds * 1000);
        await phone.button('Stop recording').tap();
        await expect(phone.text(/^Saved “Take \d+”$/)).toBeVisible();
      },

      /** A toast that is still sliding in would take a tap meant for what lies under it. */
      async waitOutToast(title) {
        await expect(phone.text(title)).toBeVisible();
        await expect(phone.text(title)).toBeHidden();
      },
    });
    expect(complaints).toEqual([]);
  },
});
