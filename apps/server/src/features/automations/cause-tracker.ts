import type { DeviceStatus } from '@home-energy/core/api/devices';
import type { DeviceCommand } from '@home-energy/core/model/command';
import type { DeviceState } from '@home-energy/core/model/device';
import {
  getMaxEffectDurationMs,
  isEffectComplete,
} from '@home-energy/core/rules/automations/causes';
import type { CommandRequest } from '../commands/log-statement.ts';

interface PendingEffect {
  deviceId: string;
  command: DeviceCommand;
  automationChain: string[];
  expiresAtMs: number;
  /** The device has reached the commanded state. Its power may be reported later. */
  isStateReached?: boolean;
}

/** Follows the cause of each command of one home onto the reports that the command brings about. */
export class CauseTracker {
  private readonly unackedByRequestId = new Map<string, PendingEffect>();
  /** A hub acks a command before it reports any effect, so the latest ack explains a report. */
  private readonly ackedByDeviceId = new Map<string, PendingEffect>();

  recordCommand(request: CommandRequest, nowMs: number): void {
    for (const [requestId, { expiresAtMs }] of this.unackedByRequestId) {
      if (expiresAtMs < nowMs) this.unackedByRequestId.delete(requestId);
    }
    this.unackedByRequestId.set(request.requestId, {
      deviceId: request.deviceId,
      command: request,
      automationChain: request.cause.automationChain ?? [],
      expiresAtMs: nowMs + getMaxEffectDurationMs(request),
    });
  }

  /** Returns the automations that led to `newState`: none, if a person made the change. */
  attributeChange(device: DeviceStatus, newState: DeviceState, nowMs: number): string[] {
    const effect = this.findEffect(device.id, nowMs);
    if (!effect) return [];
    if (effect.isStateReached) {
      if (newState.on !== device.state.on) this.ackedByDeviceId.delete(device.id);
      return [];
    }
    effect.isStateReached = isEffectComplete(effect.command, device.state, newState);
    return effect.automationChain;
  }

  /** Returns the automations that led to the power that a device now draws. */
  attributePower(deviceId: string, nowMs: number): string[] {
    return this.findEffect(deviceId, nowMs)?.automationChain ?? [];
  }

  recordAck(requestId: string): void {
    const effect = this.unackedByRequestId.get(requestId);
    this.unackedByRequestId.delete(requestId);
    if (effect) this.ackedByDeviceId.set(effect.deviceId, effect);
  }

  private findEffect(deviceId: string, nowMs: number): PendingEffect | undefined {
    const effect = this.ackedByDeviceId.get(deviceId);
    return effect && nowMs <= effect.expiresAtMs ? effect : undefined;
  }
}
