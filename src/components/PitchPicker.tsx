import { PITCH_NAMES } from '@/src/patch/music';

import { ChoiceGrid } from './ChoiceGrid';

type Props = { label: string; chosen: number; onChoose(pitchClass: number): void };

const PITCH_CLASSES = [...PITCH_NAMES.keys()];

export function PitchPicker(props: Props) {
  return (
    <ChoiceGrid
      {...props}
      options={PITCH_CLASSES}
      columns={6}
      nameOf={(pitch) => PITCH_NAMES[pitch]}
    />
  );
}
