import { useState } from 'react';

import { CardColumns } from '@/src/components/CardColumns';
import { ParamCard } from '@/src/components/control/ParamCard';
import { Pills } from '@/src/components/Pills';
import { EditorHeader } from '@/src/components/shell/EditorHeader';
import { BLANK_SOUND } from '@/src/patch/sound';

import { PatternGrid } from './PatternGrid';
import { PatternTiming } from './PatternTiming';
import { StepNote, StepShape } from './stepEditors';

const PATTERNS = BLANK_SOUND.patterns.map(({ index }) => ({ label: `Pattern ${index + 1}` }));

/** The pattern being edited needn't be the one that plays. */
export function SequencerScreen() {
  const [pattern, setPattern] = useState(0);
  const [step, setStep] = useState(0);
  return (
    <>
      <EditorHeader title="Sequencer" />
      <Pills name="Pattern to edit" items={PATTERNS} selected={pattern} onSelect={setPattern} />
      <CardColumns page={pattern}>
        <PatternGrid pattern={pattern} selected={step} onSelect={setStep} />
        <StepNote pattern={pattern} step={step} />
        <StepShape pattern={pattern} step={step} />
        <PatternTiming pattern={pattern} />
        <ParamCard id="seq.bpm" />
      </CardColumns>
    </>
  );
}
