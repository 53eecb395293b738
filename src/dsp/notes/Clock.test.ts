import { playScore } from '@/scripts/score/playScore';
import { SAMPLE_RATE } from '@/src/dsp/protocol';
import { channel, gaps, onsets } from '@/test/sound/measure';
import { circling, key, notesPlayed, patch, pattern } from '@/test/sound/scores';

const RISING = Array.from({ length: 16 }, (_, step) => step);
const START = [{ at: 0, sequencer: 'start' }];

test.each([
  ['sequencer', { patterns: [pattern([81], {}, '1/16T')] }, START, 10 / 133],
  ['arp', { arp: { enabled: true } }, key(81), 15 / 133 + 0.037],
])(
  'for ten minutes, every %s note starts within a sample of its time',
  (_, notes, events, period) => {
    const preset = patch({ 'seq.bpm': 133, 'arp.msOffset': 37 }, notes);
    const { renderUntil } = playScore({ seconds: 610, preset, events });
    const heard = [];
    // Each stretch ends in the silence after a note.
    for (let frame = 0; frame < 600 * SAMPLE_RATE;) {
      const stretch = channel(renderUntil((heard.length + 49.9) * period));
      const starts = onsets(stretch);
      expect(starts).toHaveLength(50);
      for (const start of starts) heard.push(frame + start);
      frame += stretch.length;
    }
    const errors = heard.map((frame, count) => Math.abs(frame - count * period * SAMPLE_RATE));
    expect(Math.max(...errors)).toBeLessThan(1);
  },
);

test.each([
  [
    'tempo, in the sequencer',
    'seq.bpm',
    { patterns: [pattern(RISING.map((step) => 60 + step))] },
    START,
  ],
  [
    'tempo, in the arp',
    'seq.bpm',
    { arp: { enabled: true, steps: 16, transpose: RISING } },
    key(60),
  ],
  ['offset', 'arp.msOffset', { arp: { enabled: true, steps: 16, transpose: RISING } }, key(60)],
])('a tilted %s neither skips nor doubles a step', (_, id, notes, events) => {
  const preset = patch({}, { ...notes, links: { [id]: { value: 0.3, left: -1, right: 1 } } });
  const played = notesPlayed({ seconds: 20, preset, events: [...events, ...circling(0, 20, 1.3)] });
  const between = gaps(played.map(({ frame }) => frame));

  expect(played.length).toBeGreaterThan(48);
  expect(played.map(({ note }) => note)).toEqual(played.map((_, count) => 60 + (count % 16)));
  expect(Math.min(...between)).toBeGreaterThanOrEqual(SAMPLE_RATE / 16 - 1);
  expect(Math.max(...between)).toBeGreaterThan(2 * Math.min(...between));
});
