import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { partField, settingField } from '@/src/patch/fields';
import { PARAMS, type ParamId } from '@/src/patch/parameters';
import { DIRECTIONS, tableSetting } from '@/src/patch/sound';

import { useApp, useSlice } from '../appState';
import { Card } from '../Card';
import { AmountKnob } from './AmountKnob';
import { bindField } from './binding';
import { LiveReadout } from './LiveReadout';
import { LiveRing } from './LiveRing';
import { ReachLine } from './ReachLine';
import { Slider } from './Slider';

/** The five-part control: a value, and how far each direction of tilt moves it. */
export function ParamCard({ id }: { id: ParamId }) {
  const { sound } = useApp();
  const spec = PARAMS[id];
  const links = useSlice(
    sound.store,
    useShallow((state) =>
      DIRECTIONS.filter((direction) => state.sound.params[id][direction] !== 0),
    ),
  );
  const editing = useMemo(
    () => ({
      binding: bindField(sound, partField(id, 'value')),
      reset: () => sound.set(settingField(id), tableSetting(id)),
    }),
    [sound, id],
  );

  return (
    <Card testID={`card-${id}`}>
      <>
        <Slider
          {...editing}
          label={spec.label}
          name={spec.name}
          range={spec}
          readout={links.length > 0 ? <LiveReadout id={id} /> : undefined}>
          {links.map((direction) => (
            <ReachLine key={direction} id={id} direction={direction} />
          ))}
          <LiveRing id={id} />
        </Slider>
        <View style={styles.knobs}>
          {DIRECTIONS.map((direction) => (
            <AmountKnob key={direction} id={id} direction={direction} />
          ))}
        </View>
      </>
    </Card>
  );
}

const styles = StyleSheet.create({
  knobs: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 8, paddingBottom: 6 },
});
