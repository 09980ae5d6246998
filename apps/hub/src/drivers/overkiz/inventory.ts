import type { DeviceState } from '@home-energy/core/model/device';
import type { DriverDevice, DriverListener } from '../driver.ts';
import { toDeviceReport } from '../shared/device-report.ts';
import { ENERGY_COUNTER_STATE, getSiblingUrl, mapDevice } from './device-mapping.ts';
import { isReachable, readNumber, readSetpointC } from './device-states.ts';
import type { OverkizDevice, Setup } from './messages.ts';
import { isRtsCover, type RtsCovers } from './rts-covers.ts';

export type Inventory = ReturnType<typeof createInventory>;

/** The box's devices, combined with what the hub assumes about them. Reports each change. */
export function createInventory(listener: DriverListener, rtsCovers: RtsCovers) {
  const assumedStates = new Map<string, DeviceState>();
  let setup: Setup = new Map();

  function getDevice(deviceUrl: string): DriverDevice | undefined {
    const overkizDevice = setup.get(deviceUrl);
    const device = overkizDevice && mapDevice(overkizDevice, setup);
    if (!device) return undefined;
    if (isRtsCover(device)) {
      const cover = rtsCovers.getCover(deviceUrl);
      return {
        ...device,
        state: cover.getState(),
        traits: { ...device.traits, ...cover.getTraits() },
      };
    }
    return { ...device, state: { ...device.state, ...assumedStates.get(deviceUrl) } };
  }

  function listDevices(): DriverDevice[] {
    return [...setup.keys()].flatMap((deviceUrl) => getDevice(deviceUrl) ?? []);
  }

  function clearConfirmedSetpoint(deviceUrl: string) {
    const pendingSetpoint = assumedStates.get(deviceUrl)?.pendingSetpoint;
    if (pendingSetpoint === undefined) return;
    if (pendingSetpoint === getDevice(deviceUrl)?.state.setpoint) assumedStates.delete(deviceUrl);
  }

  function reportDevice(deviceUrl: string) {
    clearConfirmedSetpoint(deviceUrl);
    const device = getDevice(deviceUrl);
    if (device) listener.onDeviceReport(toDeviceReport(device));
  }

  function reportCounter(device: OverkizDevice) {
    const inCounterWh = readNumber(device, ENERGY_COUNTER_STATE);
    if (inCounterWh === undefined || !isReachable(device)) return;
    listener.onMeterSample({ protocol: 'io', address: device.deviceURL, inCounterWh });
  }

  const reportList = () => listener.onDeviceList(listDevices());
  const reportCounters = () => setup.forEach(reportCounter);

  return {
    getDevice,
    getOverkizDevice: (deviceUrl: string) => setup.get(deviceUrl),
    listDevices,
    reportDevice,
    reportList,
    reportCounters,

    replaceSetup(nextSetup: Setup) {
      setup = nextSetup;
      for (const deviceUrl of assumedStates.keys()) clearConfirmedSetpoint(deviceUrl);
      reportList();
      reportCounters();
    },

    updateStates(deviceUrl: string, changedStates: OverkizDevice['states']) {
      const device = setup.get(deviceUrl);
      if (!device) return;
      const previousSetpoint = readSetpointC(device);
      for (const [name, value] of changedStates) device.states.set(name, value);
      // The newest report wins, also when someone has turned the valve to another setpoint.
      if (readSetpointC(device) !== previousSetpoint) assumedStates.delete(deviceUrl);
      reportDevice(deviceUrl);
      if (changedStates.has('core:TemperatureState')) reportDevice(getSiblingUrl(deviceUrl, -1));
      if (changedStates.has(ENERGY_COUNTER_STATE)) reportCounter(device);
    },

    setAvailable(deviceUrl: string, isAvailable: boolean) {
      const device = setup.get(deviceUrl);
      if (!device) return;
      device.available = isAvailable;
      reportDevice(deviceUrl);
    },

    setAssumedState(deviceUrl: string, state: DeviceState) {
      assumedStates.set(deviceUrl, state);
      reportDevice(deviceUrl);
    },
  };
}
