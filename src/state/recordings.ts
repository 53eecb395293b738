import { freeName, toFileName } from '@/src/patch/names';
import { createRecordingFiles, type Recording } from '@/src/storage/recordingFiles';

import type { Devices } from './Devices';
import type { Dialogs } from './dialogs';
import { createLibrary } from './library';
import type { Notices } from './notices';
import type { Playback } from './playback';

export type { Recording };

export type Recordings = ReturnType<typeof createRecordings>;

export function createRecordings(
  { files, exchange }: Devices,
  playback: Playback,
  dialogs: Dialogs,
  { guarded }: Notices,
) {
  const stored = createRecordingFiles(files);
  const library = createLibrary(stored.open);

  return {
    store: library.store,
    open: library.open,

    /** The folder is read first, or a take under way would look like one that a crash left. */
    async writeTake(id: string, offset: number, bytes: Uint8Array) {
      await library.items();
      await stored.writeAudio(id, offset, bytes);
    },

    async keepTake(id: string, frames: number): Promise<Recording> {
      const others = await library.items();
      const name = freeName(others, (count) => `Take ${others.length + count}`);
      const recording = await stored.keep(id, name, frames);
      library.put(recording);
      return recording;
    },

    discardTake: stored.remove,

    rename: guarded('Recording could not be renamed', async (recording: Recording) => {
      const name = await dialogs.askName('Rename recording', recording.name);
      if (name !== null) library.put(await stored.save({ ...recording, name }));
    }),

    share: guarded('Recording could not be shared', ({ fileUri, name }: Recording) =>
      exchange.share(fileUri, toFileName(name, 'wav'), 'audio/wav'),
    ),

    remove: guarded('Recording could not be deleted', async ({ id, name }: Recording) => {
      if (!(await dialogs.confirmDelete(name))) return;
      if (playback.store.getState().openId === id) playback.select(null);
      await stored.remove(id);
      library.drop(id);
    }),
  };
}
