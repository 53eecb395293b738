import { NoteSource } from '@/src/dsp/protocol';
import { partField } from '@/src/patch/fields';
import { AT_REST } from '@/src/patch/modulation';
import { createRecordingEngine } from '@/test/standIns/recordingEngine';
import { createScriptedMotion } from '@/test/standIns/scriptedMotion';

import { createInstrument, POLL_MS } from './instrument';
import { DEFAULT_SETTINGS } from './settings';
import { fromStarter } from './workingSound';

function setUp() {
  const { engine, takeCalls } = createRecordingEngine();
  const sensor = createScriptedMotion();
  const instrument = createInstrument(engine, sensor, {
    settings: DEFAULT_SETTINGS,
    working: fromStarter(0),
  });
  instrument.power.resume();
  takeCalls();
  return { ...instrument, sensor, takeCalls };
}

const RIGHT = { x: 0.5, y: 0 };

describe('motion', () => {
  test('a sample sends only what it changes, and the ring is that number', () => {
    const { sensor, live, takeCalls } = setUp();
    sensor.replay([RIGHT, RIGHT]);
    expect(takeCalls()).toEqual([['setParam', 'filter.freq', live.getState()['filter.freq']]]);
  });

  test('an edit is sent at once, with the tilt added', () => {
    const { sensor, sound, takeCalls } = setUp();
    sensor.emit(RIGHT);
    sound.adjust(partField('filter.freq', 'value'), 0.1);
    expect(takeCalls().at(-1)).toEqual(['setParam', 'filter.freq', expect.closeTo(0.28)]);
  });

  test('turning it off stops the sensor and zeroes the readings, not the knobs', () => {
    const { sensor, settings, motion, sound } = setUp();
    sensor.emit(RIGHT);
    settings.set({ motionEnabled: false });
    expect([sensor.isOn(), motion.getState(), motion.store.getState().available]).toEqual([
      false,
      AT_REST,
      false,
    ]);
    expect(sound.store.getState().sound).toBe(fromStarter(0).sound);
  });

  test('a sensor that is silent for a second is unavailable until it speaks', () => {
    const { sensor, motion, poll } = setUp();
    sensor.emit(RIGHT);
    for (let ms = POLL_MS; ms < 1000; ms += POLL_MS) poll();
    expect(motion.store.getState().available).toBe(true);
    poll();
    expect([motion.store.getState().available, motion.getState()]).toEqual([false, AT_REST]);
    sensor.emit(RIGHT);
    expect([motion.store.getState().available, motion.getState().right]).toEqual([true, 0.5]);
  });
});

describe('keys', () => {
  test('a key under two fingers ends with the second', () => {
    const { keys, takeCalls } = setUp();
    keys.press(0, 60);
    keys.press(1, 60);
    takeCalls();
    keys.lift(0);
    expect(takeCalls()).toEqual([]);
    keys.lift(1, 1);
    expect(takeCalls()).toEqual([['noteOff', 60]]);
  });

  test('Listen repeats the last note played, and leaves none behind', () => {
    jest.useFakeTimers();
    const { keys, listen, takeCalls } = setUp();
    keys.press(0, 50);
    takeCalls();
    listen.toggle();
    jest.advanceTimersByTime(1500);
    listen.toggle();
    jest.advanceTimersByTime(5000);
    const once = [
      ['noteOn', 50, 1, NoteSource.Listen],
      ['noteOff', 50, NoteSource.Listen],
    ];
    expect(takeCalls()).toEqual([...once, ...once]);
  });
});
