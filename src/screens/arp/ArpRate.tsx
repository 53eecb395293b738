import { View } from 'react-native';

import { useApp, useField, useSlice } from '@/src/components/appState';
import { Card } from '@/src/components/Card';
import { CardColumns } from '@/src/components/CardColumns';
import { ParamCard } from '@/src/components/control/ParamCard';
import { DivisionPicker } from '@/src/components/DivisionPicker';
import { LiveLabel } from '@/src/components/LiveLabel';
import { Row, SwitchRow } from '@/src/components/rows';
import { arpPeriodMs } from '@/src/dsp/protocol';
import { toReal } from '@/src/patch/curve';
import { arpField } from '@/src/patch/fields';
import { DIVISION_BEATS, type Division } from '@/src/patch/music';
import { PARAMS, type ParamId } from '@/src/patch/parameters';
import { spoken } from '@/src/patch/valueText';

function periodText(division: Division, positionOf: (id: ParamId) => number): string {
  const real = (id: ParamId) => toReal(PARAMS[id], positionOf(id));
  const period = arpPeriodMs(real('seq.bpm'), DIVISION_BEATS[division], real('arp.msOffset'));
  return `${Math.round(period)} ms`;
}

/** Shown as tilt moves it, and spoken as it is set. */
function Period({ division }: { division: Division }) {
  const { live, sound } = useApp();
  const asSet = useSlice(sound.store, (state) =>
    periodText(division, (id) => state.sound.params[id].value),
  );
  return (
    <View accessible role="group" aria-label={`Period, ${spoken(asSet)}`}>
      <Row label="Period">
        <LiveLabel
          weight="semibold"
          align="right"
          source={live}
          text={(positions) => periodText(division, (id) => positions[id])}
          widest="8000 ms"
        />
      </Row>
    </View>
  );
}

export function ArpRate() {
  const [enabled, setEnabled] = useField(arpField('enabled'));
  const [division, setDivision] = useField(arpField('syncDiv'));
  return (
    <CardColumns>
      <Card>
        <SwitchRow label="Arpeggiator" on={enabled} onChange={setEnabled} />
        <DivisionPicker label="Division" chosen={division} onChoose={setDivision} />
        <Period division={division} />
      </Card>
      <ParamCard id="arp.msOffset" />
    </CardColumns>
  );
}
