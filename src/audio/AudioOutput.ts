export type OutputFault =
  'interrupted' | 'routeLost' | 'engineFailed' | 'deviceFailed' | 'deviceStalled';

/** The compiled engine on an audio thread. It holds no musical logic of its own. */
export interface AudioOutput {
  /** Makes the engine new and forgets any commands that it hadn't taken. */
  reset(): void;
  /** Opens the device, or reopens it with another buffer size. Commands wait until it runs. */
  open(bufferFrames: number): Promise<void>;
  close(): void;
  /** Queues commands, to apply together. False when there is no room, and then none are queued. */
  send(commands: Float64Array): boolean;
  readStatus(into: Float64Array): void;
  /** Turning it on starts from an empty buffer. */
  setCapturing(on: boolean): void;
  /** Takes captured stereo frames and returns how many, or CAPTURE_OVERRUN where the gap begins. */
  readCapture(into: Float32Array): number;
  onFault(listener: (fault: OutputFault) => void): void;
}

export const CAPTURE_OVERRUN = -1;
