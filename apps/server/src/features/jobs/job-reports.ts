import { listFoundAddresses, type DeviceJobDraft } from '@home-energy/core/api/jobs';
import { toAddressKey, type DeviceAddress } from '@home-energy/core/model/device';
import type { JobProgress, JobResult } from '@home-energy/core/model/gateway';
import { isPairingJob, isSearchJob, listUnitChannels } from '@home-energy/core/rules/gateways';
import type { Database } from '../../db/database.ts';
import { runAfterCommit, runTransaction } from '../../db/transaction.ts';
import type { HubConnection, HubLink } from '../../ports/hub-link.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { omitDismissedDevices } from '../devices/deleted-devices.ts';
import type { Devices } from '../devices/devices.ts';
import { findDevice, listDevices } from '../devices/queries.ts';
import { lockHome } from '../homes/queries.ts';
import type { Live } from '../live/live.ts';
import { buildJobDeletion, selectJobs } from './queries.ts';
import type { JobRow } from './tables.ts';

export interface JobDependencies {
  hubLink: HubLink;
  live: Live;
  devices: Devices;
}

type JobReport = { progress: JobProgress } | { result: JobResult };

/** Each report repeats the earlier finds, which must not restore a device deleted in between. */
function listNewAddresses(previous: JobRow, current: JobRow): DeviceAddress[] {
  const previousKeys = new Set(listFoundAddresses(previous).map(toAddressKey));
  return listFoundAddresses(current).filter((address) => !previousKeys.has(toAddressKey(address)));
}

/** Adding one device must not bring back every other that the household has deleted. */
async function filterSearchResult(db: Database, { homeId, draft }: JobRow, report: JobReport) {
  const includesDeleted = 'includesDeleted' in draft && draft.includesDeleted;
  if (!isSearchJob(draft.type) || includesDeleted) return report;
  if (!('result' in report) || report.result.status !== 'succeeded') return report;
  const found = await omitDismissedDevices(db, homeId, report.result.found ?? []);
  return { result: { ...report.result, found } };
}

/** Stores the hub's progress and results, with their effects on the home's devices. */
export function handleJobReports({ db }: Runtime, { hubLink, live, devices }: JobDependencies) {
  async function applySuccess(transaction: Database, homeId: string, draft: DeviceJobDraft) {
    const device = await findDevice(transaction, homeId, draft.deviceId);
    if (!device) return;
    if (draft.type === 'store-favourite') {
      const changes = { favouritePosition: draft.position };
      await devices.updateDevice(transaction, homeId, device.id, changes);
    } else if (draft.type === 'remove') {
      const channels = listUnitChannels(device, await listDevices(transaction, homeId));
      for (const { id } of channels) await devices.deleteDevice(transaction, homeId, id);
    }
  }

  /** The hub's result replaces the server's: a job can succeed just before its cancellation. */
  function storeReport(connection: HubConnection, jobId: string, report: JobReport) {
    const { homeId, connectionNumber } = connection;
    return runTransaction(db, async (transaction) => {
      await lockHome(transaction, homeId);
      const previous = await selectJobs(transaction, homeId)
        .where((eb) => eb.and({ id: jobId, connectionNumber }))
        .forUpdate()
        .executeTakeFirst();
      if (!previous || previous.result?.status === 'succeeded') return;

      const current = { ...previous, ...(await filterSearchResult(transaction, previous, report)) };
      const { draft, progress, result } = current;
      await transaction
        .updateTable('jobs')
        .set({ progress: JSON.stringify(progress), result: result && JSON.stringify(result) })
        .where('id', '=', jobId)
        .execute();

      if (result?.status === 'succeeded') {
        await buildJobDeletion(transaction, current).where('id', '!=', jobId).execute();
      }
      if (isPairingJob(draft.type)) {
        await devices.restoreDevices(transaction, homeId, listNewAddresses(previous, current));
      } else if ('deviceId' in draft && result?.status === 'succeeded') {
        await applySuccess(transaction, homeId, draft);
      }
      runAfterCommit(transaction, () => live.publishChange(homeId, ['jobs', 'devices']));
    });
  }

  // Exclusive, so that the device list that precedes a find is stored before the app hears of it.
  hubLink.handleMessage('job-progress', 'exclusive', (connection, { jobId, progress }) =>
    storeReport(connection, jobId, { progress }),
  );
  hubLink.handleMessage('job-result', 'exclusive', (connection, { jobId, result }) =>
    storeReport(connection, jobId, { result }),
  );
}
