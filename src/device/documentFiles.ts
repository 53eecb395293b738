import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/src/storage/FileStore';

const fileAt = (path: string) => new File(Paths.document, path);

function created(path: string): File {
  const file = fileAt(path);
  if (!file.exists) file.create({ intermediates: true });
  return file;
}

export const documentFiles: FileStore = {
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  read: async (path) => fileAt(path).bytes(),
  size: async (path) => fileAt(path).size,
  write: async (path, bytes) => created(path).write(bytes),
  async writeAt(path, offset, bytes) {
    const handle = created(path).open();
    try {
      handle.offset = offset;
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },
  move: async (from, to) => fileAt(from).move(fileAt(to), { overwrite: true }),
  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
  uri: (path) => fileAt(path).uri,
  freeBytes: async () => Paths.availableDiskSpace ?? null,
};
