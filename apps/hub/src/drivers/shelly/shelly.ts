import { SECOND_MS } from '@home-energy/core/durations';
import type { Driver, DriverContext, DriverDevice, GatewayType } from '../driver.ts';
import { createConnectionLoop } from '../shared/connection-loop.ts';
import { runInTemporaryScope, type ConnectionScope } from '../shared/connection-scope.ts';
import { createFoundResult } from '../shared/job-results.ts';
import {
  createShellyApi,
  shellySettingsSchema,
  type MeterInfo,
  type ShellySettings,
} from './api.ts';
import type { Channel } from './channels.ts';
import { createNetCounters } from './net-counters.ts';

const LABEL = 'Shelly EM';
const POLL_INTERVAL_MS = 2 * SECOND_MS;

function toAddress(info: MeterInfo, channel: Channel): string {
  return `${info.mac}/${channel.key}`;
}

function toDriverDevice(info: MeterInfo, channel: Channel): DriverDevice {
  const unitName = info.name || LABEL;
  return {
    protocol: 'lan',
    address: toAddress(info, channel),
    kind: 'meter',
    name: channel.isThreePhase ? unitName : `${unitName} ${channel.index + 1}`,
    traits: { model: info.model, unitAddress: info.mac, metering: true },
    state: {},
    reachable: true,
  };
}

function createDriver(settings: ShellySettings, context: DriverContext): Driver {
  const { listener } = context;
  const netCounters = createNetCounters(context);

  function reportSample(address: string, channel: Channel) {
    const { powerW, inCounterWh, outCounterWh } = channel;
    const counters = channel.isThreePhase
      ? netCounters.addSample(address, channel)
      : { inCounterWh, outCounterWh };
    listener.onMeterSample({ protocol: 'lan', address, powerW, ...counters });
  }

  async function openSession(scope: ConnectionScope) {
    const api = createShellyApi(settings, scope);
    const info = await api.readInfo();
    let listedKeys = '';

    async function pollMeter() {
      const channels = await api.readChannels();
      const devices = channels.map((channel) => toDriverDevice(info, channel));
      // A 3EM can be switched between one three-phase channel and three clamps.
      const keys = channels.map(({ key }) => key).join();
      if (keys !== listedKeys) listener.onDeviceList(devices);
      listedKeys = keys;
      for (const channel of channels) reportSample(toAddress(info, channel), channel);
      return devices;
    }

    await pollMeter();
    scope.startPolling(POLL_INTERVAL_MS, pollMeter);
    return { pollMeter };
  }

  const loop = createConnectionLoop(context, openSession);
  return {
    label: LABEL,
    protocols: ['lan'],
    start: loop.start,
    stop: loop.stop,
    jobs: {
      rescan: (_request, { signal }) =>
        loop.runJob(signal, async (session) => createFoundResult(await session.pollMeter())),
    },
  };
}

export const shellyGatewayType: GatewayType<ShellySettings> = {
  createSettingsSchema: () => shellySettingsSchema,
  createDriver,
  checkConnection: (settings, signal) =>
    runInTemporaryScope(signal, async (scope) => {
      const api = createShellyApi(settings, scope);
      const info = await api.readInfo();
      return (await api.readChannels()).map((channel) => toDriverDevice(info, channel));
    }),
};
