import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { randomBytes } from 'node:crypto';
import { createZip, parseTestFiles } from '@planner/test/import-files';
import { parseImport } from '../parse-import.ts';

// Written by Python's zipfile: Plan.md, compressed with LZMA.
const LZMA_ZIP = Buffer.from(
  'UEsDBD8AAgAOAPSxJ15IzO/XJAAAABAAAAAHAAAAUGxhbi5tZAkEBQBdAACAAAArmEqGZ45kZa+cUzRVGCP//3vl77n/7J2AAFBLAQI/Az8AAgAOAPSxJ15IzO/XJAAAABAAAAAHAAAAAAAAAAAAAACAAQAAAABQbGFuLm1kUEsFBgAAAAABAAEANQAAAEkAAAAAAA==',
  'base64',
);
// Written by Python's tarfile in the pax format: Grüße.md, photo.png and Plan.md.
const PAX_TGZ = Buffer.from(
  'H4sIAIwOQGsC/+3WPQqDMByH4cw9RU4Qk/g1FbvVqbh1DhhqwarEFKSX6UW6ebEqHQRBOkVo/T1LJEuG+IY/85h3yFSXapVrQ5zgH0sr574/fY/7gkshCO3ICu6tVWY4nmyTjGmjbLE/1fb60JV3NP2rf2p2y3cE/t9070ky3rqr/qMgWO6fh/P+I+kTytG/c6kuyxoZbL7/pqhtzZrqsn7/QsbBrH8h/Qj9AwCs8f5npaocjX/f5z/J5/NfGMd4/9dwVlYbagtNm+EPsC2KAAAAAAAAAAAAAAD4fW9W7sqzACgAAA==',
  'base64',
);

const listTitles = (result) => result.notes.map((note) => note.title);

/** Returns a one-entry zip with a field of its central directory record overwritten. */
function createPatchedZip(fieldOffset, value, content = 'Water the plants') {
  const zip = Buffer.from(createZip({ 'Plan.md': content }));
  zip.writeUInt32LE(value, zip.lastIndexOf('PK\x01\x02') + fieldOffset);
  return zip;
}

test.each([
  ['stored', ZipPassThrough],
  ['deflated', ZipDeflate],
])('a %s nested zip without sizes in its local header is opened', async (_, Entry) => {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  const entry = new Entry('Part-1.zip');
  zip.add(entry);
  entry.push(createZip({ 'A.md': 'a', 'photo.png': randomBytes(400_000), 'B.md': 'b' }), true);
  zip.end();

  expect(listTitles(await parseTestFiles('markdown', { 'a.zip': Buffer.concat(chunks) }))).toEqual([
    'A',
    'B',
  ]);
});

test('a nested zip that is too large to buffer is streamed', async () => {
  const part = createZip({ 'A.md': 'a', 'video.mp4': new Uint8Array(34_000_000), 'B.md': 'b' }, { level: 0 });

  const result = await parseTestFiles('markdown', {
    'a.zip': createZip({ 'Part-1.zip': part }, { level: 1 }),
  });

  expect(listTitles(result)).toEqual(['A', 'B']);
});

test('an LZMA entry is read', async () => {
  const { notes } = await parseTestFiles('markdown', { 'a.zip': LZMA_ZIP });

  expect(notes).toMatchObject([{ title: 'Plan', bodyMarkdown: 'Water the plants' }]);
});

test('a tgz is read with its non-ASCII names', async () => {
  expect(listTitles(await parseTestFiles('markdown', { 'a.tgz': PAX_TGZ }))).toEqual(['Grüße', 'Plan']);
});

test('hidden and macOS metadata entries are ignored', async () => {
  const zip = createZip({
    '__MACOSX/A.md': 'a',
    '.trash/B.md': 'b',
    'notes\\._C.md': 'c',
    'notes\\D.md': 'd',
  });

  expect(listTitles(await parseTestFiles('markdown', { 'a.zip': zip }))).toEqual(['D']);
});

test.each([
  ['a truncated zip', 'a.zip', createZip({ 'A.md': 'a' }).slice(0, 40), 'damaged'],
  ['a truncated tgz', 'a.tgz', PAX_TGZ.subarray(0, 40), 'damaged'],
  ['a wrong checksum', 'a.zip', createPatchedZip(16, 1), 'damaged'],
  ['an understated size', 'a.zip', createPatchedZip(24, 10, 'a'.repeat(5_000_000)), 'damaged'],
  ['an encrypted entry', 'a.zip', createPatchedZip(8, 1), 'password'],
  ['UTF-16 without a byte order mark', 'a.md', Buffer.from('Plan', 'utf16le'), 'UTF-8'],
  ['Windows-1252', 'a.md', Buffer.from('Café crème', 'latin1'), 'UTF-8'],
  ['an oversized file', 'a.md', 'a'.repeat(9_000_000), '8 MB'],
])('%s is reported and the other files are read', async (_, path, content, expectedCause) => {
  const result = await parseTestFiles('markdown', { [path]: content, 'Valid.md': 'text' });

  expect(result.errors).toEqual([
    { path: expect.stringContaining(path), message: expect.stringContaining(expectedCause) },
  ]);
  expect(listTitles(result)).toEqual(['Valid']);
});

test('a fourth level of archives is refused', async () => {
  const third = createZip({ 'Third.md': 'text', '4.zip': createZip({ 'Fourth.md': 'text' }) });

  const result = await parseTestFiles('markdown', {
    '1.zip': createZip({ '2.zip': createZip({ '3.zip': third }) }),
  });

  expect(listTitles(result)).toEqual(['Third']);
  expect(result.errors).toEqual([
    { path: '1.zip/2.zip/3.zip/4.zip', message: expect.stringContaining('3 levels') },
  ]);
});

test('files above 2 GB are refused without being read', async () => {
  const blob = { size: 1.5 * 1024 ** 3, slice: vi.fn() };
  const files = [
    { path: 'a.enex', blob },
    { path: 'b.enex', blob },
  ];

  await expect(parseImport({ source: 'evernote', files, now: new Date(), timeZone: 'UTC' })).rejects.toThrow(
    '2 GB',
  );
  expect(blob.slice).not.toHaveBeenCalled();
});

test('a zip that declares more than 2 GB is refused', async () => {
  await expect(parseTestFiles('markdown', { 'a.zip': createPatchedZip(24, 3e9) })).rejects.toThrow('2 GB');
});

test('a Zip64 archive with more than 100,000 notes is refused', async () => {
  const entries = Array.from({ length: 100_001 }, (_, index) => [`${index}.md`, '']);
  const zip = createZip(Object.fromEntries(entries), { level: 0 });

  await expect(parseTestFiles('markdown', { 'a.zip': zip })).rejects.toThrow('100,000');
});

test('an aborted signal stops the import', async () => {
  const parsing = parseTestFiles(
    'markdown',
    { 'a.zip': createZip({ 'A.md': 'a' }) },
    { signal: AbortSignal.abort() },
  );

  await expect(parsing).rejects.toMatchObject({ name: 'AbortError' });
});
