import type { z } from 'zod';

import { fitName } from './names';
import { PRESET_VERSION, presetSchema } from './presetSchema';
import type { Sound } from './sound';

const MAX_PRESET_BYTES = 1024 * 1024;

// A preset is five levels deep and has some 700 values. These limits keep a refusal quick.
const MAX_DEPTH = 32;
const MAX_VALUES = 20000;
const TOO_DEEP = 'It is nested too deeply.';

const TYPE_NAMES: Record<string, string> = {
  number: 'a number',
  string: 'text',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};

export class InvalidPreset extends Error {
  constructor(readonly reason: string) {
    super('Not a valid preset file');
  }
}

function describe(issue: z.core.$ZodIssue): string {
  const place = `“${issue.path.join('.')}”`;
  if (issue.code === 'invalid_type') return `${place} must be ${TYPE_NAMES[issue.expected]}.`;
  if (issue.code === 'invalid_value') return `${place} must be one of ${issue.values.join(', ')}.`;
  return `${place} ${issue.message}.`;
}

function checkExtent(content: unknown): void {
  let level = [content];
  let values = 0;
  for (let depth = 0; level.length > 0; depth++) {
    values += level.length;
    if (depth > MAX_DEPTH) throw new InvalidPreset(TOO_DEEP);
    if (values > MAX_VALUES) throw new InvalidPreset('It holds far more values than a preset has.');
    level = level.flatMap((item) => (typeof item === 'object' && item ? Object.values(item) : []));
  }
}

function checkVersion(content: unknown): void {
  if (typeof content !== 'object' || content === null || !('version' in content)) {
    throw new InvalidPreset('It has no “version”.');
  }
  const { version } = content;
  if (typeof version === 'number' && version > PRESET_VERSION) {
    throw new InvalidPreset(`It is version ${version}, from a newer Swaytone. Update the app.`);
  }
  if (version !== PRESET_VERSION) {
    throw new InvalidPreset(`“version” must be the number ${PRESET_VERSION}.`);
  }
  if (!('params' in content)) throw new InvalidPreset('It has no “params”.');
}

export function readPresetContent(content: unknown): { name?: string; sound: Sound } {
  checkExtent(content);
  checkVersion(content);
  const result = presetSchema.safeParse(content);
  if (!result.success) throw new InvalidPreset(describe(result.error.issues[0]));
  return result.data;
}

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_PRESET_BYTES) throw new InvalidPreset('It is larger than 1 MB.');
}

export function parseJsonFile(bytes: Uint8Array): unknown {
  checkFileSize(bytes.length);
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidPreset('It is not UTF-8 text.');
  }
  if (text.trim() === '') throw new InvalidPreset('It is empty.');
  try {
    return JSON.parse(text);
  } catch (error) {
    // Hermes runs out of stack on deep nesting before we can measure it.
    throw new InvalidPreset(
      error instanceof RangeError ? TOO_DEEP : 'It is not valid JSON, or is cut off.',
    );
  }
}

/** Reads a file that the user picked. Throws InvalidPreset, with the cause. */
export function readPresetFile(bytes: Uint8Array, fileName: string) {
  const { name = '', sound } = readPresetContent(parseJsonFile(bytes));
  const stem = fileName.replace(/\.[^.]*$/, '');
  return { name: fitName(name) || fitName(stem) || 'Imported sound', sound };
}
