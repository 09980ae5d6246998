import { listActivity } from '@home-energy/core/api/activity';
import { createAutomation } from '@home-energy/core/api/automations';
import { createRoutine } from '@home-energy/core/api/calendar';
import { listNotices } from '@home-energy/core/api/notices';
import { createScenario, getRun, launchScenario } from '@home-energy/core/api/scenarios';
import { ALL_WEEKDAYS } from '@home-energy/core/model/schedule';
import { toLocalDateTime, toLocalTime } from '@home-energy/core/rules/time';
import type { TestSystem } from './test-system.ts';

/** Extends a test system with shorthands for scenarios, automations and routines. */
export function addRuleShorthands<System extends TestSystem>(system: System) {
  const { owner, equipment } = system;

  /** Calls an endpoint of the home as its owner, and waits for the effects. */
  async function callAndSettle(endpoint, { params, ...input } = {}) {
    const response = await owner.call(endpoint, {
      ...input,
      params: { ...system.params, ...params },
    });
    await system.waitUntilIdle();
    return response;
  }

  return {
    ...system,
    call: callAndSettle,

    buildAction: (deviceName: string, command: string, fields = {}) => ({
      deviceId: system.deviceIds[deviceName],
      command,
      ...fields,
    }),
    /** A trigger or a condition on a boolean field. */
    buildStateRule: (deviceName: string, field: string, equals: boolean) => ({
      type: 'device',
      deviceId: system.deviceIds[deviceName],
      state: { field, equals },
    }),

    addScenario: (actions, name = 'Scenario') =>
      callAndSettle(createScenario, { body: { name, actions } }),
    addAutomation: (draft) =>
      callAndSettle(createAutomation, { body: { name: 'Automation', ...draft } }),
    addRoutine: (draft) => callAndSettle(createRoutine, { body: { days: ALL_WEEKDAYS, ...draft } }),
    launchScenario: ({ id }) => callAndSettle(launchScenario, { params: { scenarioId: id } }),
    readRun: ({ id }) => callAndSettle(getRun, { params: { runId: id } }),

    /** A change made at the device itself. */
    async setDeviceState(deviceName: string, state) {
      equipment.getDevice(deviceName).setState(state);
      await system.waitUntilIdle();
    },
    async setUnplugged(deviceName: string, isUnplugged: boolean) {
      equipment.getDevice(deviceName).setUnplugged(isUnplugged);
      await system.waitUntilIdle();
    },
    async interruptHubLink(whileOffline: () => unknown) {
      system.hub.cutLink();
      await system.waitUntilIdle();
      await whileOffline();
      await system.hub.restoreLink();
      await system.waitUntilIdle();
    },

    /** What reached the device, with the time at home: `07:00 set-level 40`. */
    listReceived: (deviceName: string) =>
      equipment.getDevice(deviceName).receivedCommands.map(({ command, value, receivedAtMs }) => {
        const { minuteOfDay } = toLocalDateTime(receivedAtMs, system.home.timezone);
        return `${toLocalTime(minuteOfDay)} ${command} ${value ?? ''}`.trim();
      }),
    /** Oldest first. */
    async listRuns() {
      const { entries } = await callAndSettle(listActivity, { query: { limit: 200 } });
      return entries.flatMap((entry) => entry.run ?? []).reverse();
    },
    /** The notices about runs and automations, oldest first. */
    async listRuleNotices() {
      const contents = (await owner.call(listNotices)).map(({ content }) => content);
      return contents.filter(({ type }) => /^(run|automation)-/.test(type)).reverse();
    },
  };
}
