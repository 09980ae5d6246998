import type { DevContext } from '../dev-context.ts';
import { ensureHome, runSeeds } from '../dev-home.ts';
import { startInstallation, type Installation } from '../installation.ts';
import { fillHistoryGap } from './history.ts';
import { DEMO_HOME, DEMO_LAYOUT } from './layout.ts';
import { DEMO_SEEDS } from './seeds/index.ts';

export async function startDemoHome(context: DevContext): Promise<Installation> {
  const installation = await startInstallation(context, DEMO_HOME.name, DEMO_LAYOUT.devices);
  const home = await ensureHome(context, installation, DEMO_HOME);
  await fillHistoryGap(home);
  await runSeeds(home, DEMO_SEEDS);
  return installation;
}
