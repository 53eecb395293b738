import { CAPTURE_OVERRUN } from './AudioOutput';
import { startTake } from './take';

test('a take stops itself at exactly 30 minutes', async () => {
  let size = 0;
  let header;
  let reads = 0;
  const output = { setCapturing() {}, readCapture: () => (++reads % 100 ? 4001 : 0) };
  const take = startTake(output, async (offset, bytes) => {
    if (offset === 0) header = Buffer.from(bytes);
    else expect(offset).toBe(size);
    size = Math.max(size, offset + bytes.length);
  });

  while (!take.drain().ended) await new Promise(setImmediate);
  const frames = 30 * 60 * 44100;
  expect(take.drain()).toEqual({ ended: 'full', frames });
  expect(await take.finish()).toBe(frames);
  expect([size, header.readUInt32LE(40)]).toEqual([44 + frames * 4, frames * 4]);
});

test('it ends where a gap would begin', async () => {
  const readCapture = jest.fn(() => CAPTURE_OVERRUN).mockReturnValueOnce(300);
  const take = startTake({ setCapturing() {}, readCapture }, async () => {});
  expect(take.drain()).toEqual({ ended: 'overrun', frames: 300 });
  expect(await take.finish()).toBe(300);
});
