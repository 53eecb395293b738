import { createSynthEngine } from '@/src/audio/synthEngine';

import { createAutosave } from './autosave';
import type { Devices } from './Devices';
import { createDialogs } from './dialogs';
import { createInstrument, POLL_MS } from './instrument';
import { createNotices } from './notices';
import { createPlayback } from './playback';
import { createPresets } from './presets';
import { createRecorder } from './recorder';
import { createRecordings } from './recordings';

export type App = Awaited<ReturnType<typeof launchApp>>;

/** Builds the whole app but its screens, on the devices that the entry point hands in. */
export async function launchApp(devices: Devices) {
  const { system } = devices;
  const notices = createNotices();
  const dialogs = createDialogs();
  const autosave = createAutosave(devices.keyValue, notices);
  const engine = createSynthEngine(devices.output);
  const instrument = createInstrument(engine, devices.motion, await autosave.restore());
  const { settings, sound, motion, power } = instrument;
  const saveNow = autosave.watch(instrument);
  sound.onEditsReplaced(() =>
    notices.info('Your edits were replaced', 'Undo, at the top of Presets, brings them back.'),
  );

  const playback = createPlayback(devices.player, power, notices);
  const presets = createPresets(devices, sound, dialogs, notices);
  const recordings = createRecordings(devices, playback, dialogs, notices);
  const recorder = createRecorder(engine, power, devices.files, recordings, notices);

  // Given up in the background and asked for again, as the system may have made a new window.
  let inFront = true;
  let awake = false;
  function updateKeepAwake() {
    const recording = recorder.store.getState().takeId !== null;
    const wanted = inFront && (recording || settings.store.getState().keepAwake);
    if (wanted !== awake) system.setKeepAwake(wanted);
    awake = wanted;
  }
  settings.store.subscribe(updateKeepAwake);
  recorder.store.subscribe(updateKeepAwake);
  updateKeepAwake();

  // Android stops timers in the background, so nothing here waits for one.
  system.onForegroundChange((inForeground) => {
    if (!inForeground) {
      power.stop('background');
      playback.pause();
      saveNow();
    }
    motion.setForeground(inForeground);
    inFront = inForeground;
    updateKeepAwake();
  });

  // On a timer of its own, so that turning motion off stops neither the playhead nor a take.
  setInterval(() => {
    instrument.poll();
    void recorder.poll();
  }, POLL_MS);

  // Opening the app is the user's action, and the first key shouldn't wait for the device.
  power.resume();

  return { ...instrument, system, notices, dialogs, presets, recordings, recorder, playback };
}
