import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { ROOT } from '@/scripts/paths';

import { brightness } from '../sound/measure';
import { expect, test } from './fixtures';
import { pointIn } from './phone';

test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

async function freePort() {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

test('npm run dev plays, and the tilt pad shapes the sound', async ({ phone, page }) => {
  test.setTimeout(300_000);
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const server = spawn('npm', ['run', 'dev', '--', '--port', port], {
    cwd: ROOT,
    detached: true,
    stdio: 'ignore',
  });
  try {
    await expect(() => fetch(url)).toPass({ timeout: 120_000 });
    const noSensor = { type: 'accelerometer', enabled: false };
    await phone.cdp.send('Emulation.setSensorOverrideEnabled', noSensor);
    await phone.launch(undefined, url);

    await phone.toggle('Hold C4').click();
    await phone.expectSound();
    const flat = brightness(await phone.hear(0.3));
    const { x, y } = await pointIn(page.getByTestId('tilt-pad'), 0.95, 0.5);
    await page.mouse.click(x, y);
    await expect.poll(async () => brightness(await phone.hear(0.3))).toBeGreaterThan(flat * 2);
    await page.goto('about:blank');
  } finally {
    process.kill(-server.pid);
  }
});
