import type { Clock } from '@home-energy/core/clock';
import type { ServerMessageOf } from '@home-energy/core/hub-protocol/to-hub';
import type { Logger } from 'pino';
import type { DeviceRegistry } from '../gateways/device-registry.ts';
import type { SendMessage } from '../link/server-link.ts';
import { createEnergyRecorder } from './energy-recorder.ts';
import { createMeasurementStore } from './measurement-store.ts';
import { createMeasurementUploader } from './measurement-uploader.ts';
import { createPowerPublisher } from './power-publisher.ts';

interface MeteringDependencies {
  devices: DeviceRegistry;
  stateDirectory: string;
  send: SendMessage;
  clock: Clock;
  log: Logger;
}

/** Carries meter samples to the server, as live power and as measurements. */
export function createMetering(dependencies: MeteringDependencies) {
  const { devices, stateDirectory, send, clock, log } = dependencies;
  const store = createMeasurementStore(stateDirectory, log);
  const uploader = createMeasurementUploader({ store, send, clock });
  const recorder = createEnergyRecorder({ store, clock, log, onCommit: uploader.uploadNextBatch });
  const power = createPowerPublisher({ send, clock });

  devices.events.on('meterSample', recorder.recordSample);
  devices.events.on('meterSample', power.recordSample);
  devices.events.on('meterLoss', recorder.recordMeterLoss);
  devices.events.on('meterLoss', power.removeMeter);

  return {
    start: recorder.loadMeters,
    handleWelcome({ epoch, claimed }: ServerMessageOf<'welcome'>) {
      power.publishSamples();
      recorder.setEpoch(epoch, claimed);
      uploader.resume();
    },
    handleDisconnect: uploader.pause,
    confirmBatch: uploader.confirmBatch,
    stop() {
      power.stop();
      recorder.stop();
    },
  };
}
