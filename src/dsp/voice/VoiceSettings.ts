import { param } from '../params';
import { secondsToTicks } from '../parts/DelayTap';
import { EchoGains } from '../parts/EchoGains';
import { Param } from '../protocol';
import { BandPassSettings } from './BandPass';
import { EnvelopeSettings, fallRate } from './Envelope';
import { Mixer } from './Mixer';
import { OscillatorSettings } from './Oscillator';

/** The parameters in the form that a voice needs, worked out once a block for all five. */
export class VoiceSettings {
  readonly oscA: OscillatorSettings = new OscillatorSettings();
  readonly oscB: OscillatorSettings = new OscillatorSettings();
  readonly mixer: Mixer = new Mixer();
  readonly ampEnvelope: EnvelopeSettings = new EnvelopeSettings();
  readonly filterEnvelope: EnvelopeSettings = new EnvelopeSettings();
  readonly filter: BandPassSettings = new BandPassSettings();
  readonly echo: EchoGains = new EchoGains();
  pitchFallRate: f32 = 0;
  echoDistance: i32 = 0;

  read(frames: i32): void {
    this.oscA.read(Param.OscAFamily, Param.OscAMorph, Param.OscACoarse, Param.OscAFine, frames);
    this.oscB.read(Param.OscBFamily, Param.OscBMorph, Param.OscBCoarse, Param.OscBFine, frames);
    this.oscA.fmDepth.moveTo(param(Param.FmAmount), frames);
    this.mixer.read(frames);
    this.ampEnvelope.read(Param.AmpAttack, frames);
    this.filterEnvelope.read(Param.FilterAttack, frames);
    this.pitchFallRate = fallRate(param(Param.PitchEnvDecay), frames);
    this.filter.setResonance(param(Param.FilterResonance));
    this.echo.moveTo(param(Param.VoiceDelayFeedback), param(Param.VoiceDelayMix), frames);
    this.echoDistance = secondsToTicks(param(Param.VoiceDelayTime));
  }
}
