import { fitName, freeName, nameKey, toFileName } from '@/src/patch/names';
import { checkFileSize, InvalidPreset, readPresetFile } from '@/src/patch/presetReader';
import type { Sound } from '@/src/patch/sound';
import { createPresetFiles, type PresetSummary } from '@/src/storage/presetFiles';
import { newId } from '@/src/storage/recordFolder';

import type { Devices } from './Devices';
import type { Dialogs } from './dialogs';
import { createLibrary } from './library';
import type { Notices } from './notices';
import { fromPreset, type WorkingSound } from './workingSound';

export type { PresetSummary };

const NOT_SAVED = 'Preset could not be saved';

/** A name that the user has settled on, and the preset that they agreed to lose for it. */
type Claim = { name: string; replaces?: PresetSummary };

export function createPresets(
  { files, exchange }: Devices,
  working: WorkingSound,
  dialogs: Dialogs,
  notices: Notices,
) {
  const stored = createPresetFiles(files);
  const library = createLibrary(stored.open);

  async function claim(name: string | null, ownId?: string): Promise<Claim | null> {
    if (name === null) return null;
    const key = nameKey(name);
    const others = (await library.items()).filter(({ id }) => id !== ownId);
    const replaces = others.find((preset) => nameKey(preset.name) === key);
    if (!replaces) return { name };

    const choice = await dialogs.choose(
      { title: `“${replaces.name}” already exists`, message: 'Overwrite it, or use another name?' },
      [{ label: 'Rename' }, { label: 'Overwrite', destructive: true }],
    );
    if (!choice) return null;
    if (choice.destructive) return { name, replaces };
    return claim(await dialogs.askName('Choose another name', name), ownId);
  }

  async function write({ name, replaces }: Claim, sound: Sound): Promise<PresetSummary> {
    const updatedAt = new Date().toISOString();
    const preset = { id: newId(), createdAt: updatedAt, ...replaces, name, updatedAt };
    await stored.save(preset, sound);
    library.put(preset);
    return preset;
  }

  async function discard({ id }: PresetSummary) {
    await stored.remove(id);
    library.drop(id);
    working.relabel(id, { presetId: null, saved: null });
  }

  async function saveWorkingSound(target: Claim | null) {
    if (!target) return;
    const { sound } = working.store.getState();
    const preset = await write(target, sound);
    working.markSaved(preset, sound);
    notices.info(`Saved “${preset.name}”`);
  }

  async function saveAs() {
    const name = await dialogs.askName('Save preset', working.store.getState().origin.name);
    await saveWorkingSound(await claim(name));
  }

  /** Over the preset that the sound came from; as a new one if it came from none. */
  async function save() {
    const { presetId } = working.store.getState().origin;
    const replaces = (await library.items()).find(({ id }) => id === presetId);
    await (replaces ? saveWorkingSound({ name: replaces.name, replaces }) : saveAs());
  }

  async function load(preset: PresetSummary) {
    working.load(fromPreset(preset, await stored.readSound(preset.id)));
  }

  async function rename(preset: PresetSummary) {
    const target = await claim(await dialogs.askName('Rename preset', preset.name), preset.id);
    if (!target) return;
    await write({ name: target.name, replaces: preset }, await stored.readSound(preset.id));
    working.relabel(preset.id, { name: target.name });
    if (target.replaces) await discard(target.replaces);
  }

  async function duplicate(preset: PresetSummary) {
    const name = freeName(await library.items(), (count) =>
      fitName(preset.name, count === 1 ? ' copy' : ` copy ${count}`),
    );
    await write({ name }, await stored.readSound(preset.id));
  }

  async function pickPreset() {
    try {
      const file = await exchange.pick();
      if (!file) return null;
      checkFileSize(file.size);
      return readPresetFile(await file.read(), file.name);
    } catch (error) {
      if (error instanceof InvalidPreset) notices.problem(error.message, error.reason);
      else notices.problem('The file could not be read', 'Save it to this phone and try again.');
      return null;
    }
  }

  async function importFile() {
    const picked = await pickPreset();
    const target = picked && (await claim(picked.name));
    if (!picked || !target) return;
    const preset = await write(target, picked.sound);
    // Otherwise the next Save would write the old sound back over the import.
    if (preset.id === working.store.getState().origin.presetId) {
      working.load(fromPreset(preset, picked.sound));
    }
    working.relabel(preset.id, { name: preset.name, saved: picked.sound });
    notices.info(`Imported “${preset.name}”`);
  }

  const guarded = notices.guarded;
  return {
    store: library.store,
    open: library.open,
    save: guarded(NOT_SAVED, save),
    saveAs: guarded(NOT_SAVED, saveAs),
    importFile: guarded(NOT_SAVED, importFile),
    duplicate: guarded('Preset could not be duplicated', duplicate),
    rename: guarded('Preset could not be renamed', rename),
    load: guarded('Preset could not be opened', load, 'Its file could not be read.'),
    exportFile: guarded('Preset could not be exported', ({ id, name }: PresetSummary) =>
      exchange.share(stored.uri(id), toFileName(name, 'json'), 'application/json'),
    ),
    remove: guarded('Preset could not be deleted', async (preset: PresetSummary) => {
      if (await dialogs.confirmDelete(preset.name)) await discard(preset);
    }),
  };
}
