import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const RELEASES_DIRECTORY = join(import.meta.dirname, '../fixtures/releases');

/** What each release stored, with `expected`: what that release itself read from it. */
export function listSavedReleases() {
  return readdirSync(RELEASES_DIRECTORY).map((version) => {
    const getPath = (name: string) => join(RELEASES_DIRECTORY, version, name);
    return {
      version,
      getPath,
      expected: JSON.parse(readFileSync(getPath('expected.json'), 'utf8')),
    };
  });
}
