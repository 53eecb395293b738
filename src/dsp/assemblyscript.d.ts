// The few AssemblyScript built-ins that the engine uses, so that tsc and ESLint can check it.
// AssemblyScript's own declarations replace the standard library and so can't be mixed with the app's.

type i32 = number;
type f32 = number;
type f64 = number;
type usize = number;

declare function i32(value: number | boolean): i32;
declare function f32(value: number): f32;
declare function f64(value: number | boolean): f64;
declare function min<T extends number>(a: T, b: T): T;
declare function max<T extends number>(a: T, b: T): T;
declare function unreachable(): never;
declare function reinterpret<T extends number>(value: number): T;
declare function changetype<T>(value: unknown): T;
declare function load<T extends number>(address: usize, byteOffset: i32): T;

declare const memory: {
  copy(to: usize, from: usize, bytes: i32): void;
  fill(to: usize, byte: i32, bytes: i32): void;
};
declare const Mathf: Math & { exp2(value: f32): f32 };

declare class StaticArray<T> {
  constructor(length: i32);
  [index: number]: T;
  readonly length: i32;
}
