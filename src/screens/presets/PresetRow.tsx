import { useApp, useSlice } from '@/src/components/appState';
import { Icon } from '@/src/components/Icon';
import { LibraryRow } from '@/src/components/LibraryRow';
import type { PresetSummary } from '@/src/state/presets';

export function PresetRow({ preset }: { preset: PresetSummary }) {
  const { sound, presets, dialogs, recorder } = useApp();
  const loaded = useSlice(sound.store, ({ origin }) => origin.presetId === preset.id);

  const showMenu = () =>
    dialogs.menu({ title: preset.name }, [
      { label: 'Load', run: () => presets.load(preset) },
      { label: 'Rename', run: () => presets.rename(preset) },
      { label: 'Duplicate', run: () => presets.duplicate(preset) },
      { label: 'Export', run: () => recorder.unlessRecording(() => presets.exportFile(preset)) },
      { label: 'Delete', destructive: true, run: () => presets.remove(preset) },
    ]);

  return (
    <LibraryRow
      name={preset.name}
      date={preset.createdAt}
      role="radio"
      aria-checked={loaded}
      onPress={() => presets.load(preset)}
      onMore={showMenu}>
      {loaded && <Icon name="check" color="accent" />}
    </LibraryRow>
  );
}
