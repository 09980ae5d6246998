import * as api from '@home-energy/core/api/devices';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Devices } from './devices.ts';
import { listDevices } from './queries.ts';

export function registerDeviceRoutes(router: Router, { db }: Runtime, devices: Devices) {
  router.handle(api.listDevices, ({ home }) => listDevices(db, home.id));

  router.handle(api.updateDevice, ({ home, params, body }) =>
    devices.updateDevice(db, home.id, params.deviceId, body),
  );

  router.handle(api.starDevice, ({ home, params, body }) =>
    devices.starDevice(home.id, params.deviceId, body.favourite),
  );

  router.handle(api.deleteDevice, ({ home, params }) =>
    devices.deleteDevice(db, home.id, params.deviceId),
  );
}
