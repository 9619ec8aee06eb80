import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { LOGO } from '@gatepost/ui/tokens';
import { expect, test } from '@jest/globals';
import { pino } from 'pino';

const FINGERPRINT = Array(32).fill('ab').join(':');

const logLines = [];

const server = setUpTestServer({
  logger: pino({ level: 'trace' }, { write: (line) => logLines.push(line) }),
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

test('the landing page has the logo and links to the configured stores', async () => {
  const page = await (await fetchFile('/s', 'text/html')).text();

  expect(page).toMatch(/tap the link again after installing/i);
  expect(page).toContain(
    'href="https://store.example/details?id=app.gatepost&amp;q=&quot;x&quot;"'
  );
  expect(page).toContain(LOGO.postPath);
  expect(page).toContain(LOGO.gatePath);
  expect(page).not.toMatch(/App Store|src="(?!\/\w)|url\((?!data:)/);
});

test('a link with an encoded "#" gets the landing page, and its token is not logged', async () => {
  const token = 'Secret'.repeat(8).slice(0, 43);
  const page = await (await fetchFile(`/s%23${token}`, 'text/html')).text();
  for (const suffix of ['%E0%A4%A', '/more'])
    await (await fetch(`${server.url}/s%23${token}${suffix}`)).text();

  expect(page).toBe(await (await fetchFile('/s', 'text/html')).text());
  expect(logLines.join()).toContain('/s%23:token');
  expect(logLines.join()).not.toContain('Secret');
});

test('the iOS association covers only share links', async () => {
  const response = await fetchFile(
    '/.well-known/apple-app-site-association',
    'application/json'
  );
  expect(await response.json()).toEqual({
    applinks: {
      details: [
        {
          appIDs: ['ABCDE12345.app.gatepost'],
          components: [{ '/': '/s' }, { '/': '/s%23*' }],
        },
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
