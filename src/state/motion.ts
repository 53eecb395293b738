import { createStore } from 'zustand/vanilla';

import { toDirections } from '@/src/motion/directions';
import type { MotionSample, MotionSource, Tilt } from '@/src/motion/MotionSource';
import { createSmoother } from '@/src/motion/smoothing';
import { AT_REST } from '@/src/patch/modulation';
import { DIRECTIONS } from '@/src/patch/sound';

import type { SettingsState } from './settings';
import { createSignal } from './signal';

const SILENCE_MS = 1000;

export type Motion = ReturnType<typeof createMotion>;

/** The four live readings. They change 60 times a second, so they stay out of the store. */
export function createMotion(source: MotionSource, settings: SettingsState) {
  const store = createStore(() => ({ available: settings.store.getState().motionEnabled }));
  const changed = createSignal();
  let readings = AT_REST;
  let pose: Tilt | null = null;
  let smooth = createSmoother();
  let silentMs = 0;
  let inForeground = true;
  let stopSensor: (() => void) | null = null;

  function refresh() {
    const next = pose ? toDirections(pose, settings.store.getState()) : AT_REST;
    if (DIRECTIONS.every((direction) => next[direction] === readings[direction])) return;
    readings = next;
    changed.fire();
  }

  function setAvailable(available: boolean) {
    if (available !== store.getState().available) store.setState({ available });
  }

  function onSample(sample: MotionSample) {
    if (!pose) smooth = createSmoother();
    pose = smooth(sample);
    silentMs = 0;
    setAvailable(true);
    refresh();
  }

  function switchSensor() {
    const { motionEnabled } = settings.store.getState();
    const wanted = motionEnabled && inForeground;
    if (wanted && !stopSensor) stopSensor = source.subscribe(onSample);
    if (!wanted && stopSensor) {
      stopSensor();
      stopSensor = null;
      pose = null;
    }
    if (!motionEnabled) setAvailable(false);
    refresh();
  }

  settings.store.subscribe(switchSensor);
  switchSensor();

  return {
    store,
    subscribe: changed.subscribe,
    getState: () => readings,

    calibrate() {
      if (pose) settings.set({ neutralX: pose.x, neutralY: pose.y, calibrated: true });
    },

    setForeground(value: boolean) {
      inForeground = value;
      switchSensor();
    },

    /** Counts polls, not the clock, so that a stall of JavaScript isn't blamed on the sensor. */
    watchForSilence(pollMs: number) {
      if (!stopSensor) return;
      silentMs += pollMs;
      if (silentMs < SILENCE_MS) return;
      pose = null;
      setAvailable(false);
      refresh();
    },
  };
}
