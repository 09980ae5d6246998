import {
  coverageSchema,
  MAX_DIAGNOSES_PER_HOME,
  type Diagnosis,
  type DiagnosisOverview,
} from '@home-energy/core/api/diagnosis';
import type { Home } from '@home-energy/core/api/homes';
import type { Answers } from '@home-energy/core/rules/diagnosis/answers';
import { diagnoseHome } from '@home-energy/core/rules/diagnosis/diagnose';
import { getHemisphere } from '@home-energy/core/rules/diagnosis/hemisphere';
import { MIN_DIAGNOSIS_HOURS } from '@home-energy/core/rules/diagnosis/yearly-use';
import { toLocalDateTime, toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { lockHome } from '../homes/queries.ts';
import { loadLatestYear, loadMeanPrice } from './latest-year.ts';
import type { DiagnosisRow } from './tables.ts';

function selectNewestFirst(db: Database, homeId: string) {
  return db.selectFrom('diagnoses').where('homeId', '=', homeId).orderBy('sequence', 'desc');
}

function toDiagnosis({ id, answers, coverage, result, createdAt }: DiagnosisRow): Diagnosis {
  return { id, answers, ...coverage, ...result, createdAt };
}

export async function readOverview(
  db: Database,
  home: Home,
  nowMs: number,
): Promise<DiagnosisOverview> {
  const rows = await selectNewestFirst(db, home.id).selectAll().execute();
  const year = await loadLatestYear(db, home);
  const today = toLocalDateTime(nowMs, home.timezone).date;
  return {
    diagnoses: rows.map(toDiagnosis),
    coverage: year && year.measured,
    meanPrice: year && (await loadMeanPrice(db, home, year, today)),
  };
}

export async function runDiagnosis(
  db: Database,
  home: Home,
  answers: Answers,
  nowMs: number,
): Promise<Diagnosis> {
  const currentYear = new Date(toLocalDateTime(nowMs, home.timezone).date).getUTCFullYear();
  if (answers.yearBuilt > currentYear) throw ApiError.atField('yearBuilt', 'out-of-range');

  return runTransaction(db, async (transaction) => {
    await lockHome(transaction, home.id);
    const year = await loadLatestYear(transaction, home);
    if (!year) {
      const message = `A diagnosis needs at least ${MIN_DIAGNOSIS_HOURS} hours of consumption`;
      throw new ApiError('not-enough-readings', message);
    }

    const hemisphere = getHemisphere(home.timezone, home.coordinates?.latitude);
    const row = await transaction
      .insertInto('diagnoses')
      .values({
        homeId: home.id,
        answers: JSON.stringify(answers),
        coverage: JSON.stringify(coverageSchema.parse(year.measured)),
        result: JSON.stringify(diagnoseHome(answers, year.measured, hemisphere)),
        createdAt: toTimestamp(nowMs),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    const oldestIds = selectNewestFirst(transaction, home.id)
      .select('id')
      .offset(MAX_DIAGNOSES_PER_HOME);
    await transaction.deleteFrom('diagnoses').where('id', 'in', oldestIds).execute();
    return toDiagnosis(row);
  });
}
