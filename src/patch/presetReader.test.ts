import * as fc from 'fast-check';

import { createOfflineOutput } from '@/dev/audio/offlineOutput';
import { CHECKED_WASM } from '@/scripts/paths';
import { loadEngine, playScore } from '@/scripts/score/playScore';
import { peak } from '@/test/sound/measure';

import { InvalidPreset, readPresetFile } from './presetReader';
import { toPresetContent } from './presetSchema';
import { BLANK_SOUND } from './sound';
import { STARTER_SOUNDS } from './starterSounds';

const { sound } = STARTER_SOUNDS[4];
const CLEAN = JSON.stringify({ name: 'Été', ...toPresetContent(sound) }, null, 2);

const read = (contents, name = 'file.json') => readPresetFile(Buffer.from(contents), name);
const readObject = (content) => read(JSON.stringify({ version: 1, params: {}, ...content }));

function refusal(contents) {
  try {
    read(contents);
  } catch (error) {
    expect(error).toBeInstanceOf(InvalidPreset);
    return error.reason;
  }
}

const reversed = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['as exported', CLEAN],
  ['with a byte-order mark', `\uFEFF${CLEAN}`],
  ['with CRLF', `${CLEAN.replace(/\n/g, '\r\n')}\r\n`],
  ['with its keys in another order', JSON.stringify(JSON.parse(CLEAN), reversed)],
  ['with its accents decomposed', CLEAN.normalize('NFD')],
])('a file reads the same %s', (_, contents) => {
  expect(read(contents, 'sound.txt')).toEqual({ name: 'Été', sound });
});

test('missing parts come from the table, and the name from the file', () => {
  expect(read('{"version":1,"params":{}}', 'My pad.v2.json')).toEqual({
    name: 'My pad.v2',
    sound: BLANK_SOUND,
  });
});

test('unknown ids and keys are dropped', () => {
  const content = {
    extra: 1,
    params: { 'lfo.rate': 'fast' },
    arp: { swing: 2 },
    patterns: [{ colour: 'red' }],
  };
  expect(readObject(content).sound).toEqual(BLANK_SOUND);
});

test('numbers are clamped', () => {
  const { params, arp, patterns } = readObject({
    params: { 'fm.amount': { value: 7, left: -3 } },
    bpm: 999,
    arp: { steps: 0, transpose: [99, 1.4] },
    patterns: [{ index: 2, steps: [{ note: -5, lengthSteps: 9 }] }],
  }).sound;
  expect(params['fm.amount']).toMatchObject({ value: 1, left: -1 });
  expect(params['seq.bpm'].value).toBe(1);
  expect([arp.steps, ...arp.transpose.slice(0, 3)]).toEqual([1, 24, 1, 0]);
  expect(patterns[2].steps[0]).toMatchObject({ note: 0, lengthSteps: 4 });
});

test('bpm and arp.msOffset win over a value in params, which keeps the amounts', () => {
  const inParams = { value: 1, right: 0.5 };
  const { params } = readObject({
    bpm: 90,
    arp: { msOffset: 500 },
    params: { 'seq.bpm': inParams, 'arp.msOffset': inParams },
  }).sound;
  expect(params['seq.bpm']).toMatchObject({ value: 0.25, right: 0.5 });
  expect(params['arp.msOffset']).toMatchObject({ value: 0.25, right: 0.5 });
});

test.each([
  ['empty', '', 'It is empty.'],
  ['binary', [0x89, 0x50, 0x4e, 0x47, 0, 0xff], 'It is not UTF-8 text.'],
  ['cut-off', CLEAN.slice(0, 900), 'It is not valid JSON, or is cut off.'],
  ['deeply nested', '['.repeat(200000) + ']'.repeat(200000), 'It is nested too deeply.'],
  [
    'crowded',
    `{"version":1,"params":{},"patterns":[${'0,'.repeat(400000)}0]}`,
    'It holds far more values than a preset has.',
  ],
  ['oversized', CLEAN.padEnd(1024 * 1024 + 1), 'It is larger than 1 MB.'],
  ['versionless', '{"params":{}}', 'It has no “version”.'],
  ['paramless', '{"version":1}', 'It has no “params”.'],
  ['newer', '{"version":2}', 'It is version 2, from a newer Swaytone. Update the app.'],
  [
    'wrongly typed',
    '{"version":1,"params":{"fm.amount":{"value":"1"}}}',
    '“params.fm.amount.value” must be a number.',
  ],
  ['wrongly shaped', '{"version":1,"params":[]}', '“params” must be an object.'],
  [
    'mixed-up',
    '{"version":1,"params":{},"patterns":[{},{"index":0}]}',
    '“patterns” needs a different index, 0 to 3, for each pattern.',
  ],
])('a %s file is refused with its cause', (_, contents, reason) => {
  expect(refusal(contents)).toBe(reason);
});

test('whatever replaces a part of a preset, it is refused with a cause or plays safely', () => {
  const places = JSON.stringify(JSON.parse(CLEAN)).split(/[:,[]/).length / 2;
  const stranger = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.double(),
    fc.integer({ min: -200, max: 200 }),
  );
  const outcomes = new Set();

  const property = fc.property(
    fc.noBias(fc.nat(Math.floor(places))),
    stranger,
    (place, replacement) => {
      let seen = 0;
      const contents = JSON.stringify(JSON.parse(CLEAN), (_, value) =>
        seen++ === place ? replacement : value,
      );
      const reason = refusal(contents);
      outcomes.add(reason ? 'refused' : 'played');
      if (reason) return expect(reason).not.toContain('undefined');

      const score = {
        seconds: 0.1,
        preset: toPresetContent(read(contents).sound),
        events: [{ at: 0, sequencer: 'start' }],
      };
      expect(
        peak(playScore(score, createOfflineOutput(loadEngine(CHECKED_WASM))).renderUntil()),
      ).toBeLessThan(1);
    },
  );
  fc.assert(property, { seed: 11, numRuns: 400 });
  expect(outcomes.size).toBe(2);
});

test('random bytes are always refused with a cause', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => typeof refusal(bytes) === 'string'),
    { seed: 12, numRuns: 500 },
  );
});
