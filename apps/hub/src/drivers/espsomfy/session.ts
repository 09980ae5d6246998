import { isDeepStrictEqual } from 'node:util';
import { MINUTE_MS } from '@home-energy/core/durations';
import type { DeviceAddress } from '@home-energy/core/model/device';
import type { DriverContext } from '../driver.ts';
import type { ConnectionScope } from '../shared/connection-scope.ts';
import { GatewayError } from '../shared/gateway-error.ts';
import { toDeviceReport } from '../shared/device-report.ts';
import { createAddressPool } from './address-pool.ts';
import { createEspsomfyApi } from './api.ts';
import { openEventSocket } from './event-socket.ts';
import type { Shade, ShadeState } from './messages.ts';
import type { EspsomfySettings } from './settings.ts';
import { mapShade, mapShades, toDeviceAddress } from './shade-mapping.ts';

/** Picks up changes that were made on the gateway's own web page. */
const RELOAD_INTERVAL_MS = MINUTE_MS;

export type EspsomfySession = Awaited<ReturnType<typeof openSession>>;

export async function openSession(
  settings: EspsomfySettings,
  scope: ConnectionScope,
  { listener, storage }: DriverContext,
) {
  const api = createEspsomfyApi(settings, scope);
  const socket = await openEventSocket(settings, scope);
  let shades: Shade[] | undefined;

  async function reloadShades() {
    const nextShades = await api.listShades();
    const devices = mapShades(nextShades);
    const hasChanged = !shades || !isDeepStrictEqual(devices, mapShades(shades));
    shades = nextShades;
    if (hasChanged) listener.onDeviceList(devices);
    return shades;
  }

  function updateShade(state: ShadeState) {
    const shade = shades?.find(({ shadeId }) => shadeId === state.shadeId);
    const device = shade && mapShade(Object.assign(shade, state));
    if (device) listener.onDeviceReport(toDeviceReport(device));
  }

  function findShade({ address }: DeviceAddress) {
    return shades?.find((shade) => toDeviceAddress(shade).address === address);
  }

  function getShade(device: DeviceAddress): Shade {
    const shade = findShade(device);
    if (shade) return shade;
    throw new GatewayError('device-unreachable', `No shade has the address ${device.address}.`);
  }

  socket.events.subscribe((event) => {
    if (event.name === 'shadeState') updateShade(event.payload);
  });
  await reloadShades();
  scope.startPolling(RELOAD_INTERVAL_MS, reloadShades);

  return {
    api,
    socket,
    addressPool: createAddressPool(storage),
    reloadShades,
    findShade,
    getShade,
    /** Asks the gateway, for decisions that an event still on its way would make wrong. */
    async fetchShade(device: DeviceAddress) {
      await reloadShades();
      return getShade(device);
    },
  };
}
