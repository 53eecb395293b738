import { useMemo } from 'react';

import { useApp, useSlice } from '@/src/components/appState';
import { Card } from '@/src/components/Card';
import { asPositions } from '@/src/components/control/binding';
import { Slider } from '@/src/components/control/Slider';
import { ActionRow, SwitchRow } from '@/src/components/rows';
import { TiltMeters } from '@/src/components/tilt/TiltMeters';
import type { Range } from '@/src/patch/parameters';
import { DEAD_ZONE, DEFAULT_SETTINGS, SENSITIVITY } from '@/src/state/settings';

type SliderProps = { label: string; setting: 'sensitivity' | 'deadZone'; range: Range };

function SettingSlider({ label, setting, range }: SliderProps) {
  const { settings } = useApp();
  const editing = useMemo(() => {
    const real = {
      subscribe: settings.store.subscribe,
      getState: () => settings.store.getState()[setting],
      adjust: (value: number) => settings.adjust({ [setting]: value }),
      commit: settings.commit,
    };
    const reset = () => settings.set({ [setting]: DEFAULT_SETTINGS[setting] });
    return { binding: asPositions(real, range), reset };
  }, [settings, setting, range]);
  return <Slider label={label} range={range} {...editing} />;
}

export function MotionSettings() {
  const { settings, motion } = useApp();
  const enabled = useSlice(settings.store, (state) => state.motionEnabled);
  const available = useSlice(motion.store, (state) => state.available);
  return (
    <Card
      title="Motion"
      note="Calibrate makes the way you hold the phone now its resting pose. Tilts inside the dead zone do nothing.">
      <SwitchRow
        label="Use motion"
        on={enabled}
        onChange={(motionEnabled) => settings.set({ motionEnabled })}
      />
      <TiltMeters />
      <ActionRow label="Calibrate" disabled={!available} onPress={motion.calibrate} />
      <SettingSlider label="Sensitivity" setting="sensitivity" range={SENSITIVITY} />
      <SettingSlider label="Dead zone" setting="deadZone" range={DEAD_ZONE} />
    </Card>
  );
}
