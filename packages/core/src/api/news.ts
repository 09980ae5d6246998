import * as z from 'zod';
import { idSchema, languageSchema, timestampSchema } from '../model/fields.ts';
import { defineEndpoint } from './endpoint.ts';

/** A run of text in one style. */
const spanSchema = z.object({
  text: z.string(),
  isBold: z.boolean().optional(),
  isItalic: z.boolean().optional(),
  isStruck: z.boolean().optional(),
  href: z.string().optional(),
});
export type Span = z.infer<typeof spanSchema>;

const spansSchema = z.array(spanSchema);

const imageSchema = z.object({ id: idSchema, alt: z.string(), aspectRatio: z.number() });
export type NewsImage = z.infer<typeof imageSchema>;

/** The server parses Markdown and feeds into blocks, so the app never interprets markup. */
const blockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['heading', 'paragraph', 'quote']), spans: spansSchema }),
  z.object({
    type: z.literal('list-item'),
    marker: z.string(),
    depth: z.int(),
    spans: spansSchema,
  }),
  /** The first row is the header. */
  z.object({ type: z.literal('table'), rows: z.array(z.array(spansSchema)) }),
  z.object({ type: z.literal('image'), image: imageSchema }),
]);
export type Block = z.infer<typeof blockSchema>;

const newsItemSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.array(blockSchema),
  cover: imageSchema.nullable(),
  /** Null for the operator's own articles. */
  source: z.object({ name: z.string(), url: z.string() }).nullable(),
  publishedAt: timestampSchema,
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export const listNews = defineEndpoint({
  method: 'GET',
  path: '/news',
  summary: 'List the latest articles and feed items, newest first, with their text for offline use',
  access: 'signed-in',
  query: z.object({ language: languageSchema.default('en') }),
  response: z.array(newsItemSchema),
  topics: ['news'],
});

/** As JSON, an image takes the access token and the offline cache like any other response. */
export const getNewsImage = defineEndpoint({
  method: 'GET',
  path: '/news/images/:imageId',
  summary: "Read an article's image, as a data URL",
  access: 'signed-in',
  response: z.object({ imageUrl: z.string() }),
});
