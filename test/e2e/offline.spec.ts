import { test as baseTest, expect } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { appendFileSync, cpSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startServerProcess } from '../support/start-server-process.ts';
import { addLogEntry, signIn, WEB_DIRECTORY } from './fixtures.ts';

const CHUNK_DIRECTORY = '_expo/static/js/web';

/** Each test has its own server and copy of the web export, so it can stop one and change the other. */
const test = baseTest.extend({
  async site({}, use, testInfo) {
    const webDirectory = testInfo.outputPath('web');
    cpSync(WEB_DIRECTORY, webDirectory, { recursive: true });
    let server = await startServerProcess({ webDirectory });
    await use({
      url: server.url,
      stopServer: () => server.stop('SIGKILL'),
      async deployChange(changeFiles) {
        await server.stop('SIGKILL');
        changeFiles(webDirectory);
        execFileSync(process.execPath, ['apps/mobile/write-offline-manifest.js', webDirectory]);
        server = await startServerProcess({
          webDirectory,
          port: server.port,
          databaseName: server.databaseName,
        });
      },
    });
    await server.close();
  },
  baseURL: ({ site }, use) => use(site.url),
});

async function waitForServiceWorker(page) {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
}

/** Stops the server and empties the HTTP cache, which leaves only the service worker's cache. */
async function disconnectPage(page, site) {
  await waitForServiceWorker(page);
  await site.stopServer();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

test('with the server stopped, the app reloads and keeps what is written', async ({ page, site }) => {
  await signIn(page);
  await disconnectPage(page, site);

  await page.reload();
  await addLogEntry(page, 'written offline');
  await page.reload();

  await expect(page.getByRole('button', { name: '— written offline' })).toBeVisible();
});

test('with the server stopped, a new tab opens a route that was never visited', async ({
  page,
  context,
  site,
}) => {
  await signIn(page);
  await disconnectPage(page, site);
  const newTab = await context.newPage();

  await newTab.goto('/settings');

  await expect(newTab.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('one visit caches every JavaScript chunk', async ({ page, site }) => {
  const paths = readdirSync(join(WEB_DIRECTORY, CHUNK_DIRECTORY)).map(
    (name) => `/${CHUNK_DIRECTORY}/${name}`,
  );
  await page.goto('/');
  await disconnectPage(page, site);

  const statuses = await page.evaluate(
    (urls) => Promise.all(urls.map(async (url) => (await fetch(url)).status)),
    paths,
  );

  expect(new Set(statuses)).toEqual(new Set([200]));
});

for (const path of ['/api/health', '/dev/notifications']) {
  test(`${path} is never served from the cache`, async ({ page, site }) => {
    await page.goto('/');
    await waitForServiceWorker(page);
    await page.evaluate((url) => fetch(url), path);

    await disconnectPage(page, site);

    await expect(page.evaluate((url) => fetch(url), path)).rejects.toThrow('Failed to fetch');
    await expect(page.goto(path)).rejects.toThrow('ERR_CONNECTION_REFUSED');
  });
}

test('reloading picks up a new deployment', async ({ page, site }) => {
  await page.goto('/');
  await waitForServiceWorker(page);

  await site.deployChange((directory) =>
    appendFileSync(join(directory, 'index.html'), '<i id="version-2"></i>'),
  );

  await expect(async () => {
    await page.reload();
    expect(await page.locator('#version-2').count()).toBe(1);
  }).toPass({ intervals: [3000] });
});

test('an open tab still loads a chunk that a new deployment removed', async ({ page, site }) => {
  const chunkPath = `${CHUNK_DIRECTORY}/old-chunk.js`;
  await site.deployChange((directory) => writeFileSync(join(directory, chunkPath), '// version 1'));
  await page.goto('/');
  await waitForServiceWorker(page);

  await site.deployChange((directory) => rmSync(join(directory, chunkPath)));
  await page.evaluate(async () => {
    const controllerChange = new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve));
    await (await navigator.serviceWorker.ready).update();
    await controllerChange;
  });

  expect(await page.evaluate(async (path) => (await fetch(`/${path}`)).text(), chunkPath)).toBe(
    '// version 1',
  );
});

test('signing in requests persistent storage', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.isPersistenceRequested = true);
  });

  await signIn(page);

  expect(await page.evaluate(() => window.isPersistenceRequested)).toBe(true);
});
