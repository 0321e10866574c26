/** Types for vlq, whose `exports` map omits its own declarations. */
declare module 'vlq' {
  export function encode(integers: readonly number[]): string;
  export function decode(text: string): number[];
}
