import { afterAll, expect, test } from 'vitest';
import { createConnectedHome } from '../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

test('compresses a long list', async () => {
  const devices = Array.from({ length: 20 }, (_value, index) => ({ name: `Lamp ${index}` }));
  const { owner, homeId } = await createConnectedHome(server, devices);

  const response = await fetch(`${server.url}/api/homes/${homeId}/devices`, {
    headers: { authorization: `Bearer ${await owner.getAccessToken()}`, 'accept-encoding': 'gzip' },
  });

  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(await response.json()).toHaveLength(20);
});
