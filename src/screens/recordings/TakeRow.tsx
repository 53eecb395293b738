import { useApp, useSlice } from '@/src/components/appState';
import { formatClock } from '@/src/components/formatClock';
import { LibraryRow } from '@/src/components/LibraryRow';
import type { Recording } from '@/src/state/recordings';

import { TakePlayer } from './TakePlayer';

export function TakeRow({ recording }: { recording: Recording }) {
  const { recordings, playback, recorder, dialogs } = useApp();
  const open = useSlice(playback.store, ({ openId }) => openId === recording.id);

  const showMenu = () =>
    dialogs.menu({ title: recording.name }, [
      { label: 'Rename', run: () => recordings.rename(recording) },
      { label: 'Share', run: () => recorder.unlessRecording(() => recordings.share(recording)) },
      { label: 'Delete', destructive: true, run: () => recordings.remove(recording) },
    ]);

  return (
    <>
      <LibraryRow
        name={recording.name}
        date={recording.createdAt}
        extra={formatClock(recording.durationMs / 1000)}
        aria-expanded={open}
        onPress={() => playback.select(open ? null : recording.id)}
        onMore={showMenu}
      />
      {open && <TakePlayer recording={recording} />}
    </>
  );
}
