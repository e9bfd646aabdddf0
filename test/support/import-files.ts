import { commitImport } from '@planner/core/import/commit-import';
import { parseImport } from '@planner/core/import/parse-import';
import { previewImport } from '@planner/core/import/preview-import';
import { strToU8, zipSync } from 'fflate';

function encodeContent(content) {
  return typeof content === 'string' ? strToU8(content) : content;
}

/** Returns the bytes of a zip. `contentsByPath` maps each path to text or bytes. */
export function createZip(contentsByPath, options = {}) {
  const entries = Object.entries(contentsByPath).map(([path, content]) => [path, encodeContent(content)]);
  return zipSync(Object.fromEntries(entries), options);
}

export function createImportFiles(contentsByPath) {
  return Object.entries(contentsByPath).map(([path, content]) => {
    const bytes = new Uint8Array(encodeContent(content));
    const slice = (start, end) => ({ arrayBuffer: async () => bytes.slice(start, end).buffer });
    return { path, blob: { size: bytes.length, slice } };
  });
}

/** Parses files on Monday 2027-03-08 at 14:00 UTC. */
export function parseTestFiles(source, contentsByPath, options = {}) {
  const files = createImportFiles(contentsByPath);
  return parseImport({ source, files, now: new Date('2027-03-08T14:00:00Z'), timeZone: 'UTC', ...options });
}

/** Parses, previews and commits files, and returns the summary. */
export async function importTestFiles(context, source, contentsByPath, commitOptions = {}) {
  const preview = await previewImport(context, await parseTestFiles(source, contentsByPath));
  return commitImport(context, { source, ...preview, ...commitOptions });
}
