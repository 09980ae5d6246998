import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../../test/support/test-server.ts';

const IOS_APP_ID = 'ABCDE12345.org.example.home';
const ANDROID_APP = { packageName: 'org.example.home', fingerprints: ['AB:'.repeat(31) + 'CD'] };

async function fetchWellKnownFile(name: string, settings = {}) {
  const server = await startTestServer({ settings });
  onTestFinished(() => server.stop());
  return fetch(`${server.url}/.well-known/${name}`);
}

test('lets the iOS app open links and fill in passwords', async () => {
  const response = await fetchWellKnownFile('apple-app-site-association', { iosAppId: IOS_APP_ID });

  expect(response.headers.get('content-type')).toContain('application/json');
  expect(await response.json()).toMatchObject({
    applinks: { details: [{ appIDs: [IOS_APP_ID] }] },
    webcredentials: { apps: [IOS_APP_ID] },
  });
});

test('lets the Android app open links', async () => {
  const response = await fetchWellKnownFile('assetlinks.json', { androidApp: ANDROID_APP });

  expect(await response.json()).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.handle_all_urls']),
      target: {
        namespace: 'android_app',
        package_name: ANDROID_APP.packageName,
        sha256_cert_fingerprints: ANDROID_APP.fingerprints,
      },
    },
  ]);
});

test.each(['apple-app-site-association', 'assetlinks.json'])(
  'has no %s without its setting',
  async (name) => {
    expect((await fetchWellKnownFile(name)).status).toBe(404);
  },
);
