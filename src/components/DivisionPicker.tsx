import { DIVISIONS, type Division } from '@/src/patch/music';

import { ChoiceGrid } from './ChoiceGrid';

type Props = { label: string; chosen: Division; onChoose(division: Division): void };

/** Straight divisions over their triplets. */
export function DivisionPicker(props: Props) {
  return (
    <ChoiceGrid {...props} options={DIVISIONS} columns={DIVISIONS.length / 2} textSize="small" />
  );
}
