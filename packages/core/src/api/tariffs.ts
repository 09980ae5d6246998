import * as z from 'zod';
import { dateSpanSchema, fileBytesSchema, idSchema } from '../model/fields.ts';
import { DAY_COLOURS, TARIFF_BANDS, tariffSchema } from '../rules/tariff/tariff.ts';
import { defineEndpoint } from './endpoint.ts';
import { energyDateSchema } from './energy.ts';

export const MAX_TARIFF_VERSIONS_PER_HOME = 200;
export const MAX_PRICE_FILE_BYTES = 16_000_000;

export const tariffVersionDraftSchema = z.object({
  /** The earliest version also covers everything before this date. */
  validFrom: energyDateSchema,
  tariff: tariffSchema,
});
export type TariffVersionDraft = z.infer<typeof tariffVersionDraftSchema>;

export const tariffVersionSchema = tariffVersionDraftSchema.extend({ id: idSchema });
export type TariffVersion = z.infer<typeof tariffVersionSchema>;

/** The dates that uploaded files cover. */
const priceFilesSchema = z.object({
  colours: dateSpanSchema.nullable(),
  prices: dateSpanSchema.nullable(),
});
export type PriceFiles = z.infer<typeof priceFilesSchema>;

const dayColourSchema = z.enum(DAY_COLOURS).nullable();

/** A null price, band or colour is unknown. */
const currentRateSchema = z.object({
  currency: z.string(),
  importPrice: z.number().nullable(),
  band: z.enum(TARIFF_BANDS).nullable(),
  /** When the price or the band may change next. */
  endMs: z.number(),
  /** Null unless the tariff has day colours. */
  colours: z.object({ today: dayColourSchema, tomorrow: dayColourSchema }).nullable(),
});
export type CurrentRate = z.infer<typeof currentRateSchema>;

const tariffEdit = { access: 'energy.manage', topics: ['tariffs'] } as const;

export const listTariffVersions = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/tariffs',
  summary: 'List the versions of the tariff, newest first, with the price in force now',
  access: 'energy.view',
  response: z.object({
    versions: z.array(tariffVersionSchema),
    currentRate: currentRateSchema.nullable(),
    files: priceFilesSchema,
  }),
  topics: ['tariffs'],
});

export const createTariffVersion = defineEndpoint({
  ...tariffEdit,
  method: 'POST',
  path: '/homes/:homeId/tariffs',
  summary: 'Add prices from a date on. Their currency becomes that of every version',
  body: tariffVersionDraftSchema,
  response: tariffVersionSchema,
});

export const updateTariffVersion = defineEndpoint({
  ...tariffEdit,
  method: 'PUT',
  path: '/homes/:homeId/tariffs/:tariffId',
  summary: 'Correct a version, which prices its past again',
  body: tariffVersionDraftSchema,
  response: tariffVersionSchema,
});

export const deleteTariffVersion = defineEndpoint({
  ...tariffEdit,
  method: 'DELETE',
  path: '/homes/:homeId/tariffs/:tariffId',
  summary: 'Delete a version',
});

export const uploadPriceFile = defineEndpoint({
  ...tariffEdit,
  method: 'POST',
  path: '/homes/:homeId/price-files',
  summary: 'Add the day colours or the hourly prices of a file, all or nothing',
  body: fileBytesSchema,
});

export const deletePriceFiles = defineEndpoint({
  ...tariffEdit,
  method: 'DELETE',
  path: '/homes/:homeId/price-files',
  summary: 'Delete every uploaded price and day colour',
});
