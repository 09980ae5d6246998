import type { Clock } from '@home-energy/core/clock';
import { HOUR_MS } from '@home-energy/core/durations';
import type { MeterSample } from '@home-energy/hub/drivers/driver';
import type { SimulatedDevice } from './simulated-device.ts';

// A real counter is never zero when a hub first reads it.
const INITIAL_COUNTER_WH = 100_000;

/** The power that no simulated device controls. */
export interface AmbientPower {
  solarW: number;
  baseLoadW: number;
}

interface MeterRegisters {
  powerW: number;
  inCounterWh: number;
  outCounterWh: number;
}

export interface Meters {
  /** Books the energy since the previous call, then takes the new power. Call it on any change. */
  updateRegisters(devices: SimulatedDevice[], ambientPower: AmbientPower): void;
  /** Undefined for a device that does not meter. */
  readSample(device: SimulatedDevice): MeterSample | undefined;
}

export function createMeters(clock: Clock): Meters {
  const registersByDevice = new Map<SimulatedDevice, MeterRegisters>();
  let updatedAtMs = clock.nowMs();

  return {
    updateRegisters(devices, { solarW, baseLoadW }) {
      const elapsedHours = (clock.nowMs() - updatedAtMs) / HOUR_MS;
      updatedAtMs = clock.nowMs();
      const loadW = devices.reduce((sumW, device) => sumW + device.getDrawW(), baseLoadW);
      const powerWByCircuit = { load: loadW, solar: solarW, grid: loadW - solarW };

      for (const device of devices.filter(({ model }) => model.traits?.metering)) {
        const { circuit } = device.model;
        const {
          powerW = 0,
          inCounterWh = INITIAL_COUNTER_WH,
          outCounterWh = INITIAL_COUNTER_WH,
        } = registersByDevice.get(device) ?? {};
        registersByDevice.set(device, {
          powerW: circuit ? powerWByCircuit[circuit] : device.getDrawW(),
          inCounterWh: inCounterWh + Math.max(0, powerW) * elapsedHours,
          outCounterWh: outCounterWh + Math.max(0, -powerW) * elapsedHours,
        });
      }
    },
    readSample(device) {
      const registers = registersByDevice.get(device);
      if (!registers) return undefined;
      const { outCounterWh, ...forwardRegisters } = registers;
      const hasReverseCounter = device.model.circuit === 'grid';
      return { ...device.address, ...(hasReverseCounter ? registers : forwardRegisters) };
    },
  };
}
