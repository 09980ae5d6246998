import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { imageSize } from 'image-size';
import { ArticleError } from './article-error.ts';

/** As base64, an image must fit one entry of the app's offline cache. */
export const MAX_IMAGE_BYTES = 700_000;
/** From this EXIF orientation on, a photo is stored on its side. */
const FIRST_ROTATED_ORIENTATION = 5;

const MEDIA_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
};

export interface ImageFile {
  id: string;
  mediaType: string;
  bytes: Buffer;
  aspectRatio: number;
}

function readImageHeader(bytes: Buffer) {
  try {
    return imageSize(bytes);
  } catch {
    return undefined;
  }
}

/** `imagePath` is relative to the article, as Markdown writes it. */
export function readImageFile(articlePath: string, imagePath: string): ImageFile {
  const url = URL.parse(imagePath, pathToFileURL(articlePath).href);
  if (url?.protocol !== 'file:' || url.host) {
    throw new ArticleError(
      `Image "${imagePath}" must be a local file, so that readers contact no other server`,
    );
  }
  const stats = statSync(url, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new ArticleError(`Image "${imagePath}" was not found`);
  if (stats.size > MAX_IMAGE_BYTES) {
    throw new ArticleError(`Image "${imagePath}" has ${stats.size} bytes, over ${MAX_IMAGE_BYTES}`);
  }

  const bytes = readFileSync(url);
  const header = readImageHeader(bytes);
  const mediaType = MEDIA_TYPES[header?.type ?? ''];
  if (!header?.width || !header.height || !mediaType) {
    throw new ArticleError(`Image "${imagePath}" is not a PNG, JPEG or WebP file`);
  }
  const { width, height, orientation = 1 } = header;
  const aspectRatio = orientation >= FIRST_ROTATED_ORIENTATION ? height / width : width / height;
  return { id: randomUUID(), mediaType, bytes, aspectRatio };
}
