import { Command, NoteSource, Status, STATUS_LENGTH } from '@/src/dsp/protocol';
import { toReal } from '@/src/patch/curve';
import { PARAMS, type ParamId } from '@/src/patch/parameters';
import { BLANK_SOUND } from '@/src/patch/sound';

import type { AudioEngine } from './AudioEngine';
import type { AudioOutput } from './AudioOutput';
import { sendArp, sendPattern } from './commands';
import { decodeStatus } from './engineStatus';
import { createOutputLink } from './outputLink';
import { startTake, type Take } from './take';

export function createSynthEngine(output: AudioOutput): AudioEngine {
  const link = createOutputLink(output);
  const { send, batch } = link;
  const status = new Float64Array(STATUS_LENGTH);
  let mark = 0;
  let take: Take | null = null;

  // Kept so that a restarted engine can be told again.
  const positions = new Map<ParamId, number>();
  const patterns = [...BLANK_SOUND.patterns];
  let arp = BLANK_SOUND.arp;
  let selectedPattern = 0;

  function sendParam(position: number, id: ParamId) {
    send(Command.SetParam, PARAMS[id].engineParam, toReal(PARAMS[id], position));
  }

  /** For a command whose effect the status reports, so that an older status can't undo it. */
  function sendMarked(kind: Command, ...values: number[]) {
    batch(() => {
      send(kind, ...values);
      send(Command.Mark, ++mark);
    });
  }

  const senderFor = (source: NoteSource) => (source === NoteSource.Hold ? sendMarked : send);

  return {
    start(bufferFrames) {
      link.open(bufferFrames, () => {
        positions.forEach(sendParam);
        sendArp(send, arp);
        patterns.forEach((pattern) => sendPattern(send, pattern));
        sendMarked(Command.SelectPattern, selectedPattern);
      });
    },
    stop: link.close,
    onFault: link.onFault,
    batch,

    noteOn(note, velocity, source = NoteSource.Finger) {
      senderFor(source)(Command.NoteOn, note, source, velocity);
    },
    noteOff(note, source = NoteSource.Finger) {
      senderFor(source)(Command.NoteOff, note, source);
    },
    setParam(id, position) {
      positions.set(id, position);
      sendParam(position, id);
    },
    setArp(next) {
      arp = next;
      batch(() => sendArp(send, next));
    },
    setPattern(pattern) {
      patterns[pattern.index] = pattern;
      batch(() => sendPattern(send, pattern));
    },
    selectPattern(index) {
      selectedPattern = index;
      sendMarked(Command.SelectPattern, index);
    },
    setPlaying: (playing) => sendMarked(Command.SetPlaying, Number(playing)),

    readStatus() {
      if (!link.isOpen()) return null;
      output.readStatus(status);
      return link.isOpen() && status[Status.Mark] === mark ? decodeStatus(status) : null;
    },

    startRecording(sink) {
      take = startTake(output, sink);
    },
    continueRecording: () => take?.drain() ?? null,
    async stopRecording() {
      const ending = take;
      take = null;
      return ending ? ending.finish() : 0;
    },
  };
}
