import { MINUTE_MS } from '@home-energy/core/durations';
import { createAddressPool } from '@home-energy/hub/drivers/espsomfy/address-pool';
import { createRtsCovers } from '@home-energy/hub/drivers/overkiz/rts-covers';
import { createNetCounters } from '@home-energy/hub/drivers/shelly/net-counters';
import { createDriverStorage } from '@home-energy/hub/gateways/driver-storage';
import { pino } from 'pino';
import { createTestClock } from '../support/test-clock.ts';

const COVER_URL = 'rts://1234-5678-9012/16711680';
const REMOTE_ADDRESS = 4711;
const METER_ADDRESS = 'shellypro3em-0/em:0';
const METER_SAMPLE = { powerW: 6000, inCounterWh: 5000, outCounterWh: 2000 };

/** Every part of a driver that uses `DriverStorage`. */
function openGatewayState(stateDirectory: string) {
  const clock = createTestClock();
  const buildContext = (gatewayId: string) => ({
    clock,
    storage: createDriverStorage(stateDirectory, gatewayId, pino()),
  });
  return {
    clock,
    addressPool: createAddressPool(buildContext('espsomfy').storage),
    netCounters: createNetCounters(buildContext('panel meter')),
    rtsCovers: createRtsCovers(buildContext('overkiz'), {
      transmitButton: async () => ({ status: 'acked' }),
      onStateChange() {},
    }),
  };
}

export async function writeGatewayState(stateDirectory: string) {
  const { clock, addressPool, netCounters, rtsCovers } = openGatewayState(stateDirectory);
  addressPool.reserveAddress(REMOTE_ADDRESS);

  netCounters.addSample(METER_ADDRESS, METER_SAMPLE);
  await clock.advanceBy(MINUTE_MS);
  netCounters.addSample(METER_ADDRESS, METER_SAMPLE);

  const cover = rtsCovers.getCover(COVER_URL);
  await cover.executeCommand({ command: 'open' }, {});
  cover.setTravelTimes({ openSeconds: 25, closeSeconds: 20 });
  rtsCovers.stop();
}

/** What the drivers do with their stored state. It changes the files. */
export function readGatewayState(stateDirectory: string) {
  const { addressPool, netCounters, rtsCovers } = openGatewayState(stateDirectory);
  const cover = rtsCovers.getCover(COVER_URL);
  return {
    nextRemoteAddress: addressPool.allocateAddress(REMOTE_ADDRESS),
    netCounters: netCounters.addSample(METER_ADDRESS, METER_SAMPLE),
    cover: { ...cover.getState(), ...cover.getTraits() },
  };
}
