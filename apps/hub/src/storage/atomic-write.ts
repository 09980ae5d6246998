import { closeSync, fsyncSync, mkdirSync, openSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

function syncDirectory(directory: string) {
  // Windows cannot open a directory, and journals the rename itself.
  if (process.platform === 'win32') return;
  const descriptor = openSync(directory, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** After a power cut, `path` holds either its old content or all of `text`. */
export function writeFileAtomically(path: string, text: string): void {
  const temporaryPath = `${path}.tmp`;
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  writeFileSync(temporaryPath, text, { flush: true, mode: 0o600 });
  renameSync(temporaryPath, path);
  syncDirectory(dirname(path));
}
