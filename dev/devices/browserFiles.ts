import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';

import type { FileStore } from '@/src/storage/FileStore';

import { mishaps } from './mishaps';

// Files that survive a reload. Each write is a piece of its own, so a long take isn't rewritten.
type Piece = { key: string; offset: number; length: number };

const catalogue = createStore('swaytone-catalogue', 'files');
const contents = createStore('swaytone-contents', 'pieces');

const ALMOST_FULL_BYTES = 10e6;

const piecesIfAny = (path: string) => get<Piece[]>(path, catalogue);
const keysOf = (pieces: Piece[]) => pieces.map(({ key }) => key);
const sizeOf = (pieces: Piece[]) => Math.max(0, ...pieces.map((p) => p.offset + p.length));

async function piecesOf(path: string): Promise<Piece[]> {
  const pieces = await piecesIfAny(path);
  if (!pieces) throw new Error(`No such file: ${path}`);
  return pieces;
}

async function storePiece(offset: number, bytes: Uint8Array): Promise<Piece> {
  if (mishaps.writesFail) throw new Error('The preview was told to fail writes');
  const piece = { key: crypto.randomUUID(), offset, length: bytes.length };
  await set(piece.key, bytes.slice(), contents);
  return piece;
}

async function replace(path: string, pieces: Piece[] | null) {
  const old = (await piecesIfAny(path)) ?? [];
  await (pieces ? set(path, pieces, catalogue) : del(path, catalogue));
  await delMany(keysOf(old), contents);
}

async function read(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const pieces = await piecesOf(path);
  const parts = await getMany<Uint8Array>(keysOf(pieces), contents);
  const whole = new Uint8Array(sizeOf(pieces));
  pieces.forEach(({ offset }, index) => whole.set(parts[index] ?? [], offset));
  return whole;
}

const write = async (path: string, bytes: Uint8Array) =>
  replace(path, [await storePiece(0, bytes)]);

export const browserFiles: FileStore = {
  async list(folder) {
    const paths = await keys<string>(catalogue);
    return paths
      .filter((path) => path.startsWith(`${folder}/`))
      .map((path) => path.slice(folder.length + 1));
  },
  read,
  write,
  size: async (path) => sizeOf(await piecesOf(path)),
  async writeAt(path, offset, bytes) {
    const piece = await storePiece(offset, bytes);
    await set(path, [...((await piecesIfAny(path)) ?? []), piece], catalogue);
  },
  async move(from, to) {
    await write(to, await read(from));
    await replace(from, null);
  },
  remove: (path) => replace(path, null),
  uri: (path) => path,
  freeBytes: async () => (mishaps.diskFull ? ALMOST_FULL_BYTES : null),
};

export async function objectUrlOf(uri: string, type: string): Promise<string> {
  return URL.createObjectURL(new Blob([await read(uri)], { type }));
}
