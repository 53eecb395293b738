// The files in formats/ are what released versions stored. They never change, and must always open.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { toReal } from '@/src/patch/curve';
import { mapParams, PARAMS } from '@/src/patch/parameters';
import { toPresetContent } from '@/src/patch/presetSchema';
import { isEdited } from '@/src/state/workingSound';

import { CD_STEREO, readWav } from './sound/readWav';
import { launchTestApp } from './standIns/testApp';

const V1 = path.join(__dirname, 'formats/v1');
const read = (file) => readFileSync(path.join(V1, file));

function launchOnVersion1() {
  const files = ['presets', 'recordings'].flatMap((folder) =>
    readdirSync(path.join(V1, folder)).map((name) => `${folder}/${name}`),
  );
  return launchTestApp({
    disk: new Map(files.map((file) => [file, read(file)])),
    values: new Map(
      ['settings', 'sound'].map((name) => [`swaytone.${name}`, String(read(`${name}.json`))]),
    ),
  });
}

test('a version 1 preset opens whole', async () => {
  const app = await launchOnVersion1();
  const [preset] = await app.listed('presets');
  await app.presets.load(preset);
  expect({ ...preset, ...toPresetContent(app.working().sound) }).toEqual(
    JSON.parse(read(`presets/${preset.id}.json`)),
  );
});

test('its positions mean what they meant', () => {
  const meanings = mapParams((id) =>
    [0, 0.5, 1].map((position) => Number(toReal(PARAMS[id], position).toPrecision(4))),
  );
  expect(meanings).toEqual(JSON.parse(read('ranges.json')));
});

test('version 1 settings and working sound open whole', async () => {
  const app = await launchOnVersion1();
  expect(app.settings.store.getState()).toEqual(JSON.parse(read('settings.json')));
  expect(JSON.parse(read('sound.json'))).toMatchObject(toPresetContent(app.working().sound));
  expect([app.working().origin.name, isEdited(app.working())]).toEqual(['Glass', true]);
});

test('a version 1 recording opens whole', async () => {
  const app = await launchOnVersion1();
  const [{ fileUri, ...record }] = await app.listed('recordings');
  expect({ version: 1, ...record }).toEqual(JSON.parse(read(`recordings/${record.id}.json`)));
  expect(readWav(app.disk.get(fileUri)).format).toEqual(CD_STEREO);
});
