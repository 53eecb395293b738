import { param } from '../params';
import { BandTuning } from '../parts/BandTuning';
import { clear, DENORMAL_GUARD, newBlock } from '../parts/block';
import { provenArray, provenFrames } from '../parts/bounds';
import { MakeUpGain } from '../parts/MakeUpGain';
import { Ramp } from '../parts/Ramp';
import { Param } from '../protocol';

const FORMANTS = 3;
const VOWELS = 5;

// prettier-ignore
const FORMANT_HZ: StaticArray<f32> = [
  800, 1200, 2600, // A
  450, 1950, 2600, // E
  270, 2300, 3050, // I
  480,  820, 2600, // O
  300,  650, 2400, // U
];

// prettier-ignore
const FORMANT_LEVELS: StaticArray<f32> = [
  1, 0.9,  0.5,
  1, 1.3,  1,
  1, 1.5,  1.5,
  1, 0.8,  0.15,
  1, 0.45, 0.05,
];

// Wider than a real throat's, so that a high note's sparse harmonics still fall inside.
const BANDWIDTH_HZ: StaticArray<f32> = [110, 150, 240];
const MOST_MAKE_UP: f32 = 4;

const vowelBlock = newBlock();

function between(table: StaticArray<f32>, vowel: f32, formant: i32): f32 {
  const first = min(i32(vowel), VOWELS - 2);
  const from = table[first * FORMANTS + formant];
  return from + (table[(first + 1) * FORMANTS + formant] - from) * (vowel - f32(first));
}

class Resonator {
  readonly tuning: BandTuning = new BandTuning();
  private band: f32 = 0;
  private low: f32 = 0;

  restart(): void {
    this.band = this.low = 0;
  }

  addTo(out: StaticArray<f32>, input: StaticArray<f32>, frames: i32): void {
    // The peaks are narrow and move slowly enough to take their coefficients once a block.
    const gain = this.tuning.gain.to;
    const keep = this.tuning.keep.to;
    const couple = this.tuning.couple.to;
    const leak = this.tuning.leak.to;
    let band = this.band + DENORMAL_GUARD;
    let low = this.low;
    out = provenArray(out);
    input = provenArray(input);
    for (let i = 0; i < provenFrames(frames); i++) {
      const drive = gain * input[i] - low;
      const next = keep * band + couple * drive;
      low = low + couple * band + leak * drive;
      out[i] += band + next;
      band = next;
    }
    this.band = band;
    this.low = low;
  }
}

/** Three resonances in parallel, moved from vowel to vowel as a mouth moves them. */
export class Formant {
  private readonly resonators: StaticArray<Resonator> = new StaticArray<Resonator>(FORMANTS);
  private readonly makeUp: MakeUpGain = new MakeUpGain();
  private readonly mix: Ramp = new Ramp();
  private bypassed: boolean = true;

  constructor() {
    for (let formant = 0; formant < FORMANTS; formant++) this.resonators[formant] = new Resonator();
  }

  readParams(frames: i32): void {
    this.mix.moveTo(param(Param.FormantMix), frames);
  }

  render(block: StaticArray<f32>, frames: i32): void {
    const wasBypassed = this.bypassed;
    this.bypassed = this.mix.restsAt(0);
    if (this.bypassed) return;
    if (wasBypassed) this.makeUp.reset();

    const vowel = param(Param.FormantVowel);
    clear(vowelBlock);
    for (let formant = 0; formant < FORMANTS; formant++) {
      const resonator = this.resonators[formant];
      const hertz = between(FORMANT_HZ, vowel, formant);
      // Neighbours are in opposite phase between their peaks; flipping one avoids a notch there.
      const level = between(FORMANT_LEVELS, vowel, formant) * f32(formant === 1 ? -1 : 1);
      if (wasBypassed) resonator.restart();
      resonator.tuning.moveTo(hertz, hertz / BANDWIDTH_HZ[formant], level, frames);
      resonator.addTo(vowelBlock, block, frames);
    }
    this.blend(block, vowelBlock, frames);
  }

  private blend(block: StaticArray<f32>, voiced: StaticArray<f32>, frames: i32): void {
    this.makeUp.advance(MOST_MAKE_UP, frames);
    const boostStep = this.makeUp.gain.step;
    const mixStep = this.mix.step;
    let boost = this.makeUp.gain.from;
    let mix = this.mix.from;
    let dryEnergy: f32 = 0;
    let wetEnergy: f32 = 0;
    block = provenArray(block);
    voiced = provenArray(voiced);
    for (let i = 0; i < provenFrames(frames); i++) {
      boost += boostStep;
      mix += mixStep;
      const dry = block[i];
      const wet = voiced[i];
      dryEnergy += dry * dry;
      wetEnergy += wet * wet;
      block[i] = dry + (wet * boost - dry) * mix;
    }
    this.makeUp.listen(dryEnergy, wetEnergy, frames);
  }
}
