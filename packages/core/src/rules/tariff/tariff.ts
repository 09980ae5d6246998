import * as z from 'zod';
import { withErrorCode } from '../../api/errors.ts';
import { localTimeSchema, weekdaySchema } from '../../model/fields.ts';

export const MAX_WINDOWS_PER_TARIFF = 24;

export const TARIFF_BANDS = ['peak', 'off-peak'] as const;
export type TariffBand = (typeof TARIFF_BANDS)[number];

export const DAY_COLOURS = ['blue', 'white', 'red'] as const;
export type DayColour = (typeof DAY_COLOURS)[number];

/** With `hourly`, the supplier offsets the import and export of each hour before billing. */
export const NETTING_MODES = ['instant', 'hourly'] as const;
export type NettingMode = (typeof NETTING_MODES)[number];

/** Great Britain's distribution regions, by the letter that ends an Octopus tariff code. */
// prettier-ignore
export const AGILE_REGIONS = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'J', 'K', 'L', 'M', 'N', 'P'] as const;
export type AgileRegion = (typeof AGILE_REGIONS)[number];

/** Per kWh, in the currency's main unit. Zero and negative prices are valid. */
export const priceSchema = z.number().min(-100_000).max(100_000);

const commonShape = {
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/),
  standingChargePerDay: z.number().min(0).max(100_000).default(0),
  /** Null when export is not paid. */
  exportPrice: priceSchema.nullable().default(null),
  netting: z.enum(NETTING_MODES).default('instant'),
};

/** One price, with optional off-peak hours. Only `pricePerKwh` and `currency` are required. */
export const simpleTariffSchema = z
  .object({
    ...commonShape,
    kind: z.literal('simple').default('simple'),
    pricePerKwh: priceSchema,
    offPeakPrice: priceSchema.nullable().default(null),
    offPeakStart: localTimeSchema.nullable().default(null),
    offPeakEnd: localTimeSchema.nullable().default(null),
  })
  .refine((tariff) => tariff.offPeakPrice === null || tariff.offPeakStart !== null, {
    ...withErrorCode('required'),
    path: ['offPeakStart'],
  })
  .refine((tariff) => tariff.offPeakPrice === null || tariff.offPeakEnd !== null, {
    ...withErrorCode('required'),
    path: ['offPeakEnd'],
  });
export type SimpleTariff = z.infer<typeof simpleTariffSchema>;

const priceWindowSchema = z.object({
  start: localTimeSchema,
  /** Equal to `start` for a window of 24 hours. */
  end: localTimeSchema,
  /** The weekdays on which the window starts. Every day if absent. */
  days: z.array(weekdaySchema).min(1, withErrorCode('required')).max(7).optional(),
  /** The season, as months from 1 to 12. All year if absent. */
  months: z.array(z.int().min(1).max(12)).min(1, withErrorCode('required')).max(12).optional(),
  pricePerKwh: priceSchema,
});

/** The first window that matches sets the price, and `pricePerKwh` applies outside them all. */
const windowsTariffSchema = z.object({
  ...commonShape,
  kind: z.literal('windows'),
  pricePerKwh: priceSchema,
  windows: z.array(priceWindowSchema).min(1).max(MAX_WINDOWS_PER_TARIFF),
});
export type WindowsTariff = z.infer<typeof windowsTariffSchema>;

const bandPricesSchema = z.object({ pricePerKwh: priceSchema, offPeakPrice: priceSchema });

/** EDF Tempo: each day has a colour, and each colour a peak and an off-peak price. */
const coloursTariffSchema = z.object({
  ...commonShape,
  kind: z.literal('colours'),
  prices: z.object({ blue: bandPricesSchema, white: bandPricesSchema, red: bandPricesSchema }),
  offPeakStart: localTimeSchema.default('22:00'),
  offPeakEnd: localTimeSchema.default('06:00'),
  /** The server fetches the colours. Those of an uploaded file take precedence. */
  usesFeed: z.boolean().default(false),
});
export type ColoursTariff = z.infer<typeof coloursTariffSchema>;

/** Each hour or half-hour has its own published price. */
const dynamicTariffSchema = z.object({
  ...commonShape,
  kind: z.literal('dynamic'),
  /** Export is paid at published prices too, and `exportPrice` is ignored. */
  hasDynamicExport: z.boolean().default(false),
  /** The server fetches this region's Octopus Agile prices. An uploaded file takes precedence. */
  agileRegion: z.enum(AGILE_REGIONS).nullable().default(null),
});
export type DynamicTariff = z.infer<typeof dynamicTariffSchema>;

export const tariffSchema = z.discriminatedUnion('kind', [
  simpleTariffSchema,
  windowsTariffSchema,
  coloursTariffSchema,
  dynamicTariffSchema,
]);
export type Tariff = z.infer<typeof tariffSchema>;
