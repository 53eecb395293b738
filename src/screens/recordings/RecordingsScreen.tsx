import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useApp } from '@/src/components/appState';
import { LibraryList } from '@/src/components/LibraryList';
import { Message } from '@/src/components/Message';
import { Header } from '@/src/components/shell/Header';

import { TakeRow } from './TakeRow';

export function RecordingsScreen() {
  const { recordings, playback } = useApp();
  useFocusEffect(useCallback(() => playback.pause, [playback]));
  return (
    <>
      <Header title="Recordings" />
      <LibraryList
        library={recordings}
        empty={<Message icon="levels" text="Record from the Play screen." />}
        renderRow={(recording) => <TakeRow recording={recording} />}
      />
    </>
  );
}
