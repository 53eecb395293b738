import { useMemo, useState } from 'react';

import { useField } from '@/src/components/appState';
import { Card } from '@/src/components/Card';
import { CardColumns } from '@/src/components/CardColumns';
import { FieldSlider } from '@/src/components/control/FieldSlider';
import { Row } from '@/src/components/rows';
import { StepGrid } from '@/src/components/StepGrid';
import { Stepper } from '@/src/components/Stepper';
import { arpField, arpStepField } from '@/src/patch/fields';
import { LIMITS } from '@/src/patch/sound';
import { signed } from '@/src/patch/valueText';

export function ArpSteps() {
  const [step, setStep] = useState(0);
  const [count, setCount] = useField(arpField('steps'));
  const [transposes] = useField(arpField('transpose'));
  const [gates] = useField(arpField('gate'));
  const transpose = useMemo(() => arpStepField('transpose', step), [step]);
  const gate = useMemo(() => arpStepField('gate', step), [step]);
  const title = `Step ${step + 1}`;

  return (
    <CardColumns>
      <Card title="Steps">
        <Row label="Step count">
          <Stepper name="Step count" value={count} limits={LIMITS.steps} onChange={setCount} />
        </Row>
        <StepGrid
          steps={transposes.map((semitones, at) => ({
            text: signed(semitones),
            sounds: gates[at] > 0,
          }))}
          length={count}
          selected={step}
          onSelect={setStep}
          playhead={({ arpStep }) => arpStep}
        />
      </Card>
      <Card title={title} note="A gate of 0% is a rest.">
        <FieldSlider
          label="Transpose"
          name={`${title} transpose`}
          range={LIMITS.transpose}
          field={transpose}
        />
        <FieldSlider label="Gate" name={`${title} gate`} range={LIMITS.share} field={gate} />
      </Card>
    </CardColumns>
  );
}
