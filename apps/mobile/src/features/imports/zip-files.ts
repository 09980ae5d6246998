import { zipSync } from 'fflate';

export function zipFiles(contents: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const entries = contents.map((bytes, index) => [`${index}.csv`, bytes] as const);
  return zipSync(Object.fromEntries(entries), { level: 0 });
}
