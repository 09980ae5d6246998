import type { Clock } from '@home-energy/core/clock';
import { toAddressKey, type DeviceAddress } from '@home-energy/core/model/device';
import { computeLivePower } from '@home-energy/core/rules/live-power';
import type { ControllerSample } from '@home-energy/core/rules/planner/controller';
import type { RelaySample } from '@home-energy/core/rules/planner/controller-state';
import type { HomeMeter, LoadSettings } from '@home-energy/core/rules/planner/hub-plan';
import type { MeterSample } from '../drivers/driver.ts';
import type { DeviceRegistry } from '../gateways/device-registry.ts';
import { getPowerValidityMs } from '../metering/meter.ts';

/** Reads the meters and relays as the controller takes them. */
export function createHomeSampler({ devices, clock }: { devices: DeviceRegistry; clock: Clock }) {
  const readingsByKey = new Map<string, { powerW: number; expiresAtMs: number }>();
  /** The meters that have reported since the previous `takeSample`. */
  const updatedKeys = new Set<string>();

  function readPowerW(address: DeviceAddress): number | undefined {
    const reading = readingsByKey.get(toAddressKey(address));
    return reading && reading.expiresAtMs > clock.monotonicMs() ? reading.powerW : undefined;
  }

  function readRelays(loads: readonly LoadSettings[]) {
    const relays: Record<string, RelaySample> = {};
    for (const load of loads) {
      const device = devices.findDevice(load);
      if (!device?.reachable || device.state.on === undefined) continue;
      const powerW = load.isMetered ? readPowerW(load) : undefined;
      relays[load.loadId] = { isOn: device.state.on, powerW };
    }
    return relays;
  }

  function takeSample(
    meters: readonly HomeMeter[],
    loads: readonly LoadSettings[],
  ): ControllerSample {
    const gridMeters = meters.filter(({ role }) => role === 'grid');
    const sources = (gridMeters.length > 0 ? gridMeters : meters).map((meter) => ({
      deviceId: toAddressKey(meter),
      role: meter.role,
      powerW: readPowerW(meter) ?? null,
    }));
    const isGridRepeated = !sources.some(({ deviceId }) => updatedKeys.has(deviceId));
    updatedKeys.clear();
    const { gridW } = computeLivePower(sources);
    return { nowMs: clock.nowMs(), gridW, isGridRepeated, relays: readRelays(loads) };
  }

  return {
    takeSample,
    recordReading({ powerW, ...address }: MeterSample) {
      if (powerW === undefined) return;
      const expiresAtMs = clock.monotonicMs() + getPowerValidityMs(powerW);
      readingsByKey.set(toAddressKey(address), { powerW, expiresAtMs });
      updatedKeys.add(toAddressKey(address));
    },
    removeMeter: (address: DeviceAddress) => void readingsByKey.delete(toAddressKey(address)),
  };
}
