import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import * as z from 'zod';

export const hostSchema = z.union([z.hostname(), z.ipv6()], {
  error: 'Expected a host name or an IP address, without "http://" or a port',
});

export const portSchema = z.int().min(1).max(65535);

export function createPathSchema(settingsDirectory: string) {
  return z.string().transform((path) => resolve(settingsDirectory, path));
}

export function createExistingPathSchema(settingsDirectory: string) {
  return createPathSchema(settingsDirectory).refine(
    existsSync,
    'Expected the path of an existing file',
  );
}

const MAX_LABEL_LENGTH = 100;

/** Turns any text from a gateway into text that the hub protocol accepts. */
export function sanitizeLabel(text: string): string {
  return text
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/[\p{Cc}\p{Cs}]/gu, ' ')
    .trim();
}

export const labelSchema = z.string().transform(sanitizeLabel);

/** An array without its invalid items, so that one odd device does not hide the others. */
export function createFilteredArraySchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.array(z.unknown()).transform((items) =>
    items.flatMap((item) => {
      const result = itemSchema.safeParse(item);
      return result.success ? [result.data] : [];
    }),
  );
}
