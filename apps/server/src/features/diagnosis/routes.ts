import * as api from '@home-energy/core/api/diagnosis';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { readOverview, runDiagnosis } from './diagnoses.ts';

export function registerDiagnosisRoutes(router: Router, { db, clock }: Runtime) {
  router.handle(api.getDiagnoses, ({ home }) => readOverview(db, home, clock.nowMs()));
  router.handle(api.runDiagnosis, ({ home, body }) => runDiagnosis(db, home, body, clock.nowMs()));
}
