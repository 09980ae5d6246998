import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** The directory is deleted when the current test finishes. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'home-energy-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Returns the path of a file that is deleted when the current test finishes. */
export function writeTemporaryFile(content: string, fileName = 'file'): string {
  const path = join(createTemporaryDirectory(), fileName);
  writeFileSync(path, content);
  return path;
}
