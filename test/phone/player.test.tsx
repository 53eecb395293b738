import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { systemPlayer } from '@/src/device/systemPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function play() {
  const methods = ['play', 'pause', 'seekTo', 'remove', 'release'].map((name) => [name, jest.fn()]);
  const native = { ...Object.fromEntries(methods), addListener: jest.fn(() => ({ remove() {} })) };
  createAudioPlayer.mockReturnValue(native);
  const events = { onProgress: jest.fn(), onEnd: jest.fn() };
  const stop = systemPlayer.play('file:///take.wav', 3, events);

  async function report(status) {
    native.addListener.mock.calls[0][1]({
      isLoaded: true,
      duration: 10,
      currentTime: 4,
      ...status,
    });
    await new Promise((resolve) => setTimeout(resolve));
  }
  return { native, events, stop, report };
}

test('it plays from where it was paused, in silent mode too, once the file has loaded', async () => {
  const { native, events, report } = play();
  expect(native.play).not.toHaveBeenCalled();
  await report({});
  await report({ playing: true });
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
  expect([native.seekTo.mock.calls, native.play.mock.calls, events.onProgress.mock.calls]).toEqual([
    [[3]],
    [[]],
    [[4]],
  ]);
});

test.each([
  [{ didJustFinish: true }, 'finished'],
  [{ playing: false }, 'interrupted'],
  [{ error: 'Cannot decode' }, 'failed'],
])('status %j ends it as %s', async (status, how) => {
  const { events, report } = play();
  for (const next of [{}, { playing: true }, status]) await report(next);
  expect(events.onEnd.mock.calls).toEqual([[how]]);
});

test('stopped while starting, it is released and never plays', async () => {
  const { native, stop, report } = play();
  const loading = report({});
  stop();
  await loading;
  expect([native.release.mock.calls, native.play.mock.calls]).toEqual([[[]], []]);
});
