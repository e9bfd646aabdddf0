// Fails when a production bundle contains a file from dev/ or test/, or a test file.
import { globSync, readFileSync } from 'node:fs';

const FORBIDDEN_SOURCE_PATTERN = /(^|\/)(dev|test|bench)\/|\.test\.tsx?$/;

/** Web source maps nest their sources under `sections`. */
function listSources(sourceMap) {
  return sourceMap.sections?.flatMap(({ map }) => listSources(map)) ?? sourceMap.sources;
}

const [outputDirectory] = process.argv.slice(2);
const mapPaths = globSync(`${outputDirectory}/**/*.map`);

for (const platform of ['ios', 'android', 'web']) {
  if (!mapPaths.some((path) => path.includes(`/js/${platform}/`))) {
    throw new Error(`${outputDirectory} has no source map for platform ${platform}`);
  }
}

const projectSources = mapPaths
  .flatMap((path) => listSources(JSON.parse(readFileSync(path, 'utf8'))))
  .filter((source) => !source.includes('node_modules/'));
const forbiddenSources = projectSources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));

if (forbiddenSources.length > 0) {
  throw new Error(`Production bundles contain: ${[...new Set(forbiddenSources)].join(', ')}`);
}
console.log(
  `${mapPaths.length} production bundles contain ${new Set(projectSources).size} project files, none from dev/ or test/.`,
);
