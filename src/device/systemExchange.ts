import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '@/src/state/Devices';

export function createSystemExchange(): FileExchange {
  // The receiver may still be reading when the sheet closes, so copies last until the next launch.
  const copies = new Directory(Paths.cache, 'outgoing');
  try {
    if (copies.exists) copies.delete();
  } catch {
    // The system empties the cache in the end, and the app must start either way.
  }

  return {
    async pick() {
      // A JSON filter greys out good files on some Android providers. Copying first would make
      // refusing a huge file slow.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
      if (!assets) return null;
      const [{ uri, name, size }] = assets;
      const file = new File(uri);
      return { name, size: size ?? file.size, read: () => file.bytes() };
    },

    // The receiver sees the name on disk.
    async share(uri, fileName, mimeType) {
      copies.create({ idempotent: true });
      const copy = new File(copies, fileName);
      await new File(uri).copy(copy, { overwrite: true });
      await shareAsync(copy.uri, { mimeType });
    },
  };
}
