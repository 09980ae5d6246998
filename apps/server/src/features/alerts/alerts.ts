import type { HubLink } from '../../ports/hub-link.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Devices } from '../devices/devices.ts';
import type { Notices } from '../notices/notices.ts';
import { createAlertMails } from './alert-mails.ts';
import { watchHubOutages } from './hub-outages.ts';
import { watchKeepOnDevices } from './keep-on-devices.ts';
import { watchSilentDevices } from './silent-devices.ts';

/** Tells households about trouble with their equipment. */
export function watchEquipment(
  runtime: Runtime,
  dependencies: { hubLink: HubLink; devices: Devices; notices: Notices },
): void {
  const mailOwner = createAlertMails(runtime);
  watchHubOutages(runtime, { ...dependencies, mailOwner });
  watchKeepOnDevices(runtime, { ...dependencies, mailOwner });
  watchSilentDevices(runtime, dependencies);
}
