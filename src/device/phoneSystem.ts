import Constants from 'expo-constants';
import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, BackHandler } from 'react-native';

import type { System } from '@/src/state/Devices';

const KEEP_AWAKE_TAG = 'swaytone';

// A tick that wasn't felt, or a screen that dims, is nothing to stop the player for.
const shrug = () => {};

export const phoneSystem: System = {
  version: Constants.expoConfig?.version ?? '',

  // iOS says "inactive" under Control Centre, where the music should go on.
  onForegroundChange: (listener) =>
    AppState.addEventListener('change', (state) => listener(state !== 'background')),

  interceptBack(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  setKeepAwake: (on) =>
    (on ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG).catch(shrug),

  hapticTick: () => selectionAsync().catch(shrug),
};
