import { useApp, useSlice } from '@/src/components/appState';
import { Card } from '@/src/components/Card';
import { CardColumns } from '@/src/components/CardColumns';
import { ChoiceGrid } from '@/src/components/ChoiceGrid';
import { Label } from '@/src/components/Label';
import { Row, SwitchRow } from '@/src/components/rows';
import { Header } from '@/src/components/shell/Header';
import { SAMPLE_RATE } from '@/src/dsp/protocol';
import { BUFFER_SIZES } from '@/src/state/settings';

import { MotionSettings } from './MotionSettings';

function AudioSettings() {
  const { settings, recorder } = useApp();
  const chosen = useSlice(settings.store, (state) => state.bufferSize);
  const awake = useSlice(settings.store, (state) => state.keepAwake);
  const milliseconds = ((chosen / SAMPLE_RATE) * 1000).toFixed(1);
  return (
    <>
      <Card
        title="Audio"
        note={`${chosen} frames last ${milliseconds} ms. Smaller answers sooner; go larger if the sound crackles.`}>
        <ChoiceGrid
          label="Buffer size"
          options={BUFFER_SIZES}
          columns={BUFFER_SIZES.length}
          chosen={chosen}
          onChoose={(bufferSize) => recorder.unlessRecording(() => settings.set({ bufferSize }))}
        />
      </Card>
      <Card title="Screen">
        <SwitchRow
          label="Keep screen awake"
          on={awake}
          onChange={(keepAwake) => settings.set({ keepAwake })}
        />
      </Card>
    </>
  );
}

export function SettingsScreen() {
  const { system } = useApp();
  return (
    <>
      <Header title="Settings" />
      <CardColumns>
        <MotionSettings />
        <>
          <AudioSettings />
          <Card
            title="About"
            note="Nothing leaves your phone unless you share it. Swaytone has no account and never uses the network.">
            <Row label="Version">
              <Label color="detail">{system.version}</Label>
            </Row>
          </Card>
        </>
      </CardColumns>
    </>
  );
}
