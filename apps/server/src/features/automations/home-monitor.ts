import { randomUUID } from 'node:crypto';
import type { Device } from '@home-energy/core/api/devices';
import type { LivePower } from '@home-energy/core/api/live';
import type { CancelTimer } from '@home-energy/core/clock';
import { appendToGroup } from '@home-energy/core/append-to-group';
import { SECOND_MS } from '@home-energy/core/durations';
import type { DeviceReport } from '@home-energy/core/hub-protocol/from-hub';
import type { HomeReadings } from '@home-energy/core/rules/automations/readings';
import {
  advanceTrigger,
  restoreTriggerState,
  type Firing,
  type TriggerState,
} from '@home-energy/core/rules/automations/trigger-state';
import {
  getStateType,
  getWatchedDeviceId,
  observeReadings,
  readsPower,
  type StateTrigger,
} from '@home-energy/core/rules/automations/trigger-types';
import { mirrorCoverState } from '@home-energy/core/rules/devices';
import type { Runtime } from '../../runtime/runtime.ts';
import type { HomeSnapshot } from '../runs/run-statements.ts';
import { CauseTracker } from './cause-tracker.ts';
import type { PhaseStore } from './phase-store.ts';
import type { RunnableAutomation } from './queries.ts';

export type StateAutomation = RunnableAutomation & { trigger: StateTrigger };

export interface TriggerFiring {
  automation: StateAutomation;
  firing: Firing;
  runId: string;
  /** The automations whose commands led to the change. */
  automationChain: string[];
  home: HomeReadings & HomeSnapshot;
}

interface MonitoredTrigger {
  automation: StateAutomation;
  state: TriggerState;
  nextRunId: string;
  /** Of the report that began the current match. */
  automationChain: string[];
  cancelHoldTimer?: CancelTimer;
}

export interface MonitorDependencies extends Pick<Runtime, 'clock' | 'supervisor'> {
  phases: PhaseStore;
  onFired(firing: TriggerFiring): Promise<void>;
}

/** Evaluates the device and power triggers of one connected home, from memory alone. */
export class HomeMonitor implements HomeReadings, HomeSnapshot {
  devicesById = new Map<string, Device>();
  power: LivePower | null = null;
  readonly causes = new CauseTracker();
  private triggers: MonitoredTrigger[] = [];
  private powerTriggers: MonitoredTrigger[] = [];
  private readonly deviceTriggersByDeviceId = new Map<string | null, MonitoredTrigger[]>();

  constructor(
    private readonly dependencies: MonitorDependencies,
    readonly connectionNumber: number,
  ) {}

  /** An automation that was not edited keeps its state, and its hold time goes on. */
  replaceRules(automations: StateAutomation[], devices: Device[]): void {
    const toKey = ({ id, revision }: StateAutomation) => `${id}:${revision}`;
    const outdatedByKey = new Map(
      this.triggers.map((trigger) => [toKey(trigger.automation), trigger]),
    );
    this.devicesById = new Map(devices.map((device) => [device.id, device]));
    this.triggers = automations.map((automation) => {
      const trigger = outdatedByKey.get(toKey(automation)) ?? this.createTrigger(automation);
      outdatedByKey.delete(toKey(automation));
      return Object.assign(trigger, { automation });
    });
    for (const trigger of outdatedByKey.values()) trigger.cancelHoldTimer?.();
    this.deviceTriggersByDeviceId.clear();
    this.powerTriggers = [];
    for (const trigger of this.triggers) {
      const clause = trigger.automation.trigger;
      if (getStateType(clause).input === 'power-report') this.powerTriggers.push(trigger);
      else appendToGroup(this.deviceTriggersByDeviceId, getWatchedDeviceId(clause), trigger);
    }
  }

  /** After a reconnection: compares each stored phase with the devices as they are now. */
  catchUp(): void {
    for (const trigger of this.triggers) {
      trigger.state = restoreTriggerState(trigger.state.phase);
      void this.evaluateTrigger(trigger);
    }
  }

  /** Reacts without waiting for the database. The stored status then repeats it, to no effect. */
  applyPreview({ protocol, address, state, reachable }: DeviceReport): void {
    const device = [...this.devicesById.values()].find(
      (candidate) => candidate.protocol === protocol && candidate.address === address,
    );
    if (!device) return;
    const { id, reversed } = device;
    this.applyStatus({ id, reachable, state: reversed ? mirrorCoverState(state) : state });
  }

  applyStatus({ id, state, reachable }: Pick<Device, 'id' | 'state' | 'reachable'>): void {
    const device = this.devicesById.get(id);
    if (!device) return;
    const automationChain = this.causes.attributeChange(
      device,
      state,
      this.dependencies.clock.nowMs(),
    );
    this.devicesById.set(id, { ...device, state, reachable });
    for (const trigger of this.deviceTriggersByDeviceId.get(id) ?? []) {
      void this.evaluateTrigger(trigger, automationChain);
    }
  }

  applyPower(power: LivePower | null): void {
    this.power = power;
    const nowMs = this.dependencies.clock.nowMs();
    for (const trigger of this.powerTriggers) {
      const deviceId = getWatchedDeviceId(trigger.automation.trigger);
      const automationChain = deviceId ? this.causes.attributePower(deviceId, nowMs) : [];
      void this.evaluateTrigger(trigger, automationChain);
    }
  }

  needsPower(): boolean {
    return this.triggers.some(({ automation }) => readsPower(automation));
  }

  stop(): void {
    this.replaceRules([], []);
  }

  private createTrigger(automation: StateAutomation): MonitoredTrigger {
    const { triggerPhase, nextRunId } = this.dependencies.phases.getLatestRow(automation);
    return {
      automation,
      state: { phase: triggerPhase, matchedSinceMs: null, hasGap: false },
      nextRunId,
      automationChain: [],
    };
  }

  private setTriggerState(trigger: MonitoredTrigger, state: TriggerState): void {
    const isSamePhase = state.phase === trigger.state.phase;
    trigger.state = state;
    if (isSamePhase) return;
    const { id, revision } = trigger.automation;
    const nextRunId = randomUUID();
    trigger.nextRunId = nextRunId;
    this.dependencies.phases.saveRow({ id, revision, triggerPhase: state.phase, nextRunId });
  }

  /** Returns the start of the run, if the trigger fires. That promise never rejects. */
  private evaluateTrigger(
    trigger: MonitoredTrigger,
    automationChain: string[] = [],
  ): Promise<void> | undefined {
    const { clock, supervisor } = this.dependencies;
    const { automation, state: previousState, nextRunId: runId } = trigger;
    const nowMs = clock.nowMs();
    const clause = automation.trigger;
    const holdMs = clause.holdSec * SECOND_MS;
    const observation = observeReadings(clause, automation.actions, this);
    const { state, firing } = advanceTrigger(previousState, observation, holdMs, nowMs);

    this.setTriggerState(trigger, state);
    if (previousState.matchedSinceMs === null) {
      trigger.automationChain = getStateType(clause).followsCommands(clause) ? automationChain : [];
    }
    trigger.cancelHoldTimer?.();
    if (state.matchedSinceMs !== null) {
      const remainingMs = state.matchedSinceMs + holdMs - nowMs;
      trigger.cancelHoldTimer = clock.setTimer(remainingMs, () => this.evaluateTrigger(trigger));
    }
    if (!firing) return undefined;
    return supervisor.runInBackground('fire trigger', () =>
      this.fireTrigger(trigger, firing, runId),
    );
  }

  private async fireTrigger(trigger: MonitoredTrigger, firing: Firing, runId: string) {
    const { automation, automationChain } = trigger;
    try {
      await this.dependencies.onFired({ automation, firing, runId, automationChain, home: this });
    } catch (error) {
      // No run was stored, so the next reading catches up, as after any other outage.
      this.setTriggerState(trigger, restoreTriggerState('armed'));
      throw error;
    }
  }
}
