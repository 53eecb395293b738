// On the in-memory file system that expo-file-system publishes for Jest.

import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createWavWriter } from '@/src/audio/wavWriter';
import { documentFiles } from '@/src/device/documentFiles';
import { createSystemExchange } from '@/src/device/systemExchange';
import { readPresetFile } from '@/src/patch/presetReader';
import { STARTER_SOUNDS } from '@/src/patch/starterSounds';
import { createPresetFiles } from '@/src/storage/presetFiles';
import { createRecordingFiles } from '@/src/storage/recordingFiles';
import { readWav } from '@/test/sound/readWav';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a preset is saved over itself, listed, shared under its name and picked again', async () => {
  const summary = {
    id: 'one',
    name: 'Été 🎹',
    createdAt: '2027-01-01T00:00:00Z',
    updatedAt: '2027-01-01T00:00:00Z',
  };
  const presets = createPresetFiles(documentFiles);
  expect((await presets.open()).items).toEqual([]);
  for (const { sound } of STARTER_SOUNDS) await presets.save(summary, sound);
  expect((await createPresetFiles(documentFiles).open()).items).toEqual([summary]);

  const exchange = createSystemExchange();
  await exchange.share(presets.uri('one'), 'Été 🎹.json', 'application/json');
  const [[uri, { mimeType }]] = shareAsync.mock.calls;
  expect([new File(uri).name, mimeType]).toEqual(['Été 🎹.json', 'application/json']);

  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'x.json' }] });
  const picked = await exchange.pick();
  expect(picked.size).toBeGreaterThan(1000);
  expect(readPresetFile(await picked.read(), picked.name)).toEqual({
    name: 'Été 🎹',
    sound: STARTER_SOUNDS.at(-1).sound,
  });

  createSystemExchange();
  expect(new File(uri).exists).toBe(false);
});

test('a take is streamed, repaired and deleted', async () => {
  const recordings = createRecordingFiles(documentFiles);
  const writer = createWavWriter((offset, bytes) => recordings.writeAudio('take', offset, bytes));
  writer.append(new Float32Array(2 * 44100).fill(0.5));
  await writer.written();

  expect((await recordings.open()).items).toMatchObject([{ durationMs: 1000 }]);
  expect(readWav(await documentFiles.read('recordings/take.wav')).left.at(44099)).toBeCloseTo(0.5);
  await recordings.remove('take');
  expect(await documentFiles.list('recordings')).toEqual([]);
});
