import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp, useSlice } from '@/src/components/appState';
import { RoundButton } from '@/src/components/buttons';
import { adjustable } from '@/src/components/control/adjustable';
import { asPositions, setAtOnce } from '@/src/components/control/binding';
import { nudge } from '@/src/components/control/drags';
import { SliderTouchArea } from '@/src/components/control/SliderTouchArea';
import { Track } from '@/src/components/control/Track';
import { formatClock } from '@/src/components/formatClock';
import { Label } from '@/src/components/Label';
import { linear } from '@/src/patch/parameters';
import type { Recording } from '@/src/state/recordings';
import { MARGIN } from '@/src/theme/metrics';

export function TakePlayer({ recording }: { recording: Recording }) {
  const { playback, recorder } = useApp();
  const playing = useSlice(playback.store, (state) => state.playing);
  const elapsed = useSlice(playback.store, (state) => Math.floor(state.seconds));
  const length = Math.max(recording.durationMs, 1) / 1000;

  const range = useMemo(() => linear(0, length, 'seconds'), [length]);
  const binding = useMemo(() => asPositions(playback.position, range), [playback, range]);

  const spoken = adjustable({
    name: 'Position',
    share: elapsed / length,
    speech: `${formatClock(elapsed)} of ${formatClock(length)}`,
    step: (way) => setAtOnce(binding, nudge(range, binding.getState(), way)),
  });

  return (
    <>
      <SliderTouchArea binding={binding} range={range}>
        <View {...spoken}>
          <Track binding={binding} range={range} />
        </View>
      </SliderTouchArea>
      <View style={styles.controls}>
        <Label size="detail" color="detail" figures>
          {formatClock(elapsed)}
        </Label>
        <RoundButton
          icon={playing ? 'pause' : 'play'}
          label={`${playing ? 'Pause' : 'Play'} ${recording.name}`}
          color="text"
          onPress={
            playing
              ? playback.pause
              : () => recorder.unlessRecording(() => playback.play(recording))
          }
          style={styles.button}
        />
        <Label size="detail" color="detail" figures>
          {formatClock(length)}
        </Label>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: MARGIN,
    paddingBottom: 10,
  },
  button: { transform: [{ scale: 1.3 }] },
});
