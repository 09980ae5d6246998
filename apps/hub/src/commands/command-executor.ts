import type { Clock } from '@home-energy/core/clock';
import { KINDS_BY_COMMAND, type DeviceCommand } from '@home-energy/core/model/command';
import type { DeviceAddress } from '@home-energy/core/model/device';
import type { Logger } from 'pino';
import type { CommandContext, CommandResult } from '../drivers/driver.ts';
import type { DeviceRegistry } from '../gateways/device-registry.ts';
import type { GatewayRegistry } from '../gateways/gateway-registry.ts';
import { commandResultSchema } from './command-result.ts';

interface CommandExecutorDependencies {
  devices: DeviceRegistry;
  gateways: GatewayRegistry;
  clock: Clock;
  log: Logger;
}

interface ExecutionOptions extends Omit<CommandContext, 'signal'> {
  expiresAtMs: number;
}

export type CommandExecutor = ReturnType<typeof createCommandExecutor>;

/** Hands commands to drivers. It knows nothing of the server, so local logic can use it too. */
export function createCommandExecutor(dependencies: CommandExecutorDependencies) {
  const { devices, gateways, clock, log } = dependencies;
  const runningCommands = new Set<AbortController>();

  async function callDriver(
    address: DeviceAddress,
    command: DeviceCommand,
    context: CommandContext,
  ): Promise<CommandResult> {
    const device = devices.findDevice(address);
    const driver = device && gateways.findOnlineDriver(device.gatewayId);
    if (!driver || !device.reachable) return { status: 'failed', reason: 'device-unreachable' };
    if (!driver.executeCommand || !KINDS_BY_COMMAND[command.command].includes(device.kind)) {
      return { status: 'failed', reason: 'unsupported' };
    }
    try {
      return commandResultSchema.parse(await driver.executeCommand(address, command, context));
    } catch (error) {
      if (!context.signal.aborted) {
        log.error({ err: error, gatewayId: device.gatewayId }, 'The driver failed on a command');
      }
      return { status: 'failed', reason: 'gateway-error' };
    }
  }

  /** Never rejects. Resolves to undefined when the command expires unanswered. */
  async function executeCommand(
    address: DeviceAddress,
    command: DeviceCommand,
    { expiresAtMs, ...context }: ExecutionOptions,
  ): Promise<CommandResult | undefined> {
    const remainingMs = expiresAtMs - clock.nowMs();
    if (remainingMs <= 0) return { status: 'failed', reason: 'expired' };

    const controller = new AbortController();
    const { signal } = controller;
    const cancelExpiry = clock.setTimer(remainingMs, () => controller.abort());
    const expiry = new Promise<undefined>((resolve) => {
      signal.addEventListener('abort', () => resolve(undefined));
    });
    runningCommands.add(controller);
    const result = await Promise.race([
      expiry,
      callDriver(address, command, { ...context, signal }),
    ]);
    runningCommands.delete(controller);
    cancelExpiry();
    return result;
  }

  function abortCommands() {
    for (const controller of runningCommands) controller.abort();
  }

  return { executeCommand, abortCommands };
}
