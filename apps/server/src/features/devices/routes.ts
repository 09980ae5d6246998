import * as api from '@home-energy/core/api/devices';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Devices } from './devices.ts';
import { listVisibleDevices, toVisibleDevice } from './queries.ts';

export function registerDeviceRoutes(router: Router, { db }: Runtime, devices: Devices) {
  router.handle(api.listDevices, ({ home }) => listVisibleDevices(db, home));

  router.handle(api.updateDevice, async ({ home, params, body }) =>
    toVisibleDevice(await devices.updateDevice(db, home.id, params.deviceId, body), home),
  );

  router.handle(api.starDevice, ({ home, params, body }) =>
    devices.starDevice(home.id, params.deviceId, body.favourite),
  );

  router.handle(api.deleteDevice, ({ home, params }) =>
    devices.deleteDevice(db, home.id, params.deviceId),
  );
}
