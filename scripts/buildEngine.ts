// Compiles src/dsp to WebAssembly, and that to the C that the phone runs. Skipped when up to date.

import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import * as protocol from '@/src/dsp/protocol';

import { BUILD, CHECKED_WASM, ENGINE_WASM, HOST, ROOT } from './paths';

// 4 MB to allocate from, and the margin beyond it that src/dsp/parts/bounds.ts counts on.
const MEMORY_PAGES = 80;

const SOURCE = path.join(ROOT, 'src/dsp');
const GENERATED = path.join(HOST, 'generated');
// Not ".c": CocoaPods and CMake would compile it on its own, and the host includes it.
const ENGINE_C = path.join(GENERATED, 'dsp.inc');
const STAMP = path.join(BUILD, 'engine.stamp');

function run(tool: string, args: string[]) {
  const script = path.join(ROOT, 'node_modules', tool);
  execFileSync(process.execPath, [script, ...args], { cwd: ROOT, stdio: 'inherit' });
}

function compile(output: string, unchecked: 'always' | 'never') {
  const memory = `--initialMemory ${MEMORY_PAGES} --maximumMemory ${MEMORY_PAGES}`;
  const options = `-O3 --runtime stub --noAssert --use abort= --uncheckedBehavior ${unchecked}`;
  const args = `src/dsp/index.ts ${options} ${memory}`.split(' ');
  run('assemblyscript/bin/asc.js', [...args, '--outFile', output]);
}

function limitsHeader(): string {
  const limits = {
    kSampleRate: protocol.SAMPLE_RATE,
    kChannels: protocol.CHANNELS,
    kMaxRenderFrames: protocol.MAX_RENDER_FRAMES,
    kCommandLength: protocol.COMMAND_LENGTH,
    kStatusLength: protocol.STATUS_LENGTH,
    kMemoryPages: MEMORY_PAGES,
  };
  const lines = Object.entries(limits).map(([name, value]) => `constexpr int ${name} = ${value};`);
  return ['#pragma once', 'namespace swaytone {', ...lines, '}', ''].join('\n');
}

function fingerprint(): string {
  const sources = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ts') && !name.endsWith('.test.ts'))
    .map((name) => path.join(SOURCE, name));
  const hash = createHash('sha256');
  for (const file of [...sources.sort(), __filename, path.join(ROOT, 'package-lock.json')]) {
    hash.update(readFileSync(file));
  }
  return hash.digest('hex');
}

const wanted = fingerprint();
const built = [STAMP, ENGINE_WASM, CHECKED_WASM, ENGINE_C].every((file) => existsSync(file));

if (!built || readFileSync(STAMP, 'utf8') !== wanted) {
  mkdirSync(GENERATED, { recursive: true });
  compile(ENGINE_WASM, 'always');
  compile(CHECKED_WASM, 'never');
  run('wabt/bin/wasm2c', [ENGINE_WASM, '--module-name', 'dsp', '--output', ENGINE_C]);
  writeFileSync(path.join(GENERATED, 'dsp_limits.h'), limitsHeader());
  writeFileSync(STAMP, wanted);
}
