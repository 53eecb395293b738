import { param } from '../params';
import { secondsToTicks } from '../parts/DelayTap';
import { EchoGains } from '../parts/EchoGains';
import { Ramp } from '../parts/Ramp';
import { Param } from '../protocol';
import { resonanceToQ } from './BandPass';
import { Bus } from './Bus';
import { EnvelopeSettings, fallRate } from './Envelope';
import { OscillatorSettings } from './Oscillator';

function route(level: Param, choice: Param, toFilter: Ramp, toAmp: Ramp, frames: i32): void {
  const direct = param(level) * param(choice);
  toFilter.moveTo(param(level) - direct, frames);
  toAmp.moveTo(direct, frames);
}

/** The parameters in the form that a voice needs, worked out once a block for all five. */
export class VoiceSettings {
  readonly oscA: OscillatorSettings = new OscillatorSettings();
  readonly oscB: OscillatorSettings = new OscillatorSettings();
  readonly toFilter: Bus = new Bus();
  readonly toAmp: Bus = new Bus();
  readonly ampEnvelope: EnvelopeSettings = new EnvelopeSettings();
  readonly filterEnvelope: EnvelopeSettings = new EnvelopeSettings();
  readonly echo: EchoGains = new EchoGains();
  pitchFallRate: f32 = 0;
  filterQ: f32 = 1;
  echoDistance: i32 = 0;

  read(frames: i32): void {
    this.oscA.read(Param.OscAFamily, Param.OscAMorph, Param.OscACoarse, Param.OscAFine, frames);
    this.oscB.read(Param.OscBFamily, Param.OscBMorph, Param.OscBCoarse, Param.OscBFine, frames);
    this.oscA.fmDepth.moveTo(param(Param.FmAmount), frames);
    route(Param.OscALevel, Param.OscARoute, this.toFilter.oscA, this.toAmp.oscA, frames);
    route(Param.OscBLevel, Param.OscBRoute, this.toFilter.oscB, this.toAmp.oscB, frames);
    route(Param.NoiseLevel, Param.NoiseRoute, this.toFilter.noise, this.toAmp.noise, frames);
    this.ampEnvelope.read(Param.AmpAttack, frames);
    this.filterEnvelope.read(Param.FilterAttack, frames);
    this.pitchFallRate = fallRate(param(Param.PitchEnvDecay), frames);
    this.filterQ = resonanceToQ(param(Param.FilterResonance));
    this.echo.moveTo(param(Param.VoiceDelayFeedback), param(Param.VoiceDelayMix), frames);
    this.echoDistance = secondsToTicks(param(Param.VoiceDelayTime));
  }
}
