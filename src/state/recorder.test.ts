import { peak } from '@/test/sound/measure';
import { readWav } from '@/test/sound/readWav';
import { launchTestApp, settle } from '@/test/standIns/testApp';

let app;
beforeEach(async () => {
  app = await launchTestApp();
  app.settings.set({ keepAwake: false });
  app.transport.setPlaying(true);
  await app.perform(app.recorder.toggle);
});

const lengths = async () => (await app.listed('recordings')).map(({ durationMs }) => durationMs);
const isRecording = () => app.recorder.store.getState().takeId !== null;

test('a take is exactly what was heard, through a 2 s stall and a stop of the sequencer', async () => {
  const heard = [...(await app.hear(0.5)), ...app.stall(2)];
  app.transport.setPlaying(false);
  const tail = await app.hear(0.5);
  await app.perform(app.recorder.toggle);

  const [{ fileUri }] = await app.listed('recordings');
  const { left } = readWav(app.disk.get(fileUri));
  const wanted = [...heard, ...tail];
  expect(left).toHaveLength(wanted.length);
  expect(peak(left.map((sample, frame) => sample - wanted[frame]))).toBeLessThan(0.51 / 32767);
});

test('it keeps the screen awake, and holds off what would cut it', async () => {
  const share = jest.fn();
  app.recorder.unlessRecording(share);
  expect([share.mock.calls, app.notice().title]).toEqual([[], 'Stop recording first']);
  await app.perform(app.recorder.toggle);
  expect(app.devices.system.setKeepAwake.mock.calls.flat()).toEqual([true, false, true, false]);
});

test.each([
  ['the background', () => app.setForeground(false)],
  ['an interruption', () => app.failAudio('interrupted')],
])('%s ends it and keeps it, with no timer', async (_, happen) => {
  app.stall(1.3);
  jest.clearAllTimers();
  happen();
  await settle();
  expect([isRecording(), await lengths()]).toEqual([false, [1300]]);
});

test('under 50 MB free it is stopped and kept, and a new one is refused', async () => {
  await app.hear(1.5);
  app.devices.files.faults.freeBytes = 49e6;
  await app.hear(1);
  expect([isRecording(), await lengths()]).toEqual([false, [2000]]);
  expect(app.notice().detail).toContain('50 MB');

  await app.perform(app.recorder.toggle);
  expect([isRecording(), app.notice().title]).toEqual([false, 'Not enough space to record']);
});

test.each([
  ['on the way', () => app.hear(0.6)],
  ['at the end', () => app.perform(app.recorder.toggle)],
])('a write that fails %s shows the message and leaves no file', async (_, goOn) => {
  await app.hear(1);
  app.devices.files.faults.failWrites = true;
  await goOn();
  expect(app.notice().title).toBe('Recording could not be saved');
  expect([isRecording(), await lengths(), [...app.disk.keys()]]).toEqual([false, [], []]);
});

test('playing a take stops the synth without a banner, and the next key stops the take', async () => {
  await app.hear(1);
  await app.perform(app.recorder.toggle);
  app.playback.play((await app.listed('recordings'))[0]);
  expect(app.power.store.getState()).toEqual({ running: false, stoppedBy: null });

  app.keys.press(0, 60);
  expect(app.devices.player.play.mock.results[0].value).toHaveBeenCalledTimes(1);
  expect(peak(await app.hear(0.1))).toBeGreaterThan(0.05);
});
