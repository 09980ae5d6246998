// The real hub in a process that can be killed, with a driver that records every movement on disk.
import { appendFileSync } from 'node:fs';
import { createSystemClock, type Clock } from '@home-energy/core/clock';
import { COMMAND_TIMEOUT_MS } from '@home-energy/core/model/command';
import type { Driver, DriverContext } from '@home-energy/hub/drivers/driver';
import { createHub } from '@home-energy/hub/hub';
import {
  openWebSocketConnection,
  type ConnectionListener,
  type OpenConnection,
} from '@home-energy/hub/link/connection';
import { pino } from 'pino';

/** Shortens the back-off, which would otherwise keep the hub offline through most of the faults. */
const OFFLINE_TIMER_SPEEDUP = 10;

const { devices, movementsPath, confirmationDelayMs, ...hubOptions } = JSON.parse(process.argv[2]);

let isConnected = false;
const systemClock = createSystemClock((error) => {
  throw error;
});
const clock: Clock = {
  ...systemClock,
  setTimer: (delayMs, callback) =>
    systemClock.setTimer(isConnected ? delayMs : delayMs / OFFLINE_TIMER_SPEEDUP, callback),
};

let currentListener: ConnectionListener;
/** A driver is not told the request id, but the hub calls it while it handles this message. */
let currentMessage;

function deliverMessage(message) {
  currentMessage = message;
  currentListener.onMessage(JSON.stringify(message));
}

/** One command in sixteen is held up on its way, and arrives after it has expired. */
function getDeliveryDelayMs({ type, requestId }): number {
  if (type === 'measurements-stored') return confirmationDelayMs;
  return type === 'command' && requestId.startsWith('0') ? 1.2 * COMMAND_TIMEOUT_MS : 0;
}

const openConnection: OpenConnection = (request, listener) => {
  currentListener = listener;
  return openWebSocketConnection(request, {
    onOpen() {
      isConnected = true;
      listener.onOpen();
    },
    onClose(details) {
      isConnected = false;
      listener.onClose(details);
    },
    onMessage(text) {
      const message = JSON.parse(text);
      const delayMs = getDeliveryDelayMs(message);
      if (delayMs > 0) setTimeout(deliverMessage, delayMs, message);
      else deliverMessage(message);
    },
  });
};

function createDriver({ listener }: DriverContext): Driver {
  return {
    label: 'Recording gateway',
    protocols: ['zigbee', 'lan'],
    start() {
      listener.onDeviceList(devices);
      listener.onConnectionChange(true);
    },
    async stop() {},
    async executeCommand(device, { value: level }) {
      const { requestId, expiresAtMs } = currentMessage;
      const movement = { requestId, expiresAtMs, movedAtMs: Date.now() };
      appendFileSync(movementsPath, `${JSON.stringify(movement)}\n`);
      listener.onDeviceReport({ ...device, state: { on: true, level }, reachable: true });
      return { status: 'acked' };
    },
  };
}

const gateways = [{ id: 'gateway', createDriver }];
createHub({
  ...hubOptions,
  gateways,
  clock,
  openConnection,
  log: pino({ level: 'error' }),
}).start();
