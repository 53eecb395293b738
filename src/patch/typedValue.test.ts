import { toReal } from './curve';
import { AMOUNT_RANGE, PARAM_IDS, PARAMS } from './parameters';
import { readTypedValue } from './typedValue';
import { formatValue, spoken } from './valueText';

const read = (id, text) => readTypedValue(PARAMS[id] ?? AMOUNT_RANGE, text);

test.each([
  [
    'filter.freq',
    ['1.8k', '1,8 kHz', ' 1800 ', '1 800 Hz', '1,800', '1.800 hz', '1.8', '１８００'],
    1800,
  ],
  ['amp.attack', ['50 ms', '50', '0,05', '.05s', '0.05 seconds'], 0.05],
  ['oscA.level', ['55', '55%', '55 %'], 0.55],
  ['oscA.coarse', ['-7', '−7 st', '–7'], -7],
  ['arp.msOffset', ['1500', '1.5 s'], 1500],
  ['amount', ['0,5', '+0.50', '50%'], 0.5],
])('%s reads %j as %d', (id, texts, value) => {
  for (const text of texts) expect([text, read(id, text)]).toEqual([text, { value }]);
});

test.each(['', 'loud', '50 ms', '20000', '1.2.3', '-', 'Infinity', '0x100'])(
  '%j is refused with the range',
  (text) => {
    expect(read('filter.freq', text)).toEqual({ problem: 'Type a number from 80 Hz to 10 kHz.' });
  },
);

test('text with two meanings is asked about, not guessed', () => {
  expect(read('amp.attack', '2').problem).toBe(
    'That could be 2 ms or 2.00 s. Type the one you mean.',
  );
});

test('every number that a card shows can be typed back', () => {
  for (const id of PARAM_IDS.filter((each) => !PARAMS[each].choices)) {
    for (let step = 0; step <= 100; step++) {
      const shown = formatValue(PARAMS[id], toReal(PARAMS[id], step / 100));
      expect(formatValue(PARAMS[id], read(id, shown).value)).toBe(shown);
    }
  }
});

test('units are spoken as words', () => {
  expect(['1.8 kHz', '55%', '−7 st', '8 bits', 'Amp'].map(spoken)).toEqual([
    '1.8 kilohertz',
    '55 percent',
    '−7 semitones',
    '8 bits',
    'Amp',
  ]);
});
