import { DAY_MS } from '@home-energy/core/durations';
import { generateHistory } from '../../dev/demo/history.ts';
import { DEMO_COORDINATES, DEMO_HOME, DEMO_LAYOUT } from '../../dev/demo/layout.ts';
import { DEMO_SEEDS } from '../../dev/demo/seeds/index.ts';
import type { DevHome } from '../../dev/dev-home.ts';
import { startTestSystem, type TestSystemOptions } from './test-system.ts';

const HISTORY_DURATION_MS = 15 * DAY_MS;

/** A test system with the demo home's equipment, people, rules, news and recent history. */
export async function startDemoSystem(
  options: TestSystemOptions = {},
  startSystem = startTestSystem,
) {
  const system = await startSystem({
    ...DEMO_LAYOUT,
    home: { ...DEMO_HOME, coordinates: DEMO_COORDINATES },
    ambientPower: { baseLoadW: 400, solarW: 900 },
    ...options,
  });
  const endMs = system.clock.nowMs();
  await system.hub.uploadHistory(generateHistory({ startMs: endMs - HISTORY_DURATION_MS, endMs }));

  const home = {
    app: system.server.getApp(),
    call: system.owner.call,
    params: system.params,
    getDeviceId: (name) => system.deviceIds[name],
  } as DevHome;
  // `startTestSystem` has applied the layout.
  const { layout, ...remainingSeeds } = DEMO_SEEDS;
  for (const seedHome of Object.values(remainingSeeds)) await seedHome(home);
  return system;
}
