import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Keyboard } from '@/src/components/keyboard/Keyboard';
import { Banner, useBanner } from '@/src/components/shell/Banner';
import { ManyFingersContext } from '@/src/components/Touchable';
import { GESTURE_EDGE } from '@/src/theme/metrics';

import { OctaveRow } from './OctaveRow';
import { SoundHeader } from './SoundHeader';
import { TiltCard } from './TiltCard';
import { TransportRow } from './TransportRow';

// Heights of everything above the keys: in full, and with the starters and the tilt card folded.
const ABOVE_KEYS = { full: 376, folded: 228 };
const KEYS = { least: 324, most: 560 };

/** It never scrolls, and a banner takes its room from the tilt card, so no key moves under a finger. */
export function PlayScreen() {
  const [height, setHeight] = useState(0);
  const banner = useBanner();
  const folded = height > 0 && height < ABOVE_KEYS.full + KEYS.least;
  const room = height - ABOVE_KEYS[folded ? 'folded' : 'full'];

  return (
    <ManyFingersContext value>
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.fill}>
        <View style={styles.fill}>
          <SoundHeader folded={folded} />
          <Banner />
          {!(folded && banner) && <TiltCard oneRow={folded || banner !== null} />}
        </View>
        <TransportRow />
        <OctaveRow />
        {room > 0 && (
          <View style={[styles.keys, { height: Math.min(room, KEYS.most) }]}>
            <Keyboard />
          </View>
        )}
      </View>
    </ManyFingersContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  keys: { marginHorizontal: GESTURE_EDGE, marginVertical: 4 },
});
