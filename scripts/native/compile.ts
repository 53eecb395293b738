import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { BUILD, HOST } from '../paths';

export const NATIVE_BUILD = path.join(BUILD, 'native');
export const COMPILER = process.env.CXX ?? 'c++';

/** The same as in the podspec and CMakeLists.txt. */
export const PHONE_FLAGS = ['-O3', '-ffp-contract=off', '-fno-math-errno'];

/** Compiles a C++ program with the system's compiler, and returns its path. */
export function compile(main: string, args: string[]): string {
  const program = path.join(NATIVE_BUILD, path.basename(main, '.cpp'));
  const includes = [HOST, __dirname, NATIVE_BUILD].map((folder) => `-I${folder}`);
  const extra = process.env.CXXFLAGS?.split(' ').filter(Boolean) ?? [];
  mkdirSync(NATIVE_BUILD, { recursive: true });
  execFileSync(COMPILER, [
    '-std=c++17',
    '-pthread',
    ...includes,
    main,
    ...args,
    ...extra,
    '-o',
    program,
  ]);
  return program;
}

export function compileWithHost(main: string): string {
  const host = ['swaytone_engine.cpp', 'swaytone_host.cpp'].map((file) => path.join(HOST, file));
  return compile(main, [...host, ...PHONE_FLAGS]);
}
