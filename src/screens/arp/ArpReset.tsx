import { useField } from '@/src/components/appState';
import { Card } from '@/src/components/Card';
import { CardColumns } from '@/src/components/CardColumns';
import { Row, SwitchRow } from '@/src/components/rows';
import { Stepper } from '@/src/components/Stepper';
import { arpField } from '@/src/patch/fields';
import { LIMITS } from '@/src/patch/sound';

export function ArpReset() {
  const [enabled, setEnabled] = useField(arpField('resetEnabled'));
  const [bars, setBars] = useField(arpField('resetBars'));
  return (
    <CardColumns>
      <Card note="Restarts the arp’s steps and timing, which brings an offset arp back onto the beat.">
        <SwitchRow label="Reset" on={enabled} onChange={setEnabled} />
        <Row label="Every">
          <Stepper
            name="Bars"
            value={bars}
            limits={LIMITS.resetBars}
            text={bars === 1 ? '1 bar' : `${bars} bars`}
            onChange={setBars}
          />
        </Row>
      </Card>
    </CardColumns>
  );
}
