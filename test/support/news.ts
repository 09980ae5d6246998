import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readArticleFile } from '@home-energy/server/features/news/article-file';
import { publishArticle } from '@home-energy/server/features/news/articles';
import type { TestInstance } from './test-server.ts';

/** 1200 by 500 pixels. */
export const SAMPLE_IMAGE_URL = new URL('../../dev/demo/news/solar.png', import.meta.url);

/** Reads `markdown` from a directory that also holds `image.png` and `otherFiles`. */
export function readTestArticle(
  markdown: string | Buffer,
  { name = 'article', otherFiles = {} } = {},
) {
  const directory = mkdtempSync(join(tmpdir(), 'article-'));
  try {
    cpSync(SAMPLE_IMAGE_URL, join(directory, 'image.png'));
    for (const [fileName, content] of Object.entries({ ...otherFiles, [`${name}.md`]: markdown })) {
      writeFileSync(join(directory, fileName), content);
    }
    return readArticleFile(join(directory, `${name}.md`));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

export function publishTestArticle(server: TestInstance, markdown: string, name?: string) {
  return publishArticle(server.getDb(), readTestArticle(markdown, { name }), server.clock.nowMs());
}
