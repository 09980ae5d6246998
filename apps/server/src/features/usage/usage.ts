import type { Usage } from '@home-energy/core/api/usage';
import type { Action } from '@home-energy/core/model/action';
import { listWatchedDeviceIds } from '@home-energy/core/rules/automations/trigger-types';
import type { Database } from '../../db/database.ts';
import { requireFound } from '../../http/api-error.ts';
import { selectAutomations } from '../automations/queries.ts';
import { findDevice } from '../devices/queries.ts';
import { listLoads } from '../planner/queries.ts';
import { listRoutineRows, listRoutinesNeedingDevice } from '../routines/queries.ts';
import { getScenario, selectScenarios } from '../scenarios/queries.ts';

export async function getDeviceUsage(
  db: Database,
  homeId: string,
  deviceId: string,
): Promise<Usage> {
  requireFound(await findDevice(db, homeId, deviceId), 'deviceId');
  const [scenarios, automations, routines, dependentRoutines, loads] = await Promise.all([
    selectScenarios(db, homeId).selectAll().execute(),
    selectAutomations(db, homeId).execute(),
    listRoutineRows(db, homeId),
    listRoutinesNeedingDevice(db, homeId, deviceId),
    listLoads(db, homeId),
  ]);
  const controlsDevice = ({ actions }: { actions: Action[] }) =>
    actions.some((action) => action.deviceId === deviceId);

  return {
    isScheduled: loads.some((load) => load.deviceId === deviceId),
    scenarios: scenarios.filter(controlsDevice),
    automations: automations
      .map((automation) => ({
        ...automation,
        willBeDisabled: listWatchedDeviceIds(automation).includes(deviceId),
      }))
      .filter((automation) => automation.willBeDisabled || controlsDevice(automation)),
    routines: routines
      .filter(({ thermostatIds }) => thermostatIds.includes(deviceId))
      .map((routine) => ({
        ...routine,
        willBeDisabled: dependentRoutines.some(({ id }) => id === routine.id),
      })),
  };
}

export async function getScenarioUsage(
  db: Database,
  homeId: string,
  scenarioId: string,
): Promise<Usage> {
  await getScenario(db, homeId, scenarioId);
  const listDependents = <Rule extends { scenarioId: string | null }>(rules: Rule[]) =>
    rules
      .filter((rule) => rule.scenarioId === scenarioId)
      .map((rule) => ({ ...rule, willBeDisabled: true }));

  return {
    scenarios: [],
    automations: listDependents(await selectAutomations(db, homeId).execute()),
    routines: listDependents(await listRoutineRows(db, homeId)),
  };
}
