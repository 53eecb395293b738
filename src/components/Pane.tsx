import { useContext, useLayoutEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { ShownContext } from './appState';

type Props = Pick<ViewProps, 'style' | 'children'> & { shown: boolean };

/** Keeps its children built, but idle, while they aren't shown. */
export function Pane({ shown, style, children }: Props) {
  const outer = useContext(ShownContext);
  const [inView] = useState(() => createStore(() => false));

  useLayoutEffect(() => {
    const follow = () => inView.setState(shown && outer.getState());
    follow();
    return outer.subscribe(follow);
  }, [inView, outer, shown]);

  return (
    <View
      testID="pane"
      collapsable={false}
      aria-hidden={!shown}
      style={shown ? style : styles.hidden}>
      <ShownContext value={inView}>{children}</ShownContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // Not `display: 'none'`, under which iOS gives up the views that the gestures are attached to.
  hidden: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
});
