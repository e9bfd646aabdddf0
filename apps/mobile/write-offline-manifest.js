// Lists the files of a web export for web/service-worker-offline.js.
// Usage: node write-offline-manifest.js <export directory>
const { createHash } = require('node:crypto');
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join, relative, sep } = require('node:path');

const exportDirectory = process.argv[2];
const filePaths = readdirSync(exportDirectory, { recursive: true, withFileTypes: true })
  .filter((entry) => entry.isFile() && !/^(\.|service-worker)|\.map$/.test(entry.name))
  .map((entry) => join(entry.parentPath, entry.name))
  .sort();
const paths = filePaths.map((path) => encodeURI(`/${relative(exportDirectory, path).replaceAll(sep, '/')}`));

const hash = createHash('sha256').update(paths.join());
filePaths.forEach((path) => hash.update(readFileSync(path)));

writeFileSync(
  join(exportDirectory, 'service-worker-manifest.js'),
  `self.offlineManifest = ${JSON.stringify({ version: hash.digest('hex'), paths })};\n`,
);
