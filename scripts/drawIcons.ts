// Draws the icon and splash images in assets/: a marble riding a tilted wave.

import path from 'node:path';

import { chromium } from '@playwright/test';

import { PALETTES } from '@/src/theme/palettes';

import { chromiumOptions } from './chromium';
import { ROOT } from './paths';

const SIZE = 1024;
const { light, dark } = PALETTES;

// Android crops an adaptive icon and a splash image to a circle, so those marks are smaller.
const IMAGES = {
  icon: { ground: light.accentFill, wave: light.onFill, marble: light.onFill, scale: 1 },
  'icon-dark': { ground: dark.ground, wave: dark.accent, marble: dark.text, scale: 1 },
  'adaptive-icon': { ground: 'none', wave: light.onFill, marble: light.onFill, scale: 0.68 },
  splash: { ground: 'none', wave: light.accentFill, marble: light.text, scale: 0.9 },
  'splash-dark': { ground: 'none', wave: dark.accent, marble: dark.text, scale: 0.9 },
};

function drawing({ ground, wave, marble, scale }: (typeof IMAGES)['icon']): string {
  return `<body style="margin: 0"><svg viewBox="-50 -50 100 100" style="display: block">
    <rect x="-50" y="-50" width="100" height="100" fill="${ground}" />
    <g transform="scale(${scale}) rotate(-14)">
      <path d="M-33 6C-26-21-13-21-4 3S22 29 33 2" fill="none" stroke="${wave}" stroke-width="8.5" stroke-linecap="round" />
      <circle cx="15.5" cy="-7" r="9" fill="${marble}" />
    </g>
  </svg>`;
}

async function main() {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, image] of Object.entries(IMAGES)) {
    await page.setContent(drawing(image));
    await page.screenshot({ path: path.join(ROOT, `assets/${name}.png`), omitBackground: true });
  }
  await page.setViewportSize({ width: 48, height: 48 });
  await page.setContent(drawing(IMAGES.icon));
  await page.screenshot({ path: path.join(ROOT, 'dev/preview/favicon.png') });
  await browser.close();
}

void main();
