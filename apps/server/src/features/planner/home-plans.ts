import {
  addPowerSample,
  getFlexibleDraw,
  getMeanPower,
  toBasePower,
  type FlexibleDraw,
  type SmoothedPower,
} from '@home-energy/core/rules/planner/base-load';
import { isSwitchedByHub, planHome } from '@home-energy/core/rules/planner/plan-home';
import { isPlanStale } from '@home-energy/core/rules/planner/replanning';
import type { PlanSlot } from '@home-energy/core/rules/planner/types';
import type { HubConnection, HubLink } from '../../ports/hub-link.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Live } from '../live/live.ts';
import type { Power } from '../power/power.ts';
import { readPlanInput } from './plan-input.ts';
import { deleteTimeline, listLoads, saveTimeline } from './queries.ts';

interface PlannedHome {
  hasHubPlan: boolean;
  /** The first slot of the latest plan. Empty until one is stored, so that a failure is retried. */
  slots: PlanSlot[];
  draw?: FlexibleDraw;
  basePower?: SmoothedPower;
}

/** Makes and sends the plans of owned homes. A home without loads leaves nothing in memory. */
export function createHomePlans(
  { db, clock }: Runtime,
  { hubLink, live, power }: { hubLink: HubLink; live: Live; power: Power },
) {
  const homes = new Map<HubConnection, PlannedHome>();

  function trackHome(connection: HubConnection): PlannedHome {
    const home = homes.get(connection) ?? { hasHubPlan: false, slots: [] };
    if (hubLink.findConnection(connection.homeId) === connection) homes.set(connection, home);
    return home;
  }

  async function sampleBasePower(connection: HubConnection) {
    const home = homes.get(connection);
    if (!home?.draw) return;
    const homePower = await power.readLivePower(connection.homeId);
    const sample = homePower && toBasePower(homePower, home.draw);
    home.basePower = sample && addPowerSample(home.basePower, sample, clock.nowMs());
  }

  function getLiveMean({ basePower }: PlannedHome) {
    return basePower && getMeanPower(basePower, clock.nowMs());
  }

  async function withdrawPlan(connection: HubConnection, { hasHubPlan }: PlannedHome) {
    homes.delete(connection);
    if (!hasHubPlan) return;
    connection.send({ type: 'plan', plan: null });
    await deleteTimeline(db, connection.homeId);
  }

  async function updatePlan(connection: HubConnection) {
    const { homeId } = connection;
    const home = trackHome(connection);
    home.slots = [];
    const loads = await listLoads(db, homeId);
    if (loads.length === 0) return withdrawPlan(connection, home);

    const input = await readPlanInput(db, homeId, loads, clock.nowMs());
    home.draw = getFlexibleDraw(loads.filter(isSwitchedByHub));
    await sampleBasePower(connection);
    if (!input || !homes.has(connection)) return;

    const { plan, hubPlan, timeline } = planHome({ ...input, live: getLiveMean(home) });
    connection.send({ type: 'plan', plan: hubPlan });
    home.hasHubPlan = true;
    await saveTimeline(db, homeId, timeline);
    home.slots = plan.slots.slice(0, 1);
    live.publishChange(homeId, ['planner']);
  }

  hubLink.onDisconnected((connection) => homes.delete(connection));
  power.onPowerReported(sampleBasePower);

  return {
    updatePlan,
    isPlanned: (connection: HubConnection) => homes.has(connection),
    /** The hub holds a plan, which the next update must withdraw if the loads are gone. */
    recordHubPlan(connection: HubConnection): void {
      trackHome(connection).hasHubPlan = true;
    },
    listStaleHomeIds: () =>
      [...homes]
        .filter(([, home]) => isPlanStale(home, clock.nowMs(), getLiveMean(home)))
        .map(([{ homeId }]) => homeId),
  };
}
