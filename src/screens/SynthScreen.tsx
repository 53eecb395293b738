import { paramsUnder } from '@/src/patch/parameters';

import { ParamSections, type ParamSection } from './ParamSections';

const SECTIONS: ParamSection[] = [
  { label: 'Osc A', params: paramsUnder('oscA') },
  { label: 'Osc B', params: paramsUnder('oscB') },
  { label: 'FM & Noise', params: ['fm.amount', ...paramsUnder('noise')] },
  {
    label: 'Filter',
    params: ['filter.freq', 'filter.resonance', 'filter.keyTrack', 'filter.envAmount'],
  },
  { label: 'Amp Env', envelope: 'amp', params: paramsUnder('amp') },
  {
    label: 'Filter Env',
    envelope: 'filter',
    params: ['filter.attack', 'filter.decay', 'filter.sustain', 'filter.release'],
  },
  { label: 'Pitch Env', params: paramsUnder('pitchEnv') },
  { label: 'Voice', params: paramsUnder('voice') },
];

export function SynthScreen() {
  return <ParamSections title="Synth" sections={SECTIONS} />;
}
