import type { Device } from '@home-energy/core/api/devices';
import type { Gateway } from '@home-energy/core/model/gateway';
import type { JobController } from '../devices/jobs/use-job.ts';

export interface FlowProps {
  gateway: Gateway;
  controller: JobController;
  foundDevices: Device[];
  /** The job ran to its end, and there is nothing new to name. */
  hasFoundNothing: boolean;
}
