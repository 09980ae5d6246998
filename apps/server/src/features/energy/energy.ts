import { createEvent } from '../../runtime/event.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Devices } from '../devices/devices.ts';
import type { Homes } from '../homes/homes.ts';
import { lockHome } from '../homes/queries.ts';
import type { Hubs } from '../hubs/hubs.ts';
import type { Live } from '../live/live.ts';
import { handleHubBatches } from './batch-queue.ts';
import { applyRoleChange } from './derivation.ts';
import { createTimezoneChangeHandler } from './timezone-change.ts';

interface EnergyDependencies {
  hubs: Hubs;
  live: Live;
  homes: Homes;
  devices: Devices;
}

/** Stores what hubs measure, and keeps the readings consistent with roles and time zones. */
export function createEnergy(runtime: Runtime, { hubs, live, homes, devices }: EnergyDependencies) {
  const measured = createEvent<{ homeId: string }>(runtime, 'measurements stored');
  const applyTimezoneChange = createTimezoneChangeHandler(runtime, live);

  handleHubBatches(runtime, hubs, (homeId) => {
    live.publishChange(homeId, ['energy']);
    measured.emit({ homeId });
  });

  devices.onUpdate(async (transaction, { previous, current }) => {
    if (previous.meterRole === current.meterRole) return;
    await applyRoleChange(transaction, await lockHome(transaction, current.homeId), current.id);
  });

  homes.onUpdate(async (transaction, { previous, current }) => {
    if (previous.timezone !== current.timezone) await applyTimezoneChange(transaction, current.id);
  });

  return {
    /** Fires in the process that owns the home, after each batch from its hub. */
    onMeasured: measured.subscribe,
  };
}

export type Energy = ReturnType<typeof createEnergy>;
