// Caches every file of a web export at installation, and serves the app from that cache.
// A deployment changes the manifest, which makes the browser install this worker again.
const CACHE_PREFIX = 'app-';
const CACHE_NAME = CACHE_PREFIX + self.offlineManifest.version;
const CACHED_PATHS = new Set(self.offlineManifest.paths);
const SERVER_PATH_PATTERN = /^\/(api|dev)(\/|$)/;
const HASHED_PATH_PREFIX = '/_expo/static/';

async function cacheFiles() {
  const cache = await caches.open(CACHE_NAME);
  try {
    await cache.addAll(CACHED_PATHS);
  } catch (error) {
    await caches.delete(CACHE_NAME);
    throw error;
  }
}

/** Keeps the previous version, whose open tabs can still request its lazy chunks. */
async function deleteOldCaches() {
  const oldNames = (await caches.keys()).filter(
    (name) => name.startsWith(CACHE_PREFIX) && name !== CACHE_NAME,
  );
  await Promise.all(oldNames.slice(0, -1).map((name) => caches.delete(name)));
}

/** Without `cacheName`, every version is searched. */
async function getResponse(request, path, cacheName) {
  return (await caches.match(path, { cacheName, ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(cacheFiles()));
self.addEventListener('activate', (event) => event.waitUntil(deleteOldCaches()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  const isAppRequest =
    request.method === 'GET' && origin === self.origin && !SERVER_PATH_PATTERN.test(pathname);
  if (!isAppRequest || CACHED_PATHS.size === 0) {
    return;
  }
  if (CACHED_PATHS.has(pathname)) {
    event.respondWith(getResponse(request, pathname, CACHE_NAME));
  } else if (request.mode === 'navigate') {
    event.respondWith(getResponse(request, '/index.html', CACHE_NAME));
  } else if (pathname.startsWith(HASHED_PATH_PREFIX)) {
    event.respondWith(getResponse(request, pathname));
  }
});
