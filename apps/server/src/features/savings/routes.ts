import * as api from '@home-energy/core/api/savings';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Tariffs } from '../tariffs/tariffs.ts';
import {
  createComparedTariff,
  deleteComparedTariff,
  listComparedTariffs,
  updateComparedTariff,
} from './compared-tariffs.ts';
import { compareTariffs } from './comparison.ts';
import { updateAlertSettings } from './queries.ts';
import { buildSavingsReport } from './report.ts';

export function registerSavingsRoutes(router: Router, runtime: Runtime, { announceEdit }: Tariffs) {
  const { db } = runtime;
  router.handle(api.getSavings, ({ home }) => buildSavingsReport(runtime, home));
  router.handle(api.setBudget, ({ home, body }) =>
    updateAlertSettings(db, home.id, { ...body, budgetAlertMonth: null }),
  );

  router.handle(api.compareTariffs, ({ home }) => compareTariffs(runtime, home));
  router.handle(api.listComparedTariffs, ({ home }) => listComparedTariffs(db, home.id));
  router.handle(api.createComparedTariff, ({ home, body }) =>
    announceEdit(home.id, createComparedTariff(db, home.id, body)),
  );
  router.handle(api.updateComparedTariff, ({ home, params: { comparedTariffId: id }, body }) =>
    announceEdit(home.id, updateComparedTariff(db, home.id, { ...body, id })),
  );
  router.handle(api.deleteComparedTariff, ({ home, params }) =>
    deleteComparedTariff(db, home.id, params.comparedTariffId),
  );
}
