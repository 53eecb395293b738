import { createOfflineOutput } from '@/dev/audio/offlineOutput';
import { loadEngine } from '@/scripts/score/playScore';
import { CHANNELS } from '@/src/dsp/protocol';
import { launchApp } from '@/src/state/app';
import { channel, toFrames } from '@/test/sound/measure';

import { createMemoryFiles, createMemoryKeyValue } from './memoryFiles';
import { createScriptedMotion } from './scriptedMotion';

const SLICE_MS = 100;

export const settle = () => jest.advanceTimersByTimeAsync(0);

/** The whole app but its screens, on the real engine and fake timers. A launch ends the one before. */
export async function launchTestApp({ disk = new Map(), values = new Map() } = {}) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const output = { ...createOfflineOutput(loadEngine()), onFault: jest.fn() };
  const devices = {
    output,
    motion: createScriptedMotion(),
    files: createMemoryFiles(disk),
    keyValue: createMemoryKeyValue(values),
    exchange: { pick: jest.fn(), share: jest.fn() },
    player: { play: jest.fn(() => jest.fn()) },
    system: { setKeepAwake: jest.fn(), onForegroundChange: jest.fn() },
  };
  const app = await launchApp(devices);
  const dialog = () => app.dialogs.store.getState().open;

  /** The audio thread runs on while JavaScript doesn't. */
  function stall(seconds) {
    const stereo = new Float32Array(toFrames(seconds) * CHANNELS);
    output.render(stereo);
    return channel(stereo);
  }

  /** Starts an action, answers its dialogs in turn, and waits for it. */
  async function perform(action, ...answers) {
    void action();
    for (const answer of answers) {
      await settle();
      if (answer === 'Cancel') dialog().cancel();
      else if (dialog().kind === 'text') expect(dialog().submit(answer)).toBeUndefined();
      else dialog().pick(dialog().options.findIndex(({ label }) => label === answer));
    }
    await settle();
  }

  return {
    ...app,
    devices,
    disk,
    values,
    dialog,
    stall,
    perform,
    relaunch: () => launchTestApp({ disk, values }),
    notice: () => app.notices.store.getState().latest,
    working: () => app.sound.store.getState(),
    setForeground: devices.system.onForegroundChange.mock.calls[0][0],
    failAudio: output.onFault.mock.calls[0][0],

    /** Lets time pass, and returns the left channel of what was heard. */
    async hear(seconds) {
      const heard = new Float32Array(toFrames(seconds));
      for (let slice = 0; slice < Math.round((seconds * 1000) / SLICE_MS); slice++) {
        heard.set(stall(SLICE_MS / 1000), toFrames((slice * SLICE_MS) / 1000));
        await jest.advanceTimersByTimeAsync(SLICE_MS);
      }
      return heard;
    },

    async listed(library) {
      await app[library].open();
      return app[library].store.getState().items;
    },

    importFile(name, contents, ...answers) {
      const bytes = Buffer.from(contents);
      devices.exchange.pick.mockResolvedValueOnce({
        name,
        size: bytes.length,
        read: async () => bytes,
      });
      return perform(app.presets.importFile, ...answers);
    },
  };
}
