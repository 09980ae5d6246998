import * as z from 'zod';
import { dateSpanSchema, idSchema, localDateSchema, timestampSchema } from '../model/fields.ts';
import { COMPARISON_KINDS } from '../rules/energy/comparison.ts';
import { PERIOD_UNITS } from '../rules/energy/periods.ts';
import { READING_BASES } from '../rules/energy/readings.ts';
import type { EnergyTotals } from '../rules/energy/totals.ts';
import type { Bill } from '../rules/tariff/bill.ts';
import { defineEndpoint } from './endpoint.ts';
import { withErrorCode } from './errors.ts';

export const MIN_ENERGY_DATE = '1980-01-01';
const MAX_ENERGY_DATE = '2199-12-31';
export const MAX_CORRECTED_WH = 1_000_000;

export const energyDateSchema = localDateSchema.refine(
  (date) => date >= MIN_ENERGY_DATE && date <= MAX_ENERGY_DATE,
  withErrorCode('out-of-range'),
);

const totalsSchema = z.object({
  hourCount: z.number(),
  consumedWh: z.number(),
  producedWh: z.number(),
  importedWh: z.number(),
  exportedWh: z.number(),
  solarUsedWh: z.number(),
  spanConsumedWh: z.number(),
  spanProducedWh: z.number(),
  selfConsumptionPct: z.number().nullable(),
  isExportEstimated: z.boolean(),
  bases: z.array(z.enum(READING_BASES)),
}) satisfies z.ZodType<EnergyTotals>;

export const billSchema = z.object({
  cost: z.number(),
  solarSaving: z.number(),
  exportIncome: z.number(),
  standingCharge: z.number(),
  total: z.number(),
  dayCount: z.number(),
  unpricedWh: z.number(),
}) satisfies z.ZodType<Bill>;

const bucketSchema = z.object({
  date: z.string(),
  startMs: z.number(),
  endMs: z.number(),
  /** Null is a gap. */
  totals: totalsSchema.nullable(),
  bill: billSchema.nullable(),
  /** Given for the hours of a day, when the home has a tariff. */
  prices: z.object({ importPrice: z.number().nullable(), offPeakShare: z.number() }).nullable(),
});
export type EnergyBucket = z.infer<typeof bucketSchema>;

const comparisonSchema = z.object({
  kind: z.enum(COMPARISON_KINDS),
  startDate: localDateSchema,
  /** While the report's period is running, these stop at the same point of the earlier one. */
  totals: totalsSchema,
  bill: billSchema.nullable(),
  /** The whole earlier period. Null is a gap. `charges` is the bill before export income. */
  buckets: z.array(z.object({ consumedWh: z.number(), charges: z.number().nullable() }).nullable()),
});
export type EnergyComparison = z.infer<typeof comparisonSchema>;

const breakdownSchema = z.object({
  /** Largest first. A deleted device keeps its history. */
  devices: z.array(
    z.object({
      deviceId: idSchema,
      name: z.string(),
      isDeleted: z.boolean(),
      consumedWh: z.number(),
    }),
  ),
  otherWh: z.number(),
  excessWh: z.number(),
});
export type EnergyBreakdown = z.infer<typeof breakdownSchema>;

const energyReportSchema = z.object({
  period: z.object({ unit: z.enum(PERIOD_UNITS), startDate: localDateSchema }),
  /** The first and last days with readings, in any period. Null before the first reading. */
  history: dateSpanSchema.nullable(),
  /** The period has not ended yet. */
  isRunning: z.boolean(),
  /** The hours of the period that have ended. */
  elapsedHourCount: z.number(),
  totals: totalsSchema,
  /** Null without a tariff, like every bill. */
  currency: z.string().nullable(),
  bill: billSchema.nullable(),
  buckets: z.array(bucketSchema),
  /** The earlier periods that have readings. */
  comparisons: z.array(comparisonSchema),
  breakdown: breakdownSchema,
});
export type EnergyReport = z.infer<typeof energyReportSchema>;

const correctedWhSchema = z.int().min(0).max(MAX_CORRECTED_WH);

const correctionSchema = z.object({
  /** The start of a local hour that has ended. */
  ts: timestampSchema,
  consumedWh: correctedWhSchema,
  producedWh: correctedWhSchema,
});
export type Correction = z.infer<typeof correctionSchema>;

export const getEnergyReport = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/energy',
  summary: 'Read the chart, totals, bill, comparisons and breakdown of a day, month or year',
  access: 'energy.view',
  /** `date` is any local day of the period. */
  query: z.object({ unit: z.enum(PERIOD_UNITS), date: energyDateSchema }),
  response: energyReportSchema,
  topics: ['energy', 'tariffs', 'devices', 'homes'],
});

export const correctHour = defineEndpoint({
  method: 'PUT',
  path: '/homes/:homeId/energy/corrections',
  summary: 'Replace the figures of one hour. What was measured is kept beneath',
  access: 'energy.manage',
  body: correctionSchema,
  topics: ['energy'],
});

export const deleteCorrection = defineEndpoint({
  method: 'DELETE',
  path: '/homes/:homeId/energy/corrections',
  summary: 'Return a corrected hour to what was measured',
  access: 'energy.manage',
  query: correctionSchema.pick({ ts: true }),
  topics: ['energy'],
});
