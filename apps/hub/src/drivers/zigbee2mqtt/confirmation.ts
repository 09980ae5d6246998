import { SECOND_MS } from '@home-energy/core/durations';
import type { CommandContext, CommandResult } from '../driver.ts';
import { createCommandOutcome } from '../shared/command-outcome.ts';
import type { Feature, Values } from './exposes.ts';
import type { Session } from './session.ts';
import type { Unit } from './unit.ts';

/** How long an error has to appear, for a device that will send no answer. */
const SILENT_ACK_DELAY_MS = SECOND_MS;
/** Zigbee2MQTT's own radio timeout is 10 s, so its error can follow an ack by that long. */
const ERROR_WINDOW_MS = 15 * SECOND_MS;

export interface ConfirmationRule {
  /** Whether a fresh state message shows that the device took the order. */
  isConfirmation(values: Values): boolean;
  /** False acks the command after a short wait with no error. */
  isAnswerExpected: boolean;
  /** A sleeping device misses the radio timeout without being at fault. */
  isSleeping?: boolean;
}

interface PendingWrite extends ConfirmationRule {
  unit: Unit;
  feature: Feature;
}

function isWriteError(text: string, { unit, feature }: PendingWrite): boolean {
  return [feature.name, feature.property].some((key) =>
    text.includes(`Publish 'set' '${key}' to '${unit.friendlyName}' failed`),
  );
}

/** A `set` has no response, so its result is inferred from state messages and the error log. */
export function waitForConfirmation(
  { network, scope }: Session,
  write: PendingWrite,
  context: CommandContext,
): Promise<CommandResult> {
  const outcome = createCommandOutcome(context);
  const cancelTimers = [scope.clock.setTimer(ERROR_WINDOW_MS, stopListening)];

  function stopListening() {
    for (const cancelTimer of cancelTimers) cancelTimer();
    network.events.off('values', handleValues).off('errorLog', handleErrorLog);
    scope.signal.removeEventListener('abort', failCommand);
  }

  function failCommand() {
    stopListening();
    outcome.fail('device-unreachable');
  }

  function handleValues(unit: Unit, values: Values, isRetained: boolean) {
    if (isRetained || unit.ieeeAddress !== write.unit.ieeeAddress) return;
    if (!write.isConfirmation(values)) return;
    stopListening();
    outcome.ack();
  }

  function handleErrorLog(text: string) {
    if (isWriteError(text, write)) failCommand();
  }

  function ackWithoutAnswer() {
    if (write.isSleeping) stopListening();
    outcome.ack();
  }

  if (!write.isAnswerExpected) {
    cancelTimers.push(scope.clock.setTimer(SILENT_ACK_DELAY_MS, ackWithoutAnswer));
  }
  network.events.on('values', handleValues).on('errorLog', handleErrorLog);
  scope.signal.addEventListener('abort', failCommand);
  return outcome.result;
}
