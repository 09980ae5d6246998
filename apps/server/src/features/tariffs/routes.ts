import * as api from '@home-energy/core/api/tariffs';
import type { PublishedPrices } from '@home-energy/core/rules/tariff/rates';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { createWorkerRunner } from '../../runtime/worker-pool.ts';
import { loadCurrentRate } from './load-pricing.ts';
import { deletePriceFiles, describePriceFiles, storePriceFile } from './price-files.ts';
import type { PriceFileUpload } from './read-price-file.ts';
import type { Tariffs } from './tariffs.ts';
import { createVersion, deleteVersion, listVersions, updateVersion } from './versions.ts';

export function registerTariffRoutes(router: Router, runtime: Runtime, { announceEdit }: Tariffs) {
  const { db, clock } = runtime;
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

  const parsePriceFile = createWorkerRunner<PriceFileUpload, PublishedPrices>(
    runtime,
    'price-file-worker',
  );
  router.handle(
    api.uploadPriceFile,
    async ({ home, body }) => {
      const file = await parsePriceFile({ bytes: body, timezone: home.timezone });
      await announceEdit(home.id, storePriceFile(db, home.id, file));
    },
    { bodyLimit: api.MAX_PRICE_FILE_BYTES },
  );
  router.handle(api.deletePriceFiles, ({ home }) =>
    announceEdit(home.id, deletePriceFiles(db, home.id)),
  );
}
