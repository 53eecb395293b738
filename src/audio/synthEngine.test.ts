import { Command, NoteSource, Param, Status } from '@/src/dsp/protocol';

import { createSynthEngine } from './synthEngine';

function started() {
  const output = {
    reset: jest.fn(),
    open: jest.fn(async () => {}),
    close: jest.fn(),
    send: jest.fn(() => true),
    readStatus: jest.fn(),
    onFault: jest.fn(),
  };
  const engine = createSynthEngine(output);
  const onFault = jest.fn();
  engine.onFault(onFault);
  engine.start(256);
  output.send.mockClear();
  return { engine, output, onFault };
}

test('a batch is one call to the output, in real units', () => {
  const { engine, output } = started();
  engine.batch(() => {
    engine.setParam('filter.freq', 1);
    engine.batch(() => engine.setParam('oscA.coarse', 0.26));
  });
  expect(output.send.mock.calls.map(([commands]) => [...commands])).toEqual([
    [
      Command.SetParam,
      Param.FilterFreq,
      10000,
      0,
      0,
      Command.SetParam,
      Param.OscACoarse,
      -12,
      0,
      0,
    ],
  ]);
});

test('a note-off that can’t be queued stops the audio, and says so', () => {
  const { engine, output, onFault } = started();
  output.send.mockReturnValue(false);
  engine.noteOff(60);
  expect(output.close).toHaveBeenCalled();
  expect(onFault.mock.calls).toEqual([['deviceStalled']]);
});

test('a new buffer size reopens the device and keeps the engine', () => {
  const { engine, output } = started();
  engine.start(1024);
  expect(output.open.mock.calls).toEqual([[256], [1024]]);
  expect(output.reset).toHaveBeenCalledTimes(1);
});

test('a late refusal of an earlier start doesn’t stop the present one', async () => {
  const { engine, output, onFault } = started();
  output.open.mockRejectedValueOnce(new Error('busy'));
  engine.start(512);
  engine.stop();
  engine.start(512);
  await new Promise(setImmediate);
  expect(onFault).not.toHaveBeenCalled();
});

test('a status from before a hold isn’t believed', () => {
  const { engine, output } = started();
  const reportMark = (mark) =>
    output.readStatus.mockImplementation((into) => (into[Status.Mark] = mark));
  engine.noteOn(60, 1, NoteSource.Hold);
  const mark = output.send.mock.calls[0][0].at(-4);
  reportMark(mark - 1);
  expect(engine.readStatus()).toBeNull();
  reportMark(mark);
  expect(engine.readStatus()).not.toBeNull();
});
