import { startInterval } from '@home-energy/core/clock';
import { MINUTE_MS } from '@home-energy/core/durations';
import { MAX_UNCONFIRMED_SWITCHINGS } from '@home-energy/core/rules/planner/load-status';
import { runTransaction } from '../../db/transaction.ts';
import type { HubLink } from '../../ports/hub-link.ts';
import { runOnMessageLoss } from '../../runtime/event.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { createTokenBuckets } from '../../runtime/token-bucket.ts';
import type { Devices } from '../devices/devices.ts';
import type { Live } from '../live/live.ts';
import type { Notices } from '../notices/notices.ts';
import type { Power } from '../power/power.ts';
import type { Away } from '../routines/away.ts';
import type { Tariffs } from '../tariffs/tariffs.ts';
import { createHomePlans } from './home-plans.ts';
import { listShortfallNotices, storeStatuses, storeSwitchings } from './hub-reports.ts';
import { createPlanQueue } from './plan-queue.ts';

const STALENESS_CHECK_INTERVAL_MS = MINUTE_MS;

interface Dependencies {
  hubLink: HubLink;
  live: Live;
  devices: Devices;
  power: Power;
  tariffs: Tariffs;
  away: Away;
  notices: Notices;
}

/** Decides when the process that owns a home plans it again. */
export function createPlanner(runtime: Runtime, dependencies: Dependencies) {
  const { db, clock, supervisor, hasHomeRows } = runtime;
  const { hubLink, live, devices, power, tariffs, away, notices } = dependencies;
  const plans = createHomePlans(runtime, { hubLink, live, power });
  const enqueueHome = createPlanQueue(supervisor, (homeId) => {
    const connection = hubLink.findConnection(homeId);
    return connection && plans.updatePlan(connection);
  });

  function enqueueIfPlanned({ homeId }: { homeId: string }) {
    const connection = hubLink.findConnection(homeId);
    if (connection && plans.isPlanned(connection)) enqueueHome(homeId, 'background');
  }

  function enqueueStaleHomes() {
    for (const homeId of plans.listStaleHomeIds()) enqueueHome(homeId, 'background');
  }

  supervisor.onStart(() =>
    supervisor.onStop(startInterval(clock, STALENESS_CHECK_INTERVAL_MS, enqueueStaleHomes)),
  );

  hubLink.handleMessage('plan-status', 'exclusive', async (connection, { loads }) => {
    const { homeId } = connection;
    await runTransaction(db, async (transaction) => {
      for (const notice of await listShortfallNotices(transaction, homeId, loads)) {
        await notices.alertHome(transaction, homeId, notice);
      }
      await storeStatuses(transaction, homeId, loads, clock.nowMs());
    });
    live.publishChange(homeId, ['planner']);
    plans.recordHubPlan(connection);
    enqueueHome(homeId, 'background');
  });

  const getSwitchingLimit = createTokenBuckets(clock, MAX_UNCONFIRMED_SWITCHINGS);
  hubLink.handleMessage('switchings', 'concurrent', async (connection, { switchings }) => {
    // Keeps a faulty hub from filling the log. A correct one repeats whatever is unconfirmed.
    if (!getSwitchingLimit(connection.serial).tryConsume(switchings.length)) return;
    await storeSwitchings(db, connection, switchings, clock.nowMs());
    const requestIds = switchings.map(({ requestId }) => requestId);
    connection.send({ type: 'switchings-stored', requestIds });
    live.publishChange(connection.homeId, ['activity']);
  });

  const announceInputChange = hubLink.defineOwnerChannel('plan-input', enqueueIfPlanned);
  tariffs.onPricesChanged(({ homeId }) => announceInputChange(homeId));
  // Also fires when the home's time zone changes.
  away.onChanged(({ homeId }) => announceInputChange(homeId));
  devices.onListChanged(enqueueIfPlanned);
  devices.onHubSynchronized(async ({ homeId }) => {
    // After a failed check the home is queued too, because a failed plan is retried.
    const hasLoads = await hasHomeRows(homeId, 'flexibleLoads').catch(() => true);
    if (hasLoads) enqueueHome(homeId, 'background');
  });
  runOnMessageLoss(runtime, 'plan all homes', () => {
    for (const { homeId } of hubLink.listConnections()) enqueueHome(homeId, 'background');
  });

  return {
    /** Call it from any process, once a change to a home's loads or supply limit is committed. */
    announceLoadChange: hubLink.defineOwnerChannel('flexible-loads', ({ homeId }) =>
      enqueueHome(homeId, 'interactive'),
    ),
  };
}

export type Planner = ReturnType<typeof createPlanner>;
