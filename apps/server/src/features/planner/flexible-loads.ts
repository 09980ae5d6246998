import type { Device } from '@home-energy/core/api/devices';
import { getRequiredRunMs, type LoadDefinition } from '@home-energy/core/model/flexible-load';
import { MAX_FLEXIBLE_LOADS } from '@home-energy/core/rules/planner/hub-plan';
import { isSwitchedByHub } from '@home-energy/core/rules/planner/plan-home';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { runAfterCommit, runTransaction } from '../../db/transaction.ts';
import { ApiError, requireBelowLimit, requireFound } from '../../http/api-error.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Devices } from '../devices/devices.ts';
import { findDevice } from '../devices/queries.ts';
import { lockHome } from '../homes/queries.ts';
import type { HomeRow } from '../homes/tables.ts';
import { getHubStatus } from '../hubs/queries.ts';
import { readUsageProfile } from './load-history.ts';
import type { Planner } from './planner.ts';
import { findSupplyLimitW, listLoads } from './queries.ts';

interface LoadKey {
  homeId: string;
  deviceId: string;
}

function validateDevice(device: Device, { hasContactor, powerW }: LoadDefinition): void {
  if (device.kind !== 'switch') throw new ApiError('unsuitable-device', 'deviceId is not a switch');
  if (device.keepOn) throw new ApiError('keep-on-device', 'deviceId has keepOn set');
  if (!hasContactor && powerW > (device.traits.maxPowerW ?? Infinity)) {
    throw ApiError.atField('powerW', 'above-device-rating');
  }
}

/** The hub would never start such a load. */
function exceedsLimit(load: { definition: LoadDefinition }, supplyLimitW: number | null): boolean {
  return isSwitchedByHub(load) && load.definition.powerW > (supplyLimitW ?? Infinity);
}

function deleteLoadRow(db: Database, { homeId, deviceId }: LoadKey) {
  return db
    .deleteFrom('flexibleLoads')
    .where((eb) => eb.and({ homeId, deviceId }))
    .returning('deviceId')
    .executeTakeFirst();
}

export function createFlexibleLoads(
  { db, clock }: Runtime,
  { devices, planner }: { devices: Devices; planner: Planner },
) {
  /** Runs `edit` with the home locked, then has the home planned again. */
  async function editHome(
    homeId: string,
    edit: (transaction: Database, home: HomeRow) => Promise<unknown>,
  ): Promise<void> {
    await runTransaction(db, async (transaction) =>
      edit(transaction, await lockHome(transaction, homeId)),
    );
    planner.announceLoadChange(homeId);
  }

  function saveLoad({ homeId, deviceId }: LoadKey, definition: LoadDefinition) {
    return editHome(homeId, async (transaction, home) => {
      const device = requireFound(await findDevice(transaction, homeId, deviceId), 'deviceId');
      validateDevice(device, definition);
      if (exceedsLimit({ definition }, await findSupplyLimitW(transaction, homeId))) {
        throw ApiError.atField('powerW', 'above-supply-limit');
      }
      const loads = await listLoads(transaction, homeId);
      const otherLoads = loads.filter((load) => load.deviceId !== deviceId);
      requireBelowLimit(otherLoads.length, MAX_FLEXIBLE_LOADS, 'flexibleLoads');

      const baseline = await readUsageProfile(transaction, home, deviceId, clock.nowMs());
      const changes = { definition: JSON.stringify(definition) };
      await transaction
        .insertInto('flexibleLoads')
        .values({
          ...changes,
          homeId,
          deviceId,
          baseline: baseline && JSON.stringify(baseline),
          createdAt: toTimestamp(clock.nowMs()),
        })
        .onConflict((conflict) => conflict.columns(['homeId', 'deviceId']).doUpdateSet(changes))
        .execute();
    });
  }

  function deleteLoad(key: LoadKey) {
    return editHome(key.homeId, async (transaction) =>
      requireFound(await deleteLoadRow(transaction, key), 'deviceId'),
    );
  }

  /** `resume` is a "Run now" of no length, which replaces any earlier override. */
  function overridePlan({ homeId, deviceId }: LoadKey, action: 'run-now' | 'resume') {
    return editHome(homeId, async (transaction) => {
      const loads = (await listLoads(transaction, homeId)).filter(isSwitchedByHub);
      const load = loads.find((candidate) => candidate.deviceId === deviceId);
      const { definition } = requireFound(load, 'deviceId');
      const { offlineSince } = await getHubStatus(transaction, homeId);
      if (offlineSince) throw new ApiError('hub-unreachable', 'The hub is not connected');

      const startMs = clock.nowMs();
      const endMs = startMs + (action === 'run-now' ? getRequiredRunMs(definition) : 0);
      await transaction
        .updateTable('flexibleLoads')
        .set({ runNow: JSON.stringify({ startMs, endMs }) })
        .where((eb) => eb.and({ homeId, deviceId }))
        .execute();
    });
  }

  function setSupplyLimit(homeId: string, supplyLimitW: number | null) {
    return editHome(homeId, async (transaction) => {
      const loads = await listLoads(transaction, homeId);
      if (loads.some((load) => exceedsLimit(load, supplyLimitW))) {
        throw ApiError.atField('supplyLimitW', 'below-load-power');
      }
      await transaction
        .insertInto('supplyLimits')
        .values({ homeId, supplyLimitW })
        .onConflict((conflict) => conflict.column('homeId').doUpdateSet({ supplyLimitW }))
        .execute();
    });
  }

  devices.onUpdate(async (transaction, { current }) => {
    const loads = current.keepOn ? await listLoads(transaction, current.homeId) : [];
    if (loads.some(({ deviceId }) => deviceId === current.id)) {
      throw ApiError.atField('keepOn', 'scheduled-device');
    }
  });

  devices.onDelete(async (transaction, { homeId, id: deviceId }) => {
    if (await deleteLoadRow(transaction, { homeId, deviceId })) {
      runAfterCommit(transaction, () => planner.announceLoadChange(homeId));
    }
  });

  return { saveLoad, deleteLoad, overridePlan, setSupplyLimit };
}

export type FlexibleLoads = ReturnType<typeof createFlexibleLoads>;
