import { useMemo } from 'react';

import { useApp, useField } from '@/src/components/appState';
import { Card } from '@/src/components/Card';
import { FieldSlider } from '@/src/components/control/FieldSlider';
import { PitchPicker } from '@/src/components/PitchPicker';
import { Row, SwitchRow } from '@/src/components/rows';
import { Stepper } from '@/src/components/Stepper';
import { stepField, stepPartField } from '@/src/patch/fields';
import { noteName, OCTAVE } from '@/src/patch/music';
import { LIMITS } from '@/src/patch/sound';

type Props = { pattern: number; step: number };

export function StepNote({ pattern, step }: Props) {
  const { sound, keys, transport } = useApp();
  const [on, setOn] = useField(stepPartField(pattern, step, 'on'));
  const [note] = useField(stepPartField(pattern, step, 'note'));

  /** Giving a step a note turns it on, and plays it unless the sequencer is about to. */
  function pick(wanted: number) {
    const next = wanted > LIMITS.note.max ? wanted - OCTAVE : wanted;
    const field = stepField(pattern, step);
    sound.set(field, { ...field.get(sound.store.getState().sound), on: true, note: next });
    if (!transport.store.getState().playing) keys.audition(next);
  }

  return (
    <Card>
      <SwitchRow label={`Step ${step + 1}`} on={on} onChange={setOn} />
      <PitchPicker
        label="Note"
        chosen={note % OCTAVE}
        onChoose={(pitch) => pick(note - (note % OCTAVE) + pitch)}
      />
      <Row label="Octave">
        <Stepper
          name="Note octave"
          value={note}
          limits={LIMITS.note}
          by={OCTAVE}
          text={noteName(note)}
          onChange={pick}
        />
      </Row>
    </Card>
  );
}

export function StepShape({ pattern, step }: Props) {
  const velocity = useMemo(() => stepPartField(pattern, step, 'velocity'), [pattern, step]);
  const length = useMemo(() => stepPartField(pattern, step, 'lengthSteps'), [pattern, step]);
  const title = `Step ${step + 1}`;
  return (
    <Card>
      <FieldSlider label={`${title} velocity`} range={LIMITS.share} field={velocity} />
      <FieldSlider label={`${title} length`} range={LIMITS.lengthSteps} field={length} />
    </Card>
  );
}
