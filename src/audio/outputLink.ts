import type { EngineFault } from './AudioEngine';
import type { AudioOutput } from './AudioOutput';
import type { Send } from './commands';

// Bluetooth speakers take a second or two to wake.
const OPEN_TIMEOUT_MS = 4000;

/** Opens and closes the output, batches commands to it, and turns each way it can fail into a fault. */
export function createOutputLink(output: AudioOutput) {
  const faultListeners: ((fault: EngineFault) => void)[] = [];
  const pending: number[] = [];
  let batchDepth = 0;
  /** Set while open. Its identity tells a late answer to an earlier attempt from the present one. */
  let attempt: { timeout: ReturnType<typeof setTimeout> } | null = null;

  function close() {
    if (!attempt) return;
    clearTimeout(attempt.timeout);
    attempt = null;
    pending.length = 0;
    output.close();
  }

  function fail(fault: EngineFault) {
    if (!attempt) return;
    close();
    faultListeners.forEach((listener) => listener(fault));
  }

  function flush() {
    if (batchDepth > 0 || pending.length === 0) return;
    const commands = new Float64Array(pending);
    pending.length = 0;
    // The batch may hold a note-off, so playing on without it is no option.
    if (!output.send(commands)) fail('deviceStalled');
  }

  const send: Send = (kind, a = 0, b = 0, c = 0, d = 0) => {
    if (!attempt) return;
    pending.push(kind, a, b, c, d);
    flush();
  };

  function batch(changes: () => void) {
    batchDepth++;
    try {
      changes();
    } finally {
      batchDepth--;
      flush();
    }
  }

  /** `setUp` is called when the engine is a new one, to send it the sound. */
  function open(bufferFrames: number, setUp: () => void) {
    const previous = attempt;
    const mine = { timeout: setTimeout(() => fail('deviceSlow'), OPEN_TIMEOUT_MS) };
    attempt = mine;
    if (previous) {
      clearTimeout(previous.timeout);
    } else {
      output.reset();
      batch(setUp);
    }
    if (attempt !== mine) return;
    output.open(bufferFrames).then(
      () => clearTimeout(mine.timeout),
      () => attempt === mine && fail('deviceFailed'),
    );
  }

  output.onFault(fail);

  return {
    open,
    close,
    send,
    batch,
    isOpen: () => attempt !== null,
    onFault: (listener: (fault: EngineFault) => void) => void faultListeners.push(listener),
  };
}
