// A scope has one service worker, so this one combines the two that the app needs.
self.importScripts(
  '/service-worker-manifest.js',
  '/service-worker-offline.js',
  '/service-worker-notifications.js',
);

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
