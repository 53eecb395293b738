import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');
export const BUILD = path.join(ROOT, 'build');
export const HOST = path.join(ROOT, 'modules/synth-output/cpp');

export const ENGINE_WASM = path.join(BUILD, 'engine.wasm');
/** Checks every array's bounds as well as the memory's. Only tests run it. */
export const CHECKED_WASM = path.join(BUILD, 'engine.checked.wasm');
