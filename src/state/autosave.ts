import type { KeyValueStore, StoredValue } from '@/src/storage/KeyValueStore';
import { DEFAULT_SETTINGS, storedSettings } from '@/src/storage/storedSettings';
import { storedSound, type StoredSound } from '@/src/storage/storedSound';

import type { Instrument } from './instrument';
import type { Notices } from './notices';
import { fromStarter, isEdited, type Working } from './workingSound';

function toWorking({ sound, edited, name, presetId, starter }: StoredSound): Working {
  return { sound, origin: { name, presetId, starter, saved: edited ? null : sound } };
}

function toStored(working: Working): StoredSound {
  const { name, presetId, starter } = working.origin;
  return { name, presetId, starter, edited: isEdited(working), sound: working.sound };
}

/** Carries the settings and the working sound from one launch to the next. */
export function createAutosave(keyValue: KeyValueStore, notices: Notices) {
  const settingsValue = storedSettings(keyValue);
  const soundValue = storedSound(keyValue);

  function load<T>(value: StoredValue<T>, what: string): Promise<T | null> {
    return value.load().catch(() => {
      notices.problem(`${what} could not be read`, 'Presets and recordings are not affected.');
      return null;
    });
  }

  return {
    async restore() {
      const [settings, sound] = await Promise.all([
        load(settingsValue, 'Your settings'),
        load(soundValue, 'Your last sound'),
      ]);
      return {
        settings: settings ?? DEFAULT_SETTINGS,
        working: sound ? toWorking(sound) : fromStarter(0),
        replaced: sound?.replaced && toWorking(sound.replaced),
      };
    },

    /** Saves after each gesture. Returns what saves at once, a drag under way included. */
    watch({ settings, sound }: Instrument): () => void {
      const saveSettings = notices.guarded('Settings could not be saved', () =>
        settingsValue.save(settings.store.getState()),
      );
      const saveSound = notices.guarded('Your sound could not be saved', () => {
        const replaced = sound.replacedEdits();
        return soundValue.save({
          ...toStored(sound.store.getState()),
          replaced: replaced && toStored(replaced),
        });
      });

      settings.onCommit(saveSettings);
      sound.onCommit(() => {
        void saveSound();
        const lastPresetId = sound.store.getState().origin.presetId;
        if (lastPresetId !== settings.store.getState().lastPresetId) settings.set({ lastPresetId });
      });
      return () => void Promise.all([saveSound(), saveSettings()]);
    },
  };
}
