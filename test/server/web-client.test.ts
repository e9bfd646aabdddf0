import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startTestServer } from '../support/start-test-server.ts';

let server;
let webDirectory;
beforeAll(async () => {
  webDirectory = await mkdtemp(path.join(tmpdir(), 'planner-web-'));
  await mkdir(path.join(webDirectory, '_expo/static'), { recursive: true });
  for (const filePath of ['index.html', 'sqlite.wasm', '_expo/static/bundle.js']) {
    await writeFile(path.join(webDirectory, filePath), `content of ${filePath}`);
  }
  server = await startTestServer({ overrides: { webDirectory } });
});
afterAll(async () => {
  await server.close();
  await rm(webDirectory, { recursive: true });
});

function requestPath(urlPath, accept = '*/*') {
  return fetch(server.url + urlPath, { headers: { accept } });
}

test.each(['/', '/sign-in?code=code', '/notes/1'])(
  'the page %s is index.html, without a session',
  async (urlPath) => {
    const response = await requestPath(urlPath, 'text/html');

    expect(await response.text()).toBe('content of index.html');
  },
);

test.each([
  ['/api/unknown', 'text/html'],
  ['/_expo/static/missing.js', '*/*'],
])('%s accepting %s is not found', async (urlPath, accept) => {
  const response = await requestPath(urlPath, accept);

  expect(await response.json()).toMatchObject({ code: 'notFound' });
});

test.each([
  ['/_expo/static/bundle.js', 'public, max-age=31536000, immutable'],
  ['/sqlite.wasm', 'no-cache'],
  ['/notes/1', 'no-cache'],
])('%s has Cache-Control: %s', async (urlPath, expectedHeader) => {
  const response = await requestPath(urlPath, 'text/html');

  expect(response.headers.get('cache-control')).toBe(expectedHeader);
});

test('the content security policy allows only own scripts and WebAssembly', async () => {
  const response = await requestPath('/');

  expect(response.headers.get('content-security-policy').split(';')).toContain(
    "script-src 'self' 'wasm-unsafe-eval'",
  );
});

test('requests are not upgraded to HTTPS when publicUrl is HTTP', async () => {
  const response = await requestPath('/');

  expect(response.headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
});
