import * as api from '@home-energy/core/api/tariffs';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { loadCurrentRate } from './load-pricing.ts';
import { deletePriceFiles, describePriceFiles } from './price-files.ts';
import type { Tariffs } from './tariffs.ts';
import { createVersion, deleteVersion, listVersions, updateVersion } from './versions.ts';

export function registerTariffRoutes(
  router: Router,
  { db, clock }: Runtime,
  { announceEdit }: Tariffs,
) {
  router.handle(api.listTariffVersions, async ({ home }) => {
    const [versions, currentRate, files] = await Promise.all([
      listVersions(db, home.id),
      loadCurrentRate(db, home, clock.nowMs()),
      describePriceFiles(db, home),
    ]);
    return { versions, currentRate, files };
  });

  router.handle(api.createTariffVersion, ({ home, body }) =>
    announceEdit(home.id, createVersion(db, home.id, body)),
  );
  router.handle(api.updateTariffVersion, ({ home, params, body }) =>
    announceEdit(home.id, updateVersion(db, home.id, { ...body, id: params.tariffId })),
  );
  router.handle(api.deleteTariffVersion, ({ home, params }) =>
    announceEdit(home.id, deleteVersion(db, home.id, params.tariffId)),
  );

  router.handle(api.deletePriceFiles, ({ home }) =>
    announceEdit(home.id, deletePriceFiles(db, home.id)),
  );
}
