import type { Device } from '@home-energy/core/api/devices';
import type { DeviceJobDraft, JobDraft } from '@home-energy/core/api/jobs';
import { jobRequestSchema, type Gateway, type JobRequest } from '@home-energy/core/model/gateway';
import { mirrorTravelTimes, supportsDeviceJob } from '@home-energy/core/rules/gateways';
import type { Database } from '../../db/database.ts';
import { ApiError, requireFound } from '../../http/api-error.ts';
import { findDevice } from '../devices/queries.ts';

function buildDeviceRequest(draft: DeviceJobDraft, target: Device): JobRequest {
  const { protocol, address, reversed } = target;
  const { deviceId, ...request } = { ...draft, device: { protocol, address } };
  if (reversed && request.type === 'store-favourite') {
    return { ...request, position: 100 - request.position };
  }
  if (reversed && request.type === 'travel-times') {
    return { ...request, travelTimes: mirrorTravelTimes(request.travelTimes) };
  }
  return request;
}

function requireOnlineGateway(gateways: Gateway[], gatewayId: string): Gateway {
  const gateway = gateways.find(({ id }) => id === gatewayId);
  if (gateway?.online) return gateway;
  throw new ApiError('gateway-unreachable', `Gateway "${gatewayId}" is not online`);
}

function requireSupport(isSupported: boolean, { type }: JobDraft): void {
  if (!isSupported) throw new ApiError('unsupported-job', `Job type "${type}" is not supported`);
}

/** Checks a draft against the home's devices and gateways, and words it for the hub. */
export async function resolveJobDraft(
  db: Database,
  homeId: string,
  gateways: Gateway[],
  draft: JobDraft,
): Promise<{ gatewayId: string; request: JobRequest }> {
  if ('gatewayId' in draft) {
    const gateway = requireOnlineGateway(gateways, draft.gatewayId);
    requireSupport(gateway.jobTypes.includes(draft.type), draft);
    return { gatewayId: gateway.id, request: jobRequestSchema.parse(draft) };
  }
  const device = requireFound(await findDevice(db, homeId, draft.deviceId), 'deviceId');
  const gateway = requireOnlineGateway(gateways, device.gatewayId);
  requireSupport(supportsDeviceJob(gateway, device, draft.type), draft);
  return { gatewayId: gateway.id, request: buildDeviceRequest(draft, device) };
}
