import * as z from 'zod';
import { fileBytesSchema, idSchema, localDateSchema, timestampSchema } from '../model/fields.ts';
import {
  columnMappingSchema,
  dateOrderSchema,
  plainTableSchema,
  quantitySchema,
  readingChoicesSchema,
  RESOLUTIONS,
} from '../model/meter-file.ts';
import { parseJson } from '../parse-json.ts';
import { defineEndpoint } from './endpoint.ts';
import { withErrorCode } from './errors.ts';

export const MAX_IMPORTS_PER_HOME = 200;
export const MAX_LISTED_GAPS = 3;

/** All that is kept of a file besides its readings. Not even its name, which can be a meter's. */
export const importSummarySchema = z.object({
  layoutId: z.string(),
  /** Null for a plain table. */
  provider: z.string().nullable(),
  resolution: z.enum(RESOLUTIONS),
  firstDate: localDateSchema,
  lastDate: localDateSchema,
  totalsWh: z.partialRecord(quantitySchema, z.number()),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

const fileDescriptionSchema = importSummarySchema.extend({
  /** The file does not say what it measures, so the user should confirm `quantity`. */
  asksQuantity: z.boolean(),
  /** Set if the dates would also be valid in the other order. */
  assumedDateOrder: dateOrderSchema.nullable(),
  /** The phases that were added up, if the layout has a file for each. */
  phases: z.array(z.string()),
  gapCount: z.int(),
  missingHourCount: z.int(),
  longestGaps: z.array(z.object({ startsAt: timestampSchema, hourCount: z.int() })),
});
export type FileDescription = z.infer<typeof fileDescriptionSchema>;

const importPreviewSchema = fileDescriptionSchema.extend({
  id: idSchema,
  /** Hours that the hub measured, which keep its figures. */
  hubHourCount: z.int(),
  /** Hours of earlier imports, which this one takes precedence over. */
  importHourCount: z.int(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

const uploadResultSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('preview'), preview: importPreviewSchema }),
  /** The file has no known layout. Send it again with a `mapping`. */
  z.object({ kind: z.literal('plain-table'), table: plainTableSchema }),
]);
export type UploadResult = z.infer<typeof uploadResultSchema>;

const meterImportSchema = z.object({
  id: idSchema,
  /** Only a `stored` import has any readings. A `failed` one can be confirmed again. */
  status: z.enum(['storing', 'stored', 'failed']),
  progressPct: z.int(),
  summary: importSummarySchema,
  createdAt: timestampSchema,
});
export type MeterImport = z.infer<typeof meterImportSchema>;

const mappingJsonSchema = z.string().transform((text, context) => {
  const result = parseJson(columnMappingSchema, text);
  if (result.ok) return result.value;
  context.addIssue(result.error);
  return z.NEVER;
});

export const previewImport = defineEndpoint({
  method: 'POST',
  path: '/homes/:homeId/imports',
  summary: 'Read a meter file and describe it, without adding any reading yet',
  access: 'energy.manage',
  query: readingChoicesSchema.extend({ mapping: mappingJsonSchema.optional() }),
  body: fileBytesSchema,
  response: uploadResultSchema,
});

export const confirmImport = defineEndpoint({
  method: 'POST',
  path: '/homes/:homeId/imports/:importId/confirm',
  summary: 'Start storing the readings of a preview, all or nothing',
  access: 'energy.manage',
  topics: ['imports'],
});

export const listImports = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/imports',
  summary: 'List the confirmed imports with their progress, newest first',
  access: 'energy.manage',
  response: z.array(meterImportSchema),
  topics: ['imports'],
});

export const undoImport = defineEndpoint({
  method: 'DELETE',
  path: '/homes/:homeId/imports/:importId',
  summary: 'Remove an import and its readings',
  access: 'energy.manage',
  topics: ['imports', 'energy'],
});

export const exportReadings = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/readings-export',
  summary: "Export the home's readings from one day to another as CSV",
  access: 'energy.view',
  query: z
    .object({
      firstDate: localDateSchema,
      lastDate: localDateSchema,
      separator: z.enum([',', ';']).default(','),
    })
    .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
      ...withErrorCode('out-of-range'),
      path: ['lastDate'],
    }),
  response: z.object({ rowCount: z.int(), csv: z.string() }),
});
