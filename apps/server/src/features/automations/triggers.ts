import type { Runtime } from '../../runtime/runtime.ts';
import type { Commands } from '../commands/commands.ts';
import type { Devices } from '../devices/devices.ts';
import type { Hubs } from '../hubs/hubs.ts';
import type { Notices } from '../notices/notices.ts';
import type { Power } from '../power/power.ts';
import type { Away } from '../routines/away.ts';
import type { Runs } from '../runs/runs.ts';
import { createAutomationLauncher } from './automation-launcher.ts';
import { createAutomationSchedule } from './automation-schedule.ts';
import type { Automations } from './automations.ts';
import { createMonitors } from './monitors.ts';
import { createPhaseStore } from './phase-store.ts';

interface Dependencies {
  automations: Automations;
  away: Away;
  commands: Commands;
  devices: Devices;
  hubs: Hubs;
  notices: Notices;
  power: Power;
  runs: Runs;
}

/** Runs each automation in the process that owns its home, which alone knows the live power. */
export function handleTriggers(runtime: Runtime, dependencies: Dependencies): void {
  const { automations, away, commands, devices, hubs, power } = dependencies;
  const hubLink = hubs.link;
  const launcher = createAutomationLauncher(runtime, dependencies);
  const phases = createPhaseStore(runtime);
  const monitors = createMonitors(runtime, {
    hubLink,
    devices,
    commands,
    power,
    phases,
    onFired: launcher.launchOnChange,
  });

  const schedule = createAutomationSchedule(runtime, { hubs, power, launcher });

  const reloadAtOwner = hubLink.defineOwnerChannel('automations', ({ homeId }) => {
    schedule.checkDueTimes();
    return monitors.reloadRules(homeId);
  });
  automations.onChanged(({ homeId }) => {
    schedule.checkDueTimes();
    reloadAtOwner(homeId);
  });
  away.onChanged(({ homeId }) => reloadAtOwner(homeId));
}
