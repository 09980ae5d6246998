import type { Clock } from '@home-energy/core/clock';
import { createAccessControl } from './features/access/access-control.ts';
import { createAccounts } from './features/accounts/accounts.ts';
import { logExternalChanges } from './features/activity/external-changes.ts';
import { watchEquipment } from './features/alerts/alerts.ts';
import { handleTriggers } from './features/automations/triggers.ts';
import { createAutomations } from './features/automations/automations.ts';
import { createCommands } from './features/commands/commands.ts';
import { createDevices } from './features/devices/devices.ts';
import { createEnergy } from './features/energy/energy.ts';
import { createHomes } from './features/homes/homes.ts';
import { createHubs } from './features/hubs/hubs.ts';
import { createImports } from './features/imports/imports.ts';
import { createJobs } from './features/jobs/jobs.ts';
import { createDeletions } from './features/lifecycle/deletions.ts';
import { createResets } from './features/lifecycle/resets.ts';
import { createLive, type Live } from './features/live/live.ts';
import { pollNewsFeeds } from './features/news/feed-poller.ts';
import { createNotices } from './features/notices/notices.ts';
import { createTransfers } from './features/ownership/transfers.ts';
import { createInvitations } from './features/people/invitations.ts';
import { createMembers } from './features/people/members.ts';
import { createOffers } from './features/people/offers.ts';
import { createFlexibleLoads } from './features/planner/flexible-loads.ts';
import { createPlanner } from './features/planner/planner.ts';
import { createPower } from './features/power/power.ts';
import { handleReports } from './features/reports/reports.ts';
import { createAway } from './features/routines/away.ts';
import { createRoutines } from './features/routines/routines.ts';
import { createRuns } from './features/runs/runs.ts';
import { watchSavings } from './features/savings/alerts.ts';
import { createScenarios } from './features/scenarios/scenarios.ts';
import { createTariffs } from './features/tariffs/tariffs.ts';
import type { AlertSender } from './ports/alert-sender.ts';
import type { Runtime } from './runtime/runtime.ts';

export type AlertSenderFactory = (dependencies: { clock: Clock; live: Live }) => AlertSender;

/** Each feature is given those that it depends on, which are all created before it. */
export function createFeatures(runtime: Runtime, createAlertSender: AlertSenderFactory) {
  const live = createLive(runtime);
  const accounts = createAccounts(runtime, { live });
  const access = createAccessControl(runtime, accounts.accessTokens);
  const hubs = createHubs(runtime, { live });
  const hubLink = hubs.link;
  const homes = createHomes(runtime, { accounts, hubs });
  const alertSender = createAlertSender({ clock: runtime.clock, live });
  const notices = createNotices(runtime, { alertSender });

  const devices = createDevices(runtime, { hubLink, live });
  const commands = createCommands(runtime, { hubLink, live });
  const jobs = createJobs(runtime, { hubLink, live, devices });
  const power = createPower(runtime, { hubLink, live, devices });
  handleReports(runtime, { hubLink, live, devices, commands });
  logExternalChanges(runtime, { hubLink, devices, live });
  watchEquipment(runtime, { hubLink, devices, notices });

  const tariffs = createTariffs(runtime, { live });
  const energy = createEnergy(runtime, { hubs, live, homes, devices });
  const imports = createImports(runtime, { live });

  const runs = createRuns(runtime, { commands, devices, notices, live });
  const scenarios = createScenarios(runtime, { runs });
  const routines = createRoutines(runtime, { homes, devices, runs, scenarios, live });
  const away = createAway(runtime, { homes, runs, live });
  const automations = createAutomations(runtime, { homes, devices, runs, scenarios, live });
  handleTriggers(runtime, { automations, away, commands, devices, hubs, notices, power, runs });

  const planner = createPlanner(runtime, { hubLink, live, devices, power, tariffs, away, notices });
  const flexibleLoads = createFlexibleLoads(runtime, { devices, planner });
  watchSavings(runtime, { energy, notices });

  const offers = createOffers(runtime, { live, notices });
  const members = createMembers(runtime, { live, offers });
  const invitations = createInvitations(runtime, { live, members, offers });
  const resets = createResets(runtime, { automations, away, hubs, live, members, runs });
  const deletions = createDeletions(runtime, { accounts, hubs, live, members, runs });
  const transfers = createTransfers(runtime, { live, members, offers, resets });

  pollNewsFeeds(runtime);

  return {
    access,
    accounts,
    automations,
    away,
    commands,
    deletions,
    devices,
    energy,
    flexibleLoads,
    homes,
    hubs,
    imports,
    invitations,
    jobs,
    live,
    members,
    notices,
    power,
    resets,
    routines,
    runs,
    scenarios,
    tariffs,
    transfers,
  };
}

export type Features = ReturnType<typeof createFeatures>;
