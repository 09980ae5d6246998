import * as z from 'zod';
import { dateSpanSchema, idSchema, localDateSchema, localTimeSchema } from '../model/fields.ts';
import { nameSchema } from '../model/names.ts';
import { tariffSchema } from '../rules/tariff/tariff.ts';
import { defineEndpoint } from './endpoint.ts';

export const MAX_COMPARED_TARIFFS = 8;
/** As long as the command log is kept, from which the runs of a load without a meter are read. */
export const SAVINGS_DAYS = 90;

/** Over the fully measured days of the last `SAVINGS_DAYS` on which a load was scheduled. */
const schedulingSavingsSchema = z.object({
  firstDate: localDateSchema,
  dayCount: z.int(),
  /** Negative for a loss. */
  amount: z.number(),
  /** Of the purchases and standing charge that the baseline would have cost. */
  sharePct: z.number().nullable(),
  loads: z.array(
    z.object({
      deviceId: idSchema,
      name: z.string(),
      amount: z.number(),
      /** The load has no meter, so its energy is its power times its time switched on. */
      isEstimated: z.boolean(),
      usualStart: localTimeSchema,
      /** When the baseline was measured. Null if it is one run from the stated `usualStart`. */
      baselineDates: dateSpanSchema.nullable(),
    }),
  ),
});
export type SchedulingSavings = z.infer<typeof schedulingSavingsSchema>;

const alwaysOnSchema = z.object({
  powerW: z.number(),
  /** The level of the four weeks before, if the last week is clearly above it. */
  risenFromW: z.number().nullable(),
});
export type AlwaysOnLoad = z.infer<typeof alwaysOnSchema>;

const billForecastSchema = z.object({
  monthStartDate: localDateSchema,
  totalSoFar: z.number(),
  total: z.number(),
});
export type BillForecast = z.infer<typeof billForecastSchema>;

/** A part is null while the home lacks the readings or the tariff for it. */
const savingsSchema = z.object({
  currency: z.string().nullable(),
  hasLoads: z.boolean(),
  scheduling: schedulingSavingsSchema.nullable(),
  alwaysOn: alwaysOnSchema.extend({ costPerYear: z.number().nullable() }).nullable(),
  forecast: billForecastSchema.nullable(),
  monthlyBudget: z.number().nullable(),
});
export type Savings = z.infer<typeof savingsSchema>;

export const getSavings = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/savings',
  summary: "Read what scheduling saved, the always-on load and the month's forecast bill",
  access: 'energy.view',
  response: savingsSchema,
  topics: ['savings', 'energy', 'tariffs'],
});

export const setBudget = defineEndpoint({
  method: 'PUT',
  path: '/homes/:homeId/budget',
  summary: 'Set or clear the amount above which a forecast bill raises a notice',
  access: 'energy.manage',
  body: z.object({ monthlyBudget: z.number().positive().max(1e9).nullable() }),
  topics: ['savings'],
});

export const comparedTariffDraftSchema = z.object({ name: nameSchema, tariff: tariffSchema });
export type ComparedTariffDraft = z.infer<typeof comparedTariffDraftSchema>;

const comparedTariffSchema = comparedTariffDraftSchema.extend({ id: idSchema });
export type ComparedTariff = z.infer<typeof comparedTariffSchema>;

const tariffResultSchema = z.object({
  /** Both are null for the home's current tariff. */
  id: idSchema.nullable(),
  name: z.string().nullable(),
  currency: z.string(),
  livedTotal: z.number(),
  scheduledTotal: z.number(),
  /** Why the totals cannot be ranked with the others. */
  exclusion: z.enum(['missing-prices', 'other-currency']).nullable(),
});
export type TariffResult = z.infer<typeof tariffResultSchema>;

const tariffComparisonSchema = z.object({
  /** The days of the last year that have readings. */
  dayCount: z.int(),
  /** Much of the energy is known only by day or month, and is priced at a mean. */
  isApproximate: z.boolean(),
  /** Cheapest as lived first, and excluded tariffs last. */
  results: z.array(tariffResultSchema),
});
export type TariffComparison = z.infer<typeof tariffComparisonSchema>;

export const compareTariffs = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/tariff-comparison',
  summary: "Price the home's last year at each tariff, as lived and with scheduling",
  access: 'energy.view',
  response: tariffComparisonSchema,
  topics: ['savings', 'tariffs', 'imports'],
});

export const listComparedTariffs = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/compared-tariffs',
  summary: 'List the tariffs that were entered for comparison',
  access: 'energy.view',
  response: z.array(comparedTariffSchema),
  topics: ['savings'],
});

export const createComparedTariff = defineEndpoint({
  method: 'POST',
  path: '/homes/:homeId/compared-tariffs',
  summary: 'Add a tariff to the comparison',
  access: 'energy.manage',
  body: comparedTariffDraftSchema,
  response: comparedTariffSchema,
  topics: ['savings'],
});

export const updateComparedTariff = defineEndpoint({
  method: 'PUT',
  path: '/homes/:homeId/compared-tariffs/:comparedTariffId',
  summary: 'Edit a compared tariff',
  access: 'energy.manage',
  body: comparedTariffDraftSchema,
  response: comparedTariffSchema,
  topics: ['savings'],
});

export const deleteComparedTariff = defineEndpoint({
  method: 'DELETE',
  path: '/homes/:homeId/compared-tariffs/:comparedTariffId',
  summary: 'Remove a tariff from the comparison',
  access: 'energy.manage',
  topics: ['savings'],
});
