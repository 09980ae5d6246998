import * as api from '@home-energy/core/api/energy';
import { getPeriod } from '@home-energy/core/rules/energy/periods';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { correctHour, deleteCorrection } from './corrections.ts';
import { buildEnergyReport } from './report.ts';

export function registerEnergyRoutes(router: Router, runtime: Runtime) {
  router.handle(api.getEnergyReport, ({ home, query }) =>
    buildEnergyReport(runtime, home, getPeriod(query.unit, query.date)),
  );
  router.handle(api.correctHour, ({ home, body }) => correctHour(runtime, home.id, body));
  router.handle(api.deleteCorrection, ({ home, query }) =>
    deleteCorrection(runtime, home.id, query.ts),
  );
}
