import type { Devices } from '../devices/devices.ts';
import type { Homes } from '../homes/homes.ts';
import type { Live } from '../live/live.ts';
import type { Runs } from '../runs/runs.ts';
import type { Scenarios } from './scenarios.ts';

/** Automations and routines both start runs, and follow the home, devices and scenario they use. */
export interface RuleDependencies {
  homes: Homes;
  devices: Devices;
  runs: Runs;
  scenarios: Scenarios;
  live: Live;
}
