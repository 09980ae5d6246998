import * as api from '@home-energy/core/api/automations';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Automations } from './automations.ts';
import { listVisibleAutomations } from './queries.ts';

export function registerAutomationRoutes(
  router: Router,
  { db, clock }: Runtime,
  automations: Automations,
) {
  router.handle(api.listAutomations, ({ home }) => listVisibleAutomations(db, home, clock.nowMs()));
  router.handle(api.createAutomation, ({ home, body }) =>
    automations.createAutomation(home.id, body),
  );
  router.handle(api.updateAutomation, ({ home, params, body }) =>
    automations.updateAutomation(db, home.id, params.automationId, body),
  );
  router.handle(api.enableAutomation, ({ home, params, body }) =>
    automations.setAutomationEnabled(home.id, params.automationId, body.enabled),
  );
  router.handle(api.deleteAutomation, ({ home, params }) =>
    automations.deleteAutomation(home.id, params.automationId),
  );
}
