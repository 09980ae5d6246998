import type { DeviceCommand, FailureReason } from '@home-energy/core/model/command';
import type { DeviceState } from '@home-energy/core/model/device';
import type { CommandContext, CommandResult, DriverDevice } from '../driver.ts';
import { createCommandOutcome, createFailure } from '../shared/command-outcome.ts';
import { getCommandProgress, mapCommand } from './command-mapping.ts';
import type { Action } from './execution-tracker.ts';
import type { Inventory } from './inventory.ts';
import type { OverkizSession } from './session.ts';

function getAckStage({ protocol, kind }: DriverDevice): Action['ackStage'] {
  // An RTS motor never answers, and a valve can sleep for minutes.
  if (protocol === 'rts' || kind === 'thermostat') return 'accepted';
  return kind === 'cover' ? 'in-progress' : 'completed';
}

/** What to show once the box has accepted a command that the device has not confirmed. */
function getAssumedState(
  { protocol, kind }: DriverDevice,
  { command, value }: DeviceCommand,
): DeviceState | undefined {
  if (command === 'set-setpoint') return { pendingSetpoint: value };
  return protocol === 'rts' && kind === 'switch' ? { on: command === 'on' } : undefined;
}

export async function sendCommand(
  { session, inventory }: { session: OverkizSession; inventory: Inventory },
  deviceUrl: string,
  command: DeviceCommand,
  context: CommandContext,
): Promise<CommandResult> {
  const { signal } = context;
  const overkizDevice = inventory.getOverkizDevice(deviceUrl);
  const device = inventory.getDevice(deviceUrl);
  if (!overkizDevice || !device) return createFailure('device-unreachable');
  const overkizCommand = mapCommand(overkizDevice, command);
  if (!overkizCommand)
    return createFailure(command.command === 'favourite' ? 'no-favourite' : 'unsupported');
  const assumedState = getAssumedState(device, command);

  function reportRefusal(reason: FailureReason) {
    if (assumedState) inventory.setAssumedState(deviceUrl, {});
    context.reportRefusal(reason);
  }

  const outcome = createCommandOutcome({ signal, reportRefusal });
  session.enqueueAction({
    deviceUrl,
    command: overkizCommand,
    signal,
    // RTS commands arrive paced, and their executions end at once.
    isUrgent: command.command === 'stop' || device.protocol === 'rts',
    ackStage: getAckStage(device),
    outcome,
    getProgress: () => getCommandProgress(inventory.getDevice(deviceUrl)?.state ?? {}, command),
  });
  const result = await outcome.result;
  if (assumedState && result.status === 'acked') inventory.setAssumedState(deviceUrl, assumedState);
  return result;
}
