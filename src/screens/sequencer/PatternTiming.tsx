import { useField } from '@/src/components/appState';
import { Card } from '@/src/components/Card';
import { DivisionPicker } from '@/src/components/DivisionPicker';
import { Row } from '@/src/components/rows';
import { Stepper } from '@/src/components/Stepper';
import { patternField } from '@/src/patch/fields';
import { LIMITS } from '@/src/patch/sound';

export function PatternTiming({ pattern }: { pattern: number }) {
  const [rate, setRate] = useField(patternField(pattern, 'rateDiv'));
  const [length, setLength] = useField(patternField(pattern, 'length'));
  return (
    <Card>
      <DivisionPicker label="Pattern rate" chosen={rate} onChoose={setRate} />
      <Row label="Pattern length">
        <Stepper name="Pattern length" value={length} limits={LIMITS.steps} onChange={setLength} />
      </Row>
    </Card>
  );
}
