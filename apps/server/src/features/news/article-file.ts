import { readFileSync, statSync } from 'node:fs';
import { parse as parsePath } from 'node:path';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { Block, NewsItem } from '@home-energy/core/api/news';
import { languageSchema, type Language } from '@home-energy/core/model/fields';
import { parseDocument } from 'yaml';
import * as z from 'zod';
import { ArticleError } from './article-error.ts';
import { readImageFile, type ImageFile } from './article-image.ts';
import { parseMarkdown } from './markdown.ts';

const MAX_FILE_BYTES = 100_000;
/** As JSON. The whole list of news must fit one entry of the app's offline cache. */
export const MAX_ARTICLE_LENGTH = 25_000;

const FRONT_MATTER = /^---[ \t]*\n(.*?)\n---[ \t]*(?:\n|$)/s;

const frontMatterSchema = z.object({
  title: z.string().trim().min(1).optional(),
  language: z.string().toLowerCase().pipe(languageSchema).optional(),
  date: z
    .union(
      [z.iso.date(), z.iso.datetime({ offset: true })],
      'Use 2027-01-31 or 2027-01-31T08:00:00+01:00',
    )
    .transform((date) => new Date(date).toISOString())
    .optional(),
});

export interface Article extends Pick<NewsItem, 'title' | 'body' | 'cover'> {
  /** The file's name without its extension. */
  name: string;
  language: Language | null;
  publishedAt: string | undefined;
  images: ImageFile[];
}

function readText(path: string): string {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new ArticleError('The file was not found');
  if (stats.size > MAX_FILE_BYTES) {
    throw new ArticleError(`The file has ${stats.size} bytes, over ${MAX_FILE_BYTES}`);
  }
  const text = legacyHookDecode(readFileSync(path));
  if (/[\0\uFFFD]/.test(text)) throw new ArticleError('The file is not UTF-8 text');
  return text.replace(/\r\n?/g, '\n').trim();
}

function parseFrontMatter(yaml: string) {
  // The failsafe schema reads every value as a string, so that a title may be a number.
  const document = parseDocument(yaml, { schema: 'failsafe' });
  if (document.errors[0]) throw new ArticleError(`Front matter: ${document.errors[0].message}`);
  const entries = Object.entries((document.toJS() ?? {}) as Record<string, unknown>);
  const result = frontMatterSchema.safeParse(
    Object.fromEntries(entries.map(([key, value]) => [key.toLowerCase(), value])),
  );
  if (!result.success) throw new ArticleError(`Front matter: ${z.prettifyError(result.error)}`);
  return result.data;
}

/** An opening heading is the title, unless the front matter gives another. */
function extractTitle(blocks: Block[], declaredTitle: string | undefined) {
  const [first, ...rest] = blocks;
  const heading = first?.type === 'heading' ? first.spans.map(({ text }) => text).join('') : '';
  const title = declaredTitle ?? heading;
  if (!title) throw new ArticleError('The article must start with its title, as "# Title"');
  return { title, blocks: title === heading ? rest : blocks };
}

function extractCover(blocks: Block[]) {
  const [first, ...rest] = blocks;
  return first?.type === 'image'
    ? { cover: first.image, body: rest }
    : { cover: null, body: blocks };
}

/** Reads a Markdown file and the images that it names. */
export function readArticleFile(path: string): Article {
  const text = readText(path);
  const frontMatter = parseFrontMatter(FRONT_MATTER.exec(text)?.[1] ?? '');

  const images: ImageFile[] = [];
  const allBlocks = parseMarkdown(text.replace(FRONT_MATTER, ''), ({ path: imagePath, alt }) => {
    const image = readImageFile(path, imagePath);
    images.push(image);
    return { id: image.id, alt, aspectRatio: image.aspectRatio };
  });
  const { title, blocks } = extractTitle(allBlocks, frontMatter.title);
  const content = { title, ...extractCover(blocks) };

  const { length } = JSON.stringify(content);
  if (length > MAX_ARTICLE_LENGTH) {
    throw new ArticleError(
      `With its formatting, the article has ${length} characters, over ${MAX_ARTICLE_LENGTH}`,
    );
  }
  const { language = null, date: publishedAt } = frontMatter;
  return { ...content, name: parsePath(path).name, language, publishedAt, images };
}
