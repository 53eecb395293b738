import type { FileExchange } from '@/src/state/Devices';

import { objectUrlOf } from './browserFiles';

/** A file input for the picker, and a download for the share sheet. */
export const browserExchange: FileExchange = {
  async pick() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    if (!file) return null;
    const read = async () => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, size: file.size, read };
  },

  async share(uri, fileName, mimeType) {
    const href = await objectUrlOf(uri, mimeType);
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
