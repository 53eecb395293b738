import { paramsUnder } from '@/src/patch/parameters';

import { ParamSections, type ParamSection } from './ParamSections';

const SECTIONS: ParamSection[] = [
  { label: 'Formant', params: paramsUnder('fx.formant') },
  { label: 'Delay', params: paramsUnder('fx.delay') },
  { label: 'Reverb', params: paramsUnder('fx.reverb') },
  { label: 'Output', params: ['fx.bitDepth', 'master.volume'] },
];

export function EffectsScreen() {
  return <ParamSections title="Effects" sections={SECTIONS} />;
}
