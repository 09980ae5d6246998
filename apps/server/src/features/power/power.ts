import type { LivePower } from '@home-energy/core/api/live';
import type { PowerSample } from '@home-energy/core/hub-protocol/from-hub';
import { toAddressKey } from '@home-energy/core/model/device';
import { isMetering } from '@home-energy/core/rules/devices';
import { computeLivePower } from '@home-energy/core/rules/live-power';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import type { HubConnection, HubLink } from '../../ports/hub-link.ts';
import { createEvent } from '../../runtime/event.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Devices } from '../devices/devices.ts';
import { selectDevices } from '../devices/queries.ts';
import type { Live } from '../live/live.ts';
import { createPowerWatch, WATCH_LEASE_MS } from './power-watch.ts';

interface HomePower {
  latest?: { samples: PowerSample[]; receivedAtMs: number };
  /** Loaded when first needed, and again after the device list has changed. */
  meters?: ReturnType<typeof loadMeters>;
  watchedUntilMs: number;
}

async function loadMeters(db: Database, homeId: string) {
  const devices = await selectDevices(db, homeId)
    .select(['id', 'protocol', 'address', 'kind', 'traits', 'meterRole'])
    .execute();
  return devices.filter(isMetering).map((device) => ({
    deviceId: device.id,
    role: device.meterRole === 'none' ? null : device.meterRole,
    addressKey: toAddressKey(device),
  }));
}

/** Live power stays in the owner's memory, and is computed only for those who ask. */
export function createPower(
  runtime: Runtime,
  { hubLink, live, devices }: { hubLink: HubLink; live: Live; devices: Devices },
) {
  const { db, clock } = runtime;
  const homes = new WeakMap<HubConnection, HomePower>();
  const powerReported = createEvent<HubConnection>(runtime, 'power reported');

  function findOwnedHome(homeId: string): HomePower | undefined {
    const connection = hubLink.findConnection(homeId);
    if (connection && !homes.has(connection)) homes.set(connection, { watchedUntilMs: 0 });
    return connection && homes.get(connection);
  }

  async function readLivePower(homeId: string): Promise<LivePower | undefined> {
    const home = findOwnedHome(homeId);
    if (!home?.latest) return undefined;
    const { samples, receivedAtMs } = home.latest;
    home.meters ??= loadMeters(db, homeId).catch((error: unknown) => {
      home.meters = undefined;
      throw error;
    });

    const powerWByKey = new Map(samples.map((sample) => [toAddressKey(sample), sample.powerW]));
    const meters = (await home.meters).map((meter) => ({
      ...meter,
      powerW: powerWByKey.get(meter.addressKey) ?? null,
    }));
    return { ...computeLivePower(meters), measuredAt: toTimestamp(receivedAtMs) };
  }

  async function updateHome(homeId: string, changes: Partial<HomePower>) {
    const home = findOwnedHome(homeId);
    if (!home) return;
    Object.assign(home, changes);
    if (home.watchedUntilMs <= clock.nowMs()) return;
    const power = await readLivePower(homeId);
    if (power) live.publishToHome(homeId, { type: 'power', power });
  }

  devices.onListChanged(({ homeId }) => updateHome(homeId, { meters: undefined }));

  hubLink.handleMessage('power', 'concurrent', (connection, { samples }) => {
    const latest = { samples, receivedAtMs: clock.nowMs() };
    const publication = updateHome(connection.homeId, { latest });
    powerReported.emit(connection);
    return publication;
  });

  const renewWatch = hubLink.defineOwnerChannel('power-watch', ({ homeId }) =>
    updateHome(homeId, { watchedUntilMs: clock.nowMs() + WATCH_LEASE_MS }),
  );

  return {
    watchPower: createPowerWatch(runtime, live, renewWatch),
    /** Works in the process that owns the home. Only the first call queries the database. */
    readLivePower,
    /** Fires in the process that owns the home. */
    onPowerReported: powerReported.subscribe,
  };
}

export type Power = ReturnType<typeof createPower>;
