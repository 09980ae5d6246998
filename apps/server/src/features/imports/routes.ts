import * as api from '@home-energy/core/api/imports';
import { MAX_METER_FILE_BYTES } from '@home-energy/core/model/meter-file';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { getUser } from '../accounts/users.ts';
import { exportReadings } from './export-readings.ts';
import type { Imports } from './imports.ts';

export function registerImportRoutes(router: Router, { db }: Runtime, imports: Imports) {
  router.handle(
    api.previewImport,
    ({ home, body, query }) =>
      imports.previewFile(home.id, body, { ...query, timezone: home.timezone }),
    { bodyLimit: MAX_METER_FILE_BYTES },
  );
  router.handle(api.confirmImport, ({ home, params }) =>
    imports.confirmImport({ homeId: home.id, id: params.importId }),
  );
  router.handle(api.listImports, ({ home }) => imports.listImports(home.id));
  router.handle(api.undoImport, ({ home, params }) =>
    imports.undoImport({ homeId: home.id, id: params.importId }),
  );
  router.handle(api.exportReadings, async ({ caller, home, query }) => {
    const { language } = await getUser(db, caller.userId);
    return exportReadings(db, home, { ...query, language });
  });
}
