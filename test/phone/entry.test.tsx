import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native/pure';
import { registerRootComponent } from 'expo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import { Health } from '@/modules/synth-output';
import { brightness, channel, loudness } from '@/test/sound/measure';

import { Accelerometer, DisplayRotation, speaker, SynthOutput } from './nativeModules';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireNativeModule = (name) =>
    jest.requireActual('./nativeModules')[name] ?? expo.requireNativeModule(name);
  return { ...expo, requireNativeModule, registerRootComponent: jest.fn() };
});
jest.mock('expo-sensors', () => jest.requireActual('./nativeModules'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `swaytone://${path}`,
}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Jest has no require.context.
jest.mock('@/src/routes', () => {
  const files = jest
    .requireActual('node:fs')
    .readdirSync('app')
    .map((file) => `./${file}`);
  return {
    routes: Object.assign((file) => jest.requireActual(`@/app/${file}`), { keys: () => files }),
  };
});

const wait = (milliseconds = 100) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function perform(element, actionName = 'activate') {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await wait();
}

async function press(text) {
  fireEvent.press(screen.getAllByText(text).at(-1));
  await wait();
}

async function enter(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

function hear() {
  const stereo = new Float32Array(2 * 16384);
  speaker.render(stereo);
  speaker.render(stereo);
  return channel(stereo);
}

const isSounding = () => loudness(hear()) > -40;
const banner = () => screen.queryByText(/^Audio stopped/);

async function playHeldNote() {
  await perform(screen.getByLabelText('Hold C4'));
  expect([isSounding(), banner()]).toEqual([true, null]);
}

/** Nothing brings the sound back but a tap, and then no old note comes with it. */
async function expectStopped(cause) {
  await wait(5000);
  expect(screen.getByText(cause)).toBeTruthy();
  expect(isSounding()).toBe(false);
  expect(screen.getByLabelText('Start sequencer')).toBeTruthy();
  await press(/^Audio stopped/);
  expect([isSounding(), banner()]).toEqual([false, null]);
  await playHeldNote();
}

beforeAll(async () => {
  jest.useFakeTimers();
  jest.requireActual('@/index');
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  await wait();
  const layOut = (element, height) =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { width: 342, height } } });
  layOut(screen.getByText('Release all'), 710);
  layOut(screen.getByLabelText('Keyboard'), 340);
  await playHeldNote();
});

beforeEach(() => press('Play'));

test('the accelerometer is read at full rate, with this system’s signs and the display’s axes', async () => {
  const sign = Platform.OS === 'ios' ? 1 : -1;
  let timestamp = 0;
  async function rightEdgeDown() {
    await wait(600);
    act(() =>
      Accelerometer.listeners.forEach((listener) =>
        listener({ x: 0.7 * sign, y: 0, z: -0.7 * sign, timestamp: (timestamp += 10) }),
      ),
    );
    await wait();
  }
  expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(
    Platform.OS === 'ios' ? 1000 / 60 : 15,
  );

  const flat = brightness(hear());
  await rightEdgeDown();
  expect(brightness(hear())).toBeGreaterThan(flat * 2);

  DisplayRotation.quarterTurns.mockResolvedValue(1);
  await rightEdgeDown();
  await perform(screen.getByText('Calibrate'));
  const stored = JSON.parse(await AsyncStorage.getItem('swaytone.settings'));
  expect(stored).toMatchObject({ neutralX: expect.closeTo(0, 1), neutralY: expect.closeTo(-1, 1) });
});

test.each([
  ['a call or lost focus', Health.Interrupted, /A call or another app/],
  ['unplugged headphones', Health.RouteLost, /headphones/],
  ['an engine trap', Health.EngineFailed, /hit an error/],
  ['a device that fails', Health.DeviceFailed, /refused/],
  ['a device that stops asking for audio', Health.NotCalled, /stopped responding/],
])('%s stops playback and says so', async (_, health, cause) => {
  await perform(screen.getByLabelText('Start sequencer'));
  SynthOutput.health = health;
  await expectStopped(cause);
});

test.each([
  ['refuses', () => Promise.reject(new Error('busy')), /refused/],
  ['is slow', () => new Promise(() => {}), /slow to start/],
])('a device that %s to start says so', async (_, open, cause) => {
  SynthOutput.health = Health.Interrupted;
  await wait();
  SynthOutput.open.mockImplementationOnce(open);
  await perform(screen.getByLabelText('Start sequencer'));
  await expectStopped(cause);
});

test('the background stops audio and the sensor; Control Centre stops neither', async () => {
  await enter('inactive');
  expect([isSounding(), Accelerometer.listeners.size]).toEqual([true, 1]);
  await enter('background');
  expect([isSounding(), Accelerometer.listeners.size]).toEqual([false, 0]);
  await enter('active');
  expect(Accelerometer.listeners.size).toBe(1);
  await expectStopped(/in the background/);
});

test('the buffer size and keep-awake settings reach the device', async () => {
  await press('Settings');
  await press('512');
  expect(SynthOutput.open).toHaveBeenLastCalledWith(512);
  expect(isSounding()).toBe(true);

  for (const call of [deactivateKeepAwake, activateKeepAwakeAsync]) {
    call.mockClear();
    await press('Keep screen awake');
    expect(call).toHaveBeenCalledTimes(1);
  }
});

test('a screen reader gets five sliders for a control, and can step and reset each', async () => {
  await press('Synth');
  fireEvent.press(screen.getByLabelText('Filter, linked to tilt'));
  const sliders = () => screen.getAllByLabelText(/^Filter frequency/);
  const spoken = () =>
    sliders().map(({ props }) => props['aria-valuetext'] ?? props.accessibilityValue.text);
  expect(spoken()).toEqual([
    '430 hertz',
    'Not linked',
    '+0.36, reaches 2.4 kilohertz',
    'Not linked',
    'Not linked',
  ]);

  await perform(sliders()[0], 'increment');
  await perform(sliders()[1], 'decrement');
  expect(spoken().slice(0, 2)).toEqual(['547 hertz', '−0.05, reaches 430 hertz']);
  await perform(sliders()[0], 'reset');
  expect(spoken()).toEqual(['430 hertz', ...Array(4).fill('Not linked')]);
});
