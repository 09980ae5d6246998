import path from 'node:path';
import staticFiles from '@fastify/static';
import { isLoopbackHostname } from '@home-energy/core/loopback';
import { deviceStateSchema, PROTOCOLS, protocolSchema } from '@home-energy/core/model/device';
import { fastify } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Installation } from '../installation.ts';
import type { ReceivedMail } from '../mailbox.ts';
import { REFUSALS } from '../simulator/actuators/actuator.ts';
import type { SimulatedDevice } from '../simulator/simulated-device.ts';

interface ControlServerOptions {
  appUrl: string;
  installations: readonly Installation[];
  mails: readonly ReceivedMail[];
}

const powerOverrideSchema = z.number().min(0).max(20_000).nullable();
const hubParamsSchema = z.object({ serial: z.string() });

const hubChangeSchema = {
  params: hubParamsSchema,
  body: z
    .object({
      isLinkCut: z.boolean(),
      dropsAcks: z.boolean(),
      gateway: z.object({ protocol: protocolSchema, isOnline: z.boolean() }),
      solarW: powerOverrideSchema,
      baseLoadW: powerOverrideSchema,
    })
    .partial(),
};

const deviceChangeSchema = {
  params: hubParamsSchema.extend({ name: z.string() }),
  body: z
    .object({
      state: deviceStateSchema,
      isUnplugged: z.boolean(),
      isPaired: z.boolean(),
      refusal: z.enum(REFUSALS).nullable(),
    })
    .partial(),
};

function describeDevice(device: SimulatedDevice) {
  return {
    ...device.faults,
    name: device.spec.name,
    model: `${device.model.protocol} ${device.model.kind}`,
    state: device.getState(),
    isPaired: device.isPaired(),
    drawW: device.getDrawW(),
    lastCommand: device.receivedCommands.at(-1),
    possibleRefusals: device.model.kind === 'cover' ? REFUSALS : [],
  };
}

function describeInstallation(installation: Installation) {
  const { label, serial, claimCode, hub, equipment, powerOverrides } = installation;
  return {
    ...hub.getFaults(),
    ...powerOverrides,
    label,
    serial,
    claimCode,
    ambientPower: equipment.getAmbientPower(),
    gateways: PROTOCOLS.map((protocol) => ({
      protocol,
      isOnline: equipment.isGatewayOnline(protocol),
    })),
    devices: equipment.listDevices().map(describeDevice),
  };
}

/** Serves the control page. Each of its API routes answers with the whole new state. */
export async function createControlServer({ appUrl, installations, mails }: ControlServerOptions) {
  const http = fastify()
    .setValidatorCompiler(validatorCompiler)
    .withTypeProvider<ZodTypeProvider>();
  const getState = () => ({ appUrl, mails, hubs: installations.map(describeInstallation) });

  function getInstallation(serial: string): Installation {
    const installation = installations.find((candidate) => candidate.serial === serial);
    if (!installation) throw new Error(`No simulated hub has the serial "${serial}"`);
    return installation;
  }

  // The mailbox holds sign-in links, which a web site must not reach by DNS rebinding.
  http.addHook('onRequest', async ({ hostname }, reply) => {
    if (!isLoopbackHostname(hostname)) await reply.code(403).send();
  });
  await http.register(staticFiles, { root: path.join(import.meta.dirname, 'public') });

  http.get('/api/state', getState);

  http.patch('/api/hubs/:serial', { schema: hubChangeSchema }, async ({ params, body }) => {
    const { isLinkCut, dropsAcks, gateway, ...powerOverrides } = body;
    const { hub, equipment, overridePower } = getInstallation(params.serial);
    overridePower(powerOverrides);
    if (gateway) equipment.setGatewayOnline(gateway.protocol, gateway.isOnline);
    if (dropsAcks !== undefined) hub.setDropsAcks(dropsAcks);
    if (isLinkCut === true) hub.cutLink();
    if (isLinkCut === false) await hub.restoreLink();
    return getState();
  });

  http.post(
    '/api/hubs/:serial/restart',
    { schema: { params: hubParamsSchema } },
    async ({ params }) => {
      await getInstallation(params.serial).hub.restart();
      return getState();
    },
  );

  http.patch('/api/hubs/:serial/devices/:name', { schema: deviceChangeSchema }, (request) => {
    const { state, isUnplugged, isPaired, refusal } = request.body;
    const device = getInstallation(request.params.serial).equipment.getDevice(request.params.name);
    if (state !== undefined) device.setState(state);
    if (isUnplugged !== undefined) device.setUnplugged(isUnplugged);
    if (isPaired !== undefined) device.setPaired(isPaired);
    if (refusal !== undefined) device.setRefusal(refusal);
    return getState();
  });

  return http;
}
