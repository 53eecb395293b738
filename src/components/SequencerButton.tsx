import type { ViewProps } from 'react-native';

import { useApp, useSlice } from './appState';
import { RoundButton } from './buttons';

export function SequencerButton({ style }: Pick<ViewProps, 'style'>) {
  const { transport } = useApp();
  const playing = useSlice(transport.store, (state) => state.playing);
  return (
    <RoundButton
      icon={playing ? 'stop' : 'play'}
      label={playing ? 'Stop sequencer' : 'Start sequencer'}
      color="text"
      onPress={() => transport.setPlaying(!playing)}
      style={style}
    />
  );
}
