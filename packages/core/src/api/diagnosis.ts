import * as z from 'zod';
import { idSchema, localDateSchema, timestampSchema } from '../model/fields.ts';
import { answersSchema } from '../rules/diagnosis/answers.ts';
import { ENERGY_CLASSES } from '../rules/diagnosis/energy-class.ts';
import { COST_BANDS, SAVING_BASES, WORKS } from '../rules/diagnosis/works.ts';
import { defineEndpoint } from './endpoint.ts';

/** Beyond this, a new diagnosis replaces the oldest. */
export const MAX_DIAGNOSES_PER_HOME = 50;

const ratingSchema = z.object({ kwhPerM2Year: z.number(), energyClass: z.enum(ENERGY_CLASSES) });

/** The readings that a diagnosis rests on. `MeasuredYear` describes the fields. */
export const coverageSchema = z.object({
  firstDate: localDateSchema,
  lastDate: localDateSchema,
  monthsCovered: z.number(),
  isProvisional: z.boolean(),
  isLowerBound: z.boolean(),
});
export type Coverage = z.infer<typeof coverageSchema>;

const recommendationSchema = z.object({
  work: z.enum(WORKS),
  costBand: z.enum(COST_BANDS),
  savingPct: z.int(),
  savingBasis: z.enum(SAVING_BASES),
  savingKwhPerYear: z.number().nullable(),
});

export const diagnosisSchema = z.object({
  id: idSchema,
  answers: answersSchema,
  ...coverageSchema.shape,
  ...ratingSchema.shape,
  allEnergy: ratingSchema.nullable(),
  recommendations: z.array(recommendationSchema),
  createdAt: timestampSchema,
});
export type Diagnosis = z.infer<typeof diagnosisSchema>;

const meanPriceSchema = z.object({ pricePerKwh: z.number(), currency: z.string() });
export type MeanPrice = z.infer<typeof meanPriceSchema>;

const diagnosisOverviewSchema = z.object({
  /** Newest first. */
  diagnoses: z.array(diagnosisSchema),
  /** What a new diagnosis would rest on. Null with less than a day of readings. */
  coverage: coverageSchema.nullable(),
  /** Today's tariff, weighted by when the home consumes. Null without a tariff or readings. */
  meanPrice: meanPriceSchema.nullable(),
});
export type DiagnosisOverview = z.infer<typeof diagnosisOverviewSchema>;

export const getDiagnoses = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/diagnoses',
  summary: 'List the diagnoses, with the price at which their savings are valued',
  access: 'energy.manage',
  response: diagnosisOverviewSchema,
  topics: ['diagnosis', 'energy', 'tariffs'],
});

export const runDiagnosis = defineEndpoint({
  method: 'POST',
  path: '/homes/:homeId/diagnoses',
  summary: 'Rate the home from its latest twelve months of readings, and recommend works',
  access: 'energy.manage',
  body: answersSchema,
  response: diagnosisSchema,
  topics: ['diagnosis'],
});
