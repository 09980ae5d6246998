import { join } from 'node:path';
import type { Clock } from '@home-energy/core/clock';
import type { ServerMessage } from '@home-energy/core/hub-protocol/to-hub';
import type { Logger } from 'pino';
import { createCommandExecutor } from './commands/command-executor.ts';
import { createCommandHandler } from './commands/command-handler.ts';
import { createRequestJournal } from './commands/request-journal.ts';
import { createDeviceRegistry } from './gateways/device-registry.ts';
import type { GatewayDefinition } from './gateways/gateway-host.ts';
import { createGatewayRegistry } from './gateways/gateway-registry.ts';
import { createStatePublisher } from './gateways/state-publisher.ts';
import { createJobRunner } from './jobs/job-runner.ts';
import { openWebSocketConnection, type OpenConnection } from './link/connection.ts';
import { createServerClock } from './link/server-clock.ts';
import { createServerLink } from './link/server-link.ts';
import { toSocketUrl } from './link/socket-url.ts';
import { createMetering } from './metering/metering.ts';
import { createPlanRunner } from './planner/plan-runner.ts';

export interface HubOptions {
  /** The server's public address, such as `https://home.example.org`. */
  serverUrl: string;
  /** PEM certificates to trust for the server, in place of the public authorities. */
  authority?: string;
  serial: string;
  secret: string;
  stateDirectory: string;
  gateways: readonly GatewayDefinition[];
  clock: Clock;
  log: Logger;
  /** The transport to the server. The default is a websocket. */
  openConnection?: OpenConnection;
}

/** A hub runs once. To restart it, create another on the same state directory. */
export interface Hub {
  /** Connects to the server and the gateways in the background, and keeps reconnecting. */
  start(): void;
  stop(): Promise<void>;
}

export function createHub(options: HubOptions): Hub {
  const { serial, secret, authority, stateDirectory, log } = options;
  const { gateways: definitions, openConnection = openWebSocketConnection } = options;
  const clock = createServerClock(options.clock);
  const request = { url: toSocketUrl(options.serverUrl), serial, secret, authority };
  const link = createServerLink({ request, openConnection, clock, log });
  const { send } = link;

  const devices = createDeviceRegistry(log);
  const gateways = createGatewayRegistry({ definitions, devices, stateDirectory, clock, log });
  const publisher = createStatePublisher({ devices, gateways, send, clock });
  const journal = createRequestJournal(join(stateDirectory, 'requests.jsonl'), clock, log);
  const executor = createCommandExecutor({ devices, gateways, clock, log });
  const handleCommand = createCommandHandler({ executor, journal, publisher });
  const metering = createMetering({ devices, stateDirectory, send, clock, log });
  const jobs = createJobRunner({ gateways, send, clock, log });
  const planRunner = createPlanRunner({ devices, executor, stateDirectory, send, clock, log });

  function handleMessage(message: ServerMessage): void {
    switch (message.type) {
      case 'welcome':
        log.info({ epoch: message.epoch, claimed: message.claimed }, 'Connected to the server');
        // First, because the server plans as soon as it has the device list.
        planRunner.handleWelcome(message);
        publisher.publishList();
        return metering.handleWelcome(message);
      case 'heartbeat':
        return;
      case 'command':
        return void handleCommand(message);
      case 'measurements-stored':
        return metering.confirmBatch(message.batchId);
      case 'job-start':
        return jobs.startJob(message);
      case 'job-answer':
        return jobs.answerJob(message.jobId, message.answer);
      case 'job-cancel':
        return jobs.cancelJob(message.jobId);
      case 'plan':
        return planRunner.replacePlan(message.plan);
      case 'switchings-stored':
        return planRunner.confirmSwitchings(message.requestIds);
    }
  }

  link.events.on('message', handleMessage);
  link.events.on('disconnect', metering.handleDisconnect);
  link.events.on('disconnect', jobs.interruptJobs);
  devices.events.on('listChange', publisher.publishList);
  devices.events.on('report', publisher.publishReport);

  return {
    start() {
      metering.start();
      journal.loadEntries();
      planRunner.start();
      gateways.start();
      link.start();
    },
    async stop() {
      link.stop();
      planRunner.stop();
      executor.abortCommands();
      await gateways.stop();
      metering.stop();
      publisher.stop();
    },
  };
}
