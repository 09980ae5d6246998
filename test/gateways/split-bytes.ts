/** Cuts `bytes` at each of `offsets`, which wrap around so that any integers will do. */
export function splitBytes(bytes: Buffer, offsets: number[]): Buffer[] {
  const starts = [0, ...offsets.map((offset) => offset % (bytes.length + 1))].sort((a, b) => a - b);
  return starts.map((start, index) => bytes.subarray(start, starts[index + 1]));
}
