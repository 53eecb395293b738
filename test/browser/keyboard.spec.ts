import { patch } from '../sound/scores';
import { expect, test } from './fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.launch(patch());
  await phone.touch(0, await phone.key('C4'));
});

test('a slide plays the key under the finger, and strands none', async ({ phone }) => {
  await phone.move(0, 195, 0);
  await phone.expectNotes([67]);
  await phone.move(0, 0, -350);
  await phone.lift(0);
  await phone.expectSilence();
});

test('a cancelled touch ends every finger’s note, and the keys still work', async ({ phone }) => {
  await phone.touch(1, await phone.key('E3'));
  await phone.expectNotes([52, 60]);
  await phone.cancelTouches();
  await phone.expectSilence();
  await phone.touch(0, await phone.key('D4'));
  await phone.expectNotes([62]);
});

test('an octave shift under a finger keeps its note, and strands none', async ({ phone }) => {
  await phone.touch(1, phone.button('Octave up'));
  await phone.lift(1);
  await expect(phone.text('C4 – B5')).toBeVisible();
  await phone.touch(1, await phone.key('G5'));
  await phone.expectNotes([60, 79]);
  await phone.lift(0);
  await phone.expectNotes([79]);
  await phone.lift(1);
  await phone.expectSilence();
});

test('a tab change under a finger ends its note', async ({ phone, page }) => {
  await phone.expectNotes([60]);
  await phone.touch(1, page.getByRole('tab', { name: 'Synth' }));
  await phone.lift(1);
  await phone.expectSilence();
});

test('holds last across tabs and octaves, until Release all', async ({ phone }) => {
  await phone.touch(1, phone.toggle('Hold C4'));
  await phone.lift(1);
  await phone.lift(0);
  await phone.button('Octave up').tap();
  await phone.toggle('Hold F#5').tap();
  await phone.go('Effects');
  await phone.expectNotes([60, 78]);
  await phone.go('Play');
  await phone.button('Release all').tap();
  await phone.expectSilence();
});
