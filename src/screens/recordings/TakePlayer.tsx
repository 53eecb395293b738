import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useApp, useSlice } from '@/src/components/appState';
import { RoundButton } from '@/src/components/buttons';
import { adjustable } from '@/src/components/control/adjustable';
import { asPositions, setAtOnce } from '@/src/components/control/binding';
import { nudge } from '@/src/components/control/drags';
import { sliderGesture } from '@/src/components/control/gestures';
import { Track } from '@/src/components/control/Track';
import { formatClock } from '@/src/components/formatClock';
import { Label } from '@/src/components/Label';
import { linear } from '@/src/patch/parameters';
import type { Recording } from '@/src/state/recordings';
import { MARGIN } from '@/src/theme/metrics';

export function TakePlayer({ recording }: { recording: Recording }) {
  const { playback, recorder, system } = useApp();
  const playing = useSlice(playback.store, (state) => state.playing);
  const elapsed = useSlice(playback.store, (state) => Math.floor(state.seconds));
  const length = Math.max(recording.durationMs, 1) / 1000;

  const { range, binding, gesture, measure } = useMemo(() => {
    const range = linear(0, length, 'seconds');
    const binding = asPositions(playback.position, range);
    return { range, binding, ...sliderGesture(binding, range, { tick: system.hapticTick }) };
  }, [length, playback, system]);

  const spoken = adjustable({
    name: 'Position',
    share: elapsed / length,
    speech: `${formatClock(elapsed)} of ${formatClock(length)}`,
    step: (way) => setAtOnce(binding, nudge(range, binding.getState(), way)),
  });

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View {...spoken} onLayout={({ nativeEvent }) => measure(nativeEvent.layout)}>
          <Track binding={binding} range={range} />
        </View>
      </GestureDetector>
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
