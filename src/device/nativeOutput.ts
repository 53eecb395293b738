import { Health, SynthOutput } from '@/modules/synth-output';
import type { AudioOutput, OutputFault } from '@/src/audio/AudioOutput';

const FAULTS: Partial<Record<Health, OutputFault>> = {
  [Health.Interrupted]: 'interrupted',
  [Health.RouteLost]: 'routeLost',
  [Health.EngineFailed]: 'engineFailed',
  [Health.DeviceFailed]: 'deviceFailed',
};

// About three seconds of polls. An open device that asks for no audio in that time has died.
const MOST_IDLE_READS = 120;

/** Faults come back with the status, so no native thread ever has to call JavaScript. */
export function createNativeOutput(): AudioOutput {
  let report: (fault: OutputFault) => void = () => {};
  let opening = 0;
  let idleReads = 0;

  return {
    reset: () => SynthOutput.reset(),
    open(bufferFrames) {
      opening++;
      idleReads = 0;
      return SynthOutput.open(bufferFrames).finally(() => opening--);
    },
    close: () => void SynthOutput.close(),
    send: (commands) => SynthOutput.send(commands),
    readStatus(into) {
      const health = SynthOutput.readStatus(into);
      idleReads = health === Health.NotCalled && opening === 0 ? idleReads + 1 : 0;
      const fault = idleReads > MOST_IDLE_READS ? 'deviceStalled' : FAULTS[health];
      if (fault) report(fault);
    },
    setCapturing: (on) => SynthOutput.setCapturing(on),
    readCapture: (into) => SynthOutput.readCapture(into),
    onFault: (listener) => void (report = listener),
  };
}
