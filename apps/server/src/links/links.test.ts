import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { expect, test } from '@jest/globals';

const FINGERPRINT = Array(32).fill('ab').join(':');

const server = setUpTestServer({
  variables: {
    PLAY_STORE_URL: 'https://store.example/details?id=app.gatepost&q="x"',
    IOS_APP_IDS: 'ABCDE12345.app.gatepost',
    ANDROID_PACKAGE: 'app.gatepost',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
  },
});

async function fetchFile(path, expectedType) {
  const response = await fetch(server.url + path, { redirect: 'error' });
  expect(response.headers.get('Content-Type')).toContain(expectedType);
  return response;
}

test('the landing page links to the configured stores and runs no script', async () => {
  const page = await (await fetchFile('/s', 'text/html')).text();

  expect(page).toMatch(/tap the link again after installing/i);
  expect(page).toContain(
    'href="https://store.example/details?id=app.gatepost&amp;q=&quot;x&quot;"'
  );
  expect(page).not.toMatch(/App Store|<script|src=/);
});

test('the iOS association covers only the share path', async () => {
  const response = await fetchFile(
    '/.well-known/apple-app-site-association',
    'application/json'
  );
  expect(await response.json()).toEqual({
    applinks: {
      details: [
        { appIDs: ['ABCDE12345.app.gatepost'], components: [{ '/': '/s' }] },
      ],
    },
  });
});

test('the Android association names the package and its certificate', async () => {
  const response = await fetchFile(
    '/.well-known/assetlinks.json',
    'application/json'
  );
  expect(await response.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.gatepost',
        sha256_cert_fingerprints: [FINGERPRINT.toUpperCase()],
      },
    },
  ]);
});
