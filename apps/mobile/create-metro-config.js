const { getDefaultConfig } = require('expo/metro-config');
const { cpSync } = require('node:fs');
const { dirname, join } = require('node:path');

/** Fills public/ with the web files that Metro cannot bundle: web/ and sqlite-wasm. */
function copyWebFiles(projectDirectory) {
  const publicDirectory = join(projectDirectory, 'public');
  const sqliteDirectory = dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
  cpSync(join(__dirname, 'web'), publicDirectory, { recursive: true });
  cpSync(sqliteDirectory, join(publicDirectory, 'sqlite'), {
    recursive: true,
    filter: (path) => !/(node\.mjs|\.d\.mts)$/.test(path),
  });
}

module.exports = function createMetroConfig(projectDirectory) {
  copyWebFiles(projectDirectory);
  const config = getDefaultConfig(projectDirectory);
  // Checkouts share Metro's cache, and the transform of a DOM component embeds its absolute path.
  config.cacheVersion = __dirname;
  // With inlineRequires, a module is evaluated when one of its exports is first used, not at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
