import { globSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

/** Returns the content of each Markdown file that matches `directoryPattern` under `rootDirectory`, by file name. */
export function readBackupFiles(rootDirectory, directoryPattern = '**/Daily Planner Notes') {
  const paths = globSync(`${directoryPattern}/*.md`, { cwd: rootDirectory }).sort();
  return Object.fromEntries(
    paths.map((path) => [basename(path), readFileSync(join(rootDirectory, path), 'utf8')]),
  );
}
