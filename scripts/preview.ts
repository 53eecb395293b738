import { copyFileSync, existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { runExpo } from './expo';
import { BUILD, ENGINE_WASM, ROOT } from './paths';

const PUBLIC = path.join(ROOT, 'dev/public');
const EXPORTED = path.join(BUILD, 'preview');

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
};

/** Puts the engine, its worklet and the icon where the preview serves them. */
export function publishStaticFiles(): void {
  const entryPoints = [path.join(ROOT, 'dev/audio/worklet.ts')];
  buildSync({ entryPoints, bundle: true, outdir: PUBLIC });
  copyFileSync(ENGINE_WASM, path.join(PUBLIC, 'engine.wasm'));
  copyFileSync(path.join(ROOT, 'dev/preview/favicon.png'), path.join(PUBLIC, 'favicon.ico'));
}

/** Builds the preview's production bundle and serves it, for browser tests and benchmarks. */
export async function serveProductionPreview() {
  publishStaticFiles();
  runExpo(['export', '--platform', 'web', '--output-dir', EXPORTED, 'dev']);

  const server = createServer(({ url = '/' }, response) => {
    const wanted = path.join(EXPORTED, new URL(url, 'http://localhost').pathname);
    const file = path.extname(wanted) ? wanted : path.join(EXPORTED, 'index.html');
    if (!existsSync(file)) return response.writeHead(404).end();
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[path.extname(file)] ?? 'application/octet-stream',
    );
    response.end(readFileSync(file));
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => void server.close() };
}
