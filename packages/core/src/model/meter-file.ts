import * as z from 'zod';

/** Applies to the file as it is sent, and again to what an archive unpacks to. */
export const MAX_METER_FILE_MB = 50;
export const MAX_METER_FILE_BYTES = MAX_METER_FILE_MB * 1_000_000;

/** Taken from the grid, sent to the grid, generated, and the home's whole load. */
export const QUANTITIES = ['imported', 'exported', 'produced', 'consumed'] as const;
export const quantitySchema = z.enum(QUANTITIES);
export type Quantity = z.infer<typeof quantitySchema>;

/** W and kW are the mean power over a row's interval. */
export const VALUE_UNITS = ['kWh', 'Wh', 'kW', 'W'] as const;
export type ValueUnit = (typeof VALUE_UNITS)[number];

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export const dateOrderSchema = z.enum(DATE_ORDERS);
export type DateOrder = z.infer<typeof dateOrderSchema>;

/** What a row's time is: the start or the end of its interval, or when a counter was read. */
export const TIME_ANCHORS = ['start', 'end', 'counter'] as const;
export type TimeAnchor = (typeof TIME_ANCHORS)[number];

/** Finest first. Readings that are shorter than an hour are summed by hour. */
export const RESOLUTIONS = ['hour', 'day', 'longer'] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

export const MAX_PLAIN_TABLE_COLUMNS = 50;
const columnIndexSchema = z.int().min(0).lt(MAX_PLAIN_TABLE_COLUMNS);

/** How to read a plain table, one that is in no known layout. */
export const columnMappingSchema = z.object({
  dateColumnIndex: columnIndexSchema,
  /** Null if the date column also holds the time of day, or if there is none. */
  timeColumnIndex: columnIndexSchema.nullable(),
  valueColumnIndex: columnIndexSchema,
  unit: z.enum(VALUE_UNITS),
  anchor: z.enum(TIME_ANCHORS),
});
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

export const plainTableSchema = z.object({
  /** The columns that hold dates, times or numbers. */
  columns: z.array(z.object({ index: columnIndexSchema, name: z.string(), example: z.string() })),
  /** It has no unit unless the value column's name states one. */
  suggestedMapping: columnMappingSchema.partial({ unit: true }),
});
export type PlainTable = z.infer<typeof plainTableSchema>;

/** The user's answers to what a file leaves open. */
export const readingChoicesSchema = z.object({
  dateOrder: dateOrderSchema.optional(),
  /** What the file measures, where its layout does not say. The default is `imported`. */
  quantity: quantitySchema.optional(),
  mapping: columnMappingSchema.optional(),
});
export type ReadingChoices = z.infer<typeof readingChoicesSchema>;
