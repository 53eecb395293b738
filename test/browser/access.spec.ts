import axe from 'axe-core';

import { expect, test } from './fixtures';
import { walk } from './walk';

for (const [colorScheme, width, height] of [
  ['light', 360, 640],
  ['dark', 390, 844],
]) {
  test.describe(`${colorScheme}, ${width}×${height}`, () => {
    test.use({
      colorScheme,
      viewport: { width, height },
      contextOptions: { reducedMotion: 'reduce' },
    });

    test('axe finds nothing serious on a full walk', async ({ phone, page }) => {
      test.slow();
      await phone.launch();
      await page.evaluate(axe.source);
      await walk(phone, async (place) => {
        const findings = () =>
          page.evaluate(async () => {
            const { violations } = await window.axe.run({ resultTypes: ['violations'] });
            return violations
              .filter(({ impact }) => impact === 'serious' || impact === 'critical')
              .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
          });
        // Polled, as a button that was just tapped is still dimmed.
        await expect.poll(findings, { message: place }).toEqual([]);
      });
    });
  });
}

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 820, height: 1180 } });

  test('controls stand in two columns', async ({ phone, page }) => {
    await phone.launch();
    await phone.go('Effects', 'Reverb');
    const [size, damping, mix] = await Promise.all(
      ['size', 'damping', 'mix'].map((id) =>
        page.getByTestId(`card-fx.reverb.${id}`).boundingBox(),
      ),
    );
    expect([damping.y, mix.x, mix.width]).toEqual([size.y, size.x, size.width]);
  });
});
