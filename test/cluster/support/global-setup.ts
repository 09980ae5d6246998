import { connect } from '@nats-io/transport-node';
import { bundlePrograms, bundleServer } from '../../../scripts/bundle.ts';
import { HUB_BUNDLE_DIRECTORY } from './hub-process.ts';
import { NATS_URL } from './server-process.ts';

export async function setup() {
  const connection = await connect({ servers: NATS_URL }).catch(() => {
    throw new Error(`NATS at ${NATS_URL} does not answer. Start nats-server, or set NATS_URL.`);
  });
  await connection.close();
  await bundleServer();
  await bundlePrograms({ hub: 'test/cluster/support/hub-program.ts' }, HUB_BUNDLE_DIRECTORY);
}
