import { useField } from '@/src/components/appState';
import { Card } from '@/src/components/Card';
import { CardColumns } from '@/src/components/CardColumns';
import { ChoiceGrid } from '@/src/components/ChoiceGrid';
import { PitchPicker } from '@/src/components/PitchPicker';
import { SwitchRow } from '@/src/components/rows';
import { arpField } from '@/src/patch/fields';
import { SCALE_IDS, SCALES } from '@/src/patch/music';

export function ArpScale() {
  const [locked, setLocked] = useField(arpField('scaleLock'));
  const [root, setRoot] = useField(arpField('root'));
  const [scale, setScale] = useField(arpField('scale'));
  return (
    <CardColumns>
      <Card note="Every note moves to the nearest one in the scale, with the arp on or off.">
        <SwitchRow label="Scale lock" on={locked} onChange={setLocked} />
        <PitchPicker label="Root" chosen={root} onChoose={setRoot} />
      </Card>
      <Card>
        <ChoiceGrid
          label="Scale"
          options={SCALE_IDS}
          columns={2}
          nameOf={(id) => SCALES[id].name}
          chosen={scale}
          onChoose={setScale}
        />
      </Card>
    </CardColumns>
  );
}
