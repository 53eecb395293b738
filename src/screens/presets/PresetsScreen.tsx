import { useApp } from '@/src/components/appState';
import { CapsuleButton } from '@/src/components/buttons';
import { LibraryList } from '@/src/components/LibraryList';
import { Message } from '@/src/components/Message';
import { UndoButton } from '@/src/components/shell/EditorHeader';
import { Header } from '@/src/components/shell/Header';

import { CurrentSound } from './CurrentSound';
import { PresetRow } from './PresetRow';

export function PresetsScreen() {
  const { presets, recorder } = useApp();
  return (
    <>
      <Header title="Presets">
        <UndoButton />
        <CapsuleButton
          label="Import"
          onPress={() => recorder.unlessRecording(presets.importFile)}
        />
      </Header>
      <LibraryList
        library={presets}
        header={<CurrentSound />}
        empty={<Message icon="bookmark" text="No presets yet — save your current sound." />}
        renderRow={(preset) => <PresetRow preset={preset} />}
      />
    </>
  );
}
