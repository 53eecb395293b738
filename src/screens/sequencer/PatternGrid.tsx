import { useApp, useField, useSlice } from '@/src/components/appState';
import { TextButton } from '@/src/components/buttons';
import { Card } from '@/src/components/Card';
import { Label } from '@/src/components/Label';
import { Row } from '@/src/components/rows';
import { StepGrid } from '@/src/components/StepGrid';
import { patternField } from '@/src/patch/fields';
import { noteName } from '@/src/patch/music';

type Props = { pattern: number; selected: number; onSelect(step: number): void };

function PlayState({ pattern }: { pattern: number }) {
  const { transport } = useApp();
  const state = useSlice(transport.store, (now) => {
    if (!now.playing || now.selected !== pattern) return null;
    return now.pattern === pattern ? 'Playing' : 'Queued';
  });

  function play() {
    transport.select(pattern);
    if (!transport.store.getState().playing) transport.setPlaying(true);
  }

  if (!state) return <TextButton label="Play this" aria-label="Play this pattern" onPress={play} />;
  return (
    <Label size="button" color="detail">
      {state}
    </Label>
  );
}

export function PatternGrid({ pattern, selected, onSelect }: Props) {
  const [steps] = useField(patternField(pattern, 'steps'));
  const [length] = useField(patternField(pattern, 'length'));
  return (
    <Card>
      <Row label="Steps">
        <PlayState pattern={pattern} />
      </Row>
      <StepGrid
        steps={steps.map(({ on, note }) => ({ text: noteName(note), sounds: on }))}
        length={length}
        selected={selected}
        onSelect={onSelect}
        playhead={(now) => (now.pattern === pattern ? now.step : -1)}
      />
    </Card>
  );
}
