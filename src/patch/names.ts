import type { Reading } from './typedValue';

const MAX_NAME_LENGTH = 40;

function clean(text: string): string[] {
  const oneLine = text.normalize('NFC').replace(/[\u0000-\u001f\u007f\u2028\u2029]+/g, ' ');
  const showsSomething = /[^\s\p{Cf}]/u.test(oneLine);
  return showsSomething ? Array.from(oneLine.trim()) : [];
}

export function readName(text: string): Reading<string> {
  const characters = clean(text);
  if (characters.length === 0) return { problem: 'Type a name.' };
  if (characters.length > MAX_NAME_LENGTH) {
    return {
      problem: `Use ${MAX_NAME_LENGTH} characters or fewer. This has ${characters.length}.`,
    };
  }
  return { value: characters.join('') };
}

/** Cuts a name that nobody typed down to size, leaving room for `suffix`. */
export function fitName(text: string, suffix = ''): string {
  const kept = clean(text).slice(0, MAX_NAME_LENGTH - suffix.length);
  return kept.join('').trimEnd() + suffix;
}

/** Names are the same when these are. Upper case first, so that "ß" meets "SS". */
export function nameKey(name: string): string {
  return name.trim().normalize('NFKC').toUpperCase().toLowerCase();
}

/** The first of `candidate(1)`, `candidate(2)`, … that isn't taken. */
export function freeName(taken: { name: string }[], candidate: (count: number) => string): string {
  const keys = new Set(taken.map(({ name }) => nameKey(name)));
  let count = 1;
  while (keys.has(nameKey(candidate(count)))) count++;
  return candidate(count);
}

/** A name as every file system takes it: never a path, never hidden. */
export function toFileName(name: string, extension: string): string {
  const safe = name
    .replace(/[[{]/g, '(')
    .replace(/[\]}]/g, ')')
    .replace(/[/\\:*?"<>|^`]/g, '-')
    .replace(/^[.\s]+|[.\s]+$/g, '');
  return `${safe || 'Swaytone'}.${extension}`;
}
