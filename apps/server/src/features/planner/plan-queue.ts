import type { Supervisor } from '../../runtime/supervisor.ts';

/** Someone is waiting for an `interactive` plan, so it overtakes the `background` ones. */
type PlanPriority = 'interactive' | 'background';

/**
 * Plans one home at a time. When every home falls due at once, as at the top of the hour, a command
 * then waits behind one plan at most. Each hub follows its previous plan meanwhile.
 */
export function createPlanQueue(supervisor: Supervisor, updatePlan: (homeId: string) => unknown) {
  const homeIdsByPriority = { interactive: new Set<string>(), background: new Set<string>() };
  let isDraining = false;

  async function drainQueue() {
    const { interactive, background } = homeIdsByPriority;
    isDraining = true;
    for (;;) {
      const [homeId] = interactive.size > 0 ? interactive : background;
      if (homeId === undefined) break;
      interactive.delete(homeId);
      background.delete(homeId);
      await supervisor.runInBackground('plan home', () => updatePlan(homeId));
    }
    isDraining = false;
  }

  return function enqueueHome(homeId: string, priority: PlanPriority): void {
    homeIdsByPriority[priority].add(homeId);
    if (!isDraining) void supervisor.runInBackground('plan homes', drainQueue);
  };
}
