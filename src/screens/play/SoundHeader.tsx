import { StyleSheet } from 'react-native';

import { useApp, useSlice } from '@/src/components/appState';
import { CapsuleButton } from '@/src/components/buttons';
import { Icon } from '@/src/components/Icon';
import { Label } from '@/src/components/Label';
import { Pills } from '@/src/components/Pills';
import { HeaderRow } from '@/src/components/shell/Header';
import { Title } from '@/src/components/shell/Title';
import { Touchable } from '@/src/components/Touchable';
import { STARTER_SOUNDS } from '@/src/patch/starterSounds';
import { isEdited } from '@/src/state/workingSound';

const STARTERS = STARTER_SOUNDS.map(({ name }, index) => ({ label: name, index }));

/** The sound's name and the starter sounds. Folded, the name opens them as a menu. */
export function SoundHeader({ folded }: { folded: boolean }) {
  const { sound, transport, presets, dialogs } = useApp();
  const { name, starter } = useSlice(sound.store, (state) => state.origin);
  const edited = useSlice(sound.store, isEdited);

  // A starter's riff is its pattern 1, and the others are empty.
  function loadStarter(index: number) {
    sound.loadStarter(index);
    transport.select(0);
  }

  async function chooseStarter() {
    const choice = await dialogs.choose({ title: 'Starter sounds' }, STARTERS);
    if (choice) loadStarter(choice.index);
  }

  const title = (
    <Title text={name}>
      {folded && <Icon name="chevronDown" color="accent" />}
      {edited && (
        <Label size="small" color="detail">
          Edited
        </Label>
      )}
    </Title>
  );

  return (
    <>
      <HeaderRow>
        {folded ? (
          <Touchable
            aria-label={`${name}${edited ? ', edited' : ''}. Starter sounds`}
            onPress={chooseStarter}
            style={styles.menu}>
            {title}
          </Touchable>
        ) : (
          title
        )}
        <CapsuleButton label="Save" onPress={presets.save} />
      </HeaderRow>
      {!folded && (
        <Pills name="Starter sounds" items={STARTERS} selected={starter} onSelect={loadStarter} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ menu: { flex: 1, alignSelf: 'stretch' } });
