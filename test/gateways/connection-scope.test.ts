import { connect, createServer } from 'node:net';
import { createConnectionScope } from '@home-energy/hub/drivers/shared/connection-scope';
import { expect, it } from 'vitest';
import { createTestClock } from '../support/test-clock.ts';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback.ts';

it('closes with the error that a guarded socket listener throws', async () => {
  const port = await listenOnLoopback(createServer((peer) => peer.write('not JSON')));
  const scope = createConnectionScope(createTestClock());
  const socket = connect(port, LOOPBACK_HOST);
  scope.onClose(() => socket.destroy());

  socket.on('data', scope.guardListener(JSON.parse));

  await expect.poll(() => scope.signal.reason).toBeInstanceOf(SyntaxError);
  expect(socket.destroyed).toBe(true);
});
