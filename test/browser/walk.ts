import { expect } from '@playwright/test';

const LONG_NAME = 'Wide Mellow Wobble for Warm Wednesdays 2';

const SECTIONS = {
  Synth: ['Osc A', 'Osc B', 'FM & Noise', 'Filter', 'Amp Env', 'Filter Env', 'Pitch Env', 'Voice'],
  Arp: ['Rate', 'Steps', 'Reset', 'Scale'],
  Sequencer: ['Pattern 1'],
  Effects: ['Formant', 'Delay', 'Reverb', 'Output'],
};

/** Goes through every screen, dialog, banner and empty state, and calls `look` on each. */
export async function walk(phone, look) {
  await phone.tilt(0.6, -0.3);
  for (const tab of ['Play', 'Presets', 'Recordings', 'Settings']) {
    await phone.go(tab);
    await look(tab);
  }
  for (const [tab, sections] of Object.entries(SECTIONS)) {
    for (const section of sections) {
      await phone.go(tab, section);
      await look(`${tab} ${section}`);
    }
  }
  await phone.typeValue('Bit depth', '99');
  await look('Typing a value');
  await phone.answer('8');

  await phone.go('Play');
  await phone.button('Calibrate').tap();
  await phone.button('Save').tap();
  await phone.answer(LONG_NAME);
  await phone.waitOutToast(`Saved “${LONG_NAME}”`);
  await phone.record(1);
  await look('Play with a long name');

  await phone.go('Presets');
  await phone.button('Save as…').tap();
  await phone.answer(LONG_NAME);
  await look('Name clash');
  await phone.choose('Cancel');
  await phone.button(/^More for/).tap();
  await look('Preset menu');
  await phone.choose('Duplicate');
  await phone.importFile('notes.txt', 'milk');
  await expect(phone.text('Not a valid preset file')).toBeVisible();
  await look('Presets with a refusal');

  await phone.go('Recordings');
  await phone.button('More for Take 1').tap();
  await phone.choose('Rename');
  await phone.answer(LONG_NAME);
  await phone.button(/^Wide/).tap();
  await look('Player');

  await phone.go('Settings');
  await phone.toggle('Use motion').tap();
  await phone.go('Play');
  await look('No motion');
  await phone.pressTool('Interrupt audio');
  await phone.go('Sequencer');
  await look('Audio stopped');
}
