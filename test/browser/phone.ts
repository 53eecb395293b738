import type { Locator, Page } from '@playwright/test';

import { poseToReading } from '@/dev/devices/poseToReading';

export type Point = { x: number; y: number };
export type Phone = Awaited<ReturnType<typeof asPhone>>;

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

const GRAVITY = 9.80665;

/** A point inside an element, as shares of its width and height. */
export async function pointIn(target: Locator, across = 0.5, down = 0.5): Promise<Point> {
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width * across, y: y + height * down };
}

/** Gives a page real touches and an accelerometer. Call it before the page loads. */
export async function asPhone(page: Page) {
  const cdp = await page.context().newCDPSession(page);
  const fingers = new Map<number, Point>();
  const allFingers = () => [...fingers].map(([id, point]) => ({ id, ...point }));

  async function tilt(x: number, y: number) {
    const ios = poseToReading({ x, y });
    const xyz = { x: -ios.x * GRAVITY, y: -ios.y * GRAVITY, z: -ios.z * GRAVITY };
    await cdp.send('Emulation.setSensorOverrideReadings', {
      type: 'accelerometer',
      reading: { xyz },
    });
  }

  async function touch(finger: number, target: Point | Locator) {
    const type = fingers.has(finger) ? 'touchMove' : 'touchStart';
    fingers.set(finger, 'x' in target ? target : await pointIn(target));
    await cdp.send('Input.dispatchTouchEvent', { type, touchPoints: allFingers() });
  }

  async function move(finger: number, dx: number, dy: number) {
    const { x, y } = fingers.get(finger)!;
    const steps = Math.ceil(Math.hypot(dx, dy) / 10);
    for (let step = 1; step <= steps; step++) {
      await touch(finger, { x: x + (dx * step) / steps, y: y + (dy * step) / steps });
    }
  }

  async function lift(finger: number) {
    // Lifted on the move it would be a fling, and Chromium spends the next tap on stopping that.
    await page.waitForTimeout(100);
    const touchPoints = [{ id: finger, ...fingers.get(finger)! }];
    fingers.delete(finger);
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints });
  }

  const byRole = (role: Parameters<Page['getByRole']>[0]) => (name: string | RegExp) =>
    page.getByRole(role, { name, exact: true });

  await cdp.send('Emulation.setSensorOverrideEnabled', { enabled: true, type: 'accelerometer' });
  await tilt(0, 0);

  return {
    page,
    cdp,
    tilt,
    touch,
    move,
    lift,
    button: byRole('button'),
    slider: byRole('slider'),
    radio: byRole('radio'),
    toggle: byRole('switch'),
    text: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),

    /** Low on the key, clear of any black one. */
    key: (note: string) => pointIn(byRole('button')(note), 0.5, 0.8),

    /** Taps tabs and pills in turn. */
    async go(...names: string[]) {
      for (const name of names) await byRole('tab')(new RegExp(`^${name}(,|$)`)).tap();
    },

    async drag(from: Point | Locator, dx: number, dy: number) {
      await touch(0, from);
      await move(0, dx, dy);
      await lift(0);
    },

    async cancelTouches() {
      fingers.clear();
      await cdp.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
    },

    async answer(text: string) {
      await page.getByRole('dialog').getByRole('textbox').fill(text);
      await page.keyboard.press('Enter');
    },

    choose: (option: string) =>
      page.getByRole('dialog').getByRole('button', { name: option, exact: true }).tap(),
  };
}
