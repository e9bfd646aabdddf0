// write-offline-manifest.js replaces this file in a web export. Under Metro the list is empty and nothing is cached.
self.offlineManifest = { version: 'none', paths: [] };
