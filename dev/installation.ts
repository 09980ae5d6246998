import { startInterval } from '@home-energy/core/clock';
import { SECOND_MS } from '@home-energy/core/durations';
import { registerHub, type HubCredentials } from '@home-energy/server/features/hubs/register-hub';
import { getAmbientPower } from './demo/energy-profile.ts';
import type { DevContext } from './dev-context.ts';
import { createFakeHub } from './fake-hub/fake-hub.ts';
import { createEquipment, type Equipment } from './simulator/equipment.ts';
import type { AmbientPower } from './simulator/meters.ts';
import type { DeviceSpec } from './simulator/models.ts';
import type { SimulatedDevice } from './simulator/simulated-device.ts';

const AMBIENT_POWER_INTERVAL_MS = 5 * SECOND_MS;
/** Long enough to see each step of a job in the app. */
const JOB_STEP_DURATION_MS = 2 * SECOND_MS;

/** Null leaves that power to the demo profile. */
type PowerOverrides = Record<keyof AmbientPower, number | null>;

export type Installation = Awaited<ReturnType<typeof startInstallation>>;

async function ensureCredentials({ app, store }: DevContext, label: string) {
  const key = `credentials:${label}`;
  const credentials =
    (await store.readValue<HubCredentials>(key)) ??
    (await registerHub(app.runtime.db, app.runtime.clock.nowMs()));
  await store.writeValue(key, credentials);
  return credentials;
}

function toCurrentSpec(device: SimulatedDevice): DeviceSpec {
  // These two depend on timers, which a restart loses.
  const { motion, pendingSetpoint, ...state } = device.getState();
  return { ...device.spec, state, traits: device.getListEntry().traits, paired: device.isPaired() };
}

/** Equipment whose devices keep their state and pairing between starts. */
async function loadEquipment(
  { app, store }: DevContext,
  label: string,
  initialSpecs: readonly DeviceSpec[],
): Promise<Equipment> {
  const key = `devices:${label}`;
  const storedSpecs = (await store.readValue<DeviceSpec[]>(key)) ?? [];
  const specsByName = new Map([...initialSpecs, ...storedSpecs].map((spec) => [spec.name, spec]));
  const equipment = createEquipment(app.runtime.clock, [...specsByName.values()]);
  equipment.jobSettings.stepDurationMs = JOB_STEP_DURATION_MS;

  equipment.events.on('change', ({ type }) => {
    if (type === 'power') return;
    const specs = equipment.listDevices().map(toCurrentSpec);
    void app.runtime.supervisor.runInBackground('store devices', () =>
      store.writeValue(key, specs),
    );
  });
  return equipment;
}

/** A connected fake hub with its equipment. The same `label` gives the same hub at each start. */
export async function startInstallation(
  context: DevContext,
  label: string,
  devices: readonly DeviceSpec[],
) {
  const { serverUrl } = context;
  const { clock, log } = context.app.runtime;
  const { serial, secret, claimCode } = await ensureCredentials(context, label);
  const equipment = await loadEquipment(context, label, devices);
  const hub = createFakeHub({ serverUrl, serial, secret, clock, log, equipment });
  const powerOverrides: PowerOverrides = { solarW: null, baseLoadW: null };

  function updateAmbientPower() {
    const profile = getAmbientPower(clock.nowMs());
    equipment.setAmbientPower({
      solarW: powerOverrides.solarW ?? profile.solarW,
      baseLoadW: powerOverrides.baseLoadW ?? profile.baseLoadW,
    });
  }

  updateAmbientPower();
  await hub.start();
  const stopUpdates = startInterval(clock, AMBIENT_POWER_INTERVAL_MS, updateAmbientPower);

  return {
    label,
    serial,
    claimCode,
    hub,
    equipment,
    powerOverrides,
    overridePower(overrides: Partial<PowerOverrides>) {
      Object.assign(powerOverrides, overrides);
      updateAmbientPower();
    },
    async stop() {
      stopUpdates();
      await hub.dispose();
    },
  };
}
