import { EffectsRig } from './effects/EffectsRig';
import { Conductor } from './notes/Conductor';
import { finishGlides, glideParams, setParam } from './params';
import { BLOCK_FRAMES, newBlock } from './parts/block';
import { CHANNELS, Command, MAX_RENDER_FRAMES, Param, Status, STATUS_LENGTH } from './protocol';
import { VoicePool } from './voice/VoicePool';

const FRAME_BYTES = CHANNELS * 4;

/** Notes → voices → effects, in blocks of the engine's own, however the host slices its buffers. */
export class Engine {
  private readonly voices: VoicePool = new VoicePool();
  private readonly conductor: Conductor = new Conductor(this.voices);
  private readonly effects: EffectsRig = new EffectsRig();

  private readonly mono: StaticArray<f32> = newBlock();
  private readonly block: StaticArray<f32> = new StaticArray<f32>(BLOCK_FRAMES * CHANNELS);
  private readonly output: StaticArray<f32> = new StaticArray<f32>(MAX_RENDER_FRAMES * CHANNELS);
  private readonly report: StaticArray<f64> = new StaticArray<f64>(STATUS_LENGTH);
  private blockFrames: i32 = 0;
  private framesTaken: i32 = 0;
  private asleep: boolean = true;

  command(kind: Command, a: f64, b: f64, c: f64, d: f64): void {
    if (kind === Command.Mark) this.report[Status.Mark] = a;
    else if (kind === Command.SetParam && i32(a) < Param.ArpOffset) setParam(i32(a), f32(b));
    else this.conductor.command(kind, a, b, c, d);
  }

  render(frames: i32): usize {
    const output = changetype<usize>(this.output);
    let done = 0;
    while (done < frames) {
      if (this.framesTaken === this.blockFrames) this.renderBlock();
      const count = min(frames - done, this.blockFrames - this.framesTaken);
      const from = changetype<usize>(this.block) + this.framesTaken * FRAME_BYTES;
      memory.copy(output + done * FRAME_BYTES, from, count * FRAME_BYTES);
      this.framesTaken += count;
      done += count;
    }
    return output;
  }

  status(): usize {
    this.conductor.report(this.report);
    this.voices.report(this.report);
    return changetype<usize>(this.report);
  }

  private renderBlock(): void {
    const frames = this.conductor.playUpTo(BLOCK_FRAMES);
    this.blockFrames = frames;
    this.framesTaken = 0;

    if (!this.voices.isSounding() && !this.effects.isRinging()) {
      if (!this.asleep) this.fallAsleep();
      return;
    }
    if (this.asleep) this.wake(frames);
    glideParams(frames);
    this.readParams(frames);
    this.voices.render(this.mono, frames);
    this.effects.render(this.mono, this.block, this.voices.isSounding(), frames);
  }

  private readParams(frames: i32): void {
    this.voices.readParams(frames);
    this.effects.readParams(frames);
  }

  private fallAsleep(): void {
    this.asleep = true;
    memory.fill(changetype<usize>(this.block), 0, BLOCK_FRAMES * FRAME_BYTES);
  }

  /** Whatever changed during the silence is in place from the first frame, with no glide. */
  private wake(frames: i32): void {
    this.asleep = false;
    finishGlides();
    this.readParams(frames);
  }
}
