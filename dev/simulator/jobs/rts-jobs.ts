import type { CoverType } from '@home-energy/core/model/device';
import type { JobResult } from '@home-energy/core/model/gateway';
import { createUniqueName, toNameKey } from '@home-energy/core/model/names';
import type { JobContext, JobHandlers } from '@home-energy/hub/drivers/driver';
import type { Equipment } from '../equipment.ts';
import type { SimulatedDevice } from '../simulated-device.ts';
import type { SimulatedGateway } from '../simulated-gateway.ts';

function addUnpairedCover(equipment: Equipment, coverType: CoverType): SimulatedDevice {
  const takenNameKeys = new Set(equipment.listDevices().map(({ spec }) => toNameKey(spec.name)));
  return equipment.addDevice({
    name: createUniqueName(`RTS ${coverType}`, takenNameKeys),
    model: 'rts-shutter',
    traits: { defaultCoverType: coverType },
    paired: false,
  });
}

/** The gateway cannot detect a motor, so pairing succeeds whenever the user says that it jogged. */
async function pairCover(
  gateway: SimulatedGateway,
  coverType: CoverType,
  { askUser }: JobContext,
): Promise<JobResult> {
  let hasJogged = false;
  while (!hasJogged) {
    await askUser('prog-pressed');
    hasJogged = (await askUser('jogged')).jogged;
  }
  const { travelTimes } = await askUser('travel-times');

  const cover =
    gateway.listDiscoverableDevices()[0] ?? addUnpairedCover(gateway.equipment, coverType);
  cover.setTravelTimes(travelTimes);
  cover.setPaired(true);
  return { status: 'succeeded', found: [cover.address] };
}

export function createRtsJobs(gateway: SimulatedGateway): JobHandlers {
  return {
    'rts-pairing': ({ coverType }, context) =>
      gateway.runJob(context.signal, () => pairCover(gateway, coverType, context)),
    'travel-times': (request, { signal }) =>
      gateway.runDeviceJob(request, signal, (cover) => cover.setTravelTimes(request.travelTimes)),
    'store-favourite': (request, { signal }) =>
      gateway.runDeviceJob(request, signal, (cover) => cover.storeFavourite(request.position)),
    remove: (request, { signal }) =>
      gateway.runDeviceJob(request, signal, (cover) => cover.setPaired(false)),
  };
}
