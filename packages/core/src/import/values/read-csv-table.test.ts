import { parseTestFiles } from '@planner/test/import-files';
import { createMemoryReader } from '../files/byte-reader.ts';
import { readCsvTable } from './read-csv-table.ts';

const CSV =
  'TYPE,CONTENT,DESCRIPTION,PRIORITY,DATE\ntask,Café order,"One\nTwo",1,2027-03-28\ntask,Pay rent,,4,\n';

test.each([
  ['a byte order mark', `\uFEFF${CSV}`],
  ['CRLF', CSV.replaceAll('\n', '\r\n')],
  ['CR', CSV.replaceAll('\n', '\r')],
  ['semicolons', `sep=;\n${CSV.replaceAll(',', ';')}`],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['another header case', CSV.replace('TYPE,CONTENT', ' Type ,content')],
  ['title rows', `My tasks\n\nExported; by me\n${CSV}`],
  ['empty rows', `${CSV.replace('task,Pay', ',,,,\n\ntask,Pay')},,,,\n`],
  ['a repeated header', `${CSV}TYPE,CONTENT,DESCRIPTION,PRIORITY,DATE\n`],
  ['a day-first date', CSV.replace('2027-03-28', '28/03/2027')],
  ['a month-first date', CSV.replace('2027-03-28', '3/28/2027')],
  ['a decimal point', CSV.replace(',1,', ',1.0,')],
])('a CSV file saved with %s gives the same result', async (_, variant) => {
  const expected = await parseTestFiles('todoist', { 'Home.csv': CSV });

  expect(expected.tasks).toHaveLength(2);
  expect(await parseTestFiles('todoist', { 'Home.csv': variant })).toEqual(expected);
});

test('a row with an unclosed quote is reported by its number', async () => {
  const { tasks, errors } = await parseTestFiles('todoist', { 'Home.csv': `${CSV}task,"Broken,,4,\n` });

  expect(tasks).toHaveLength(2);
  expect(errors).toEqual([{ path: 'Home.csv', message: expect.stringContaining('Row 4') }]);
});

test('the lines that an unclosed quote takes with it are counted', async () => {
  const { errors } = await parseTestFiles('todoist', {
    'Home.csv': `${CSV}task,"Dune" 2\ntask,Read\ntask,"a, b"\n`,
  });

  expect(errors).toEqual([{ path: 'Home.csv', message: expect.stringContaining('3 lines were left out') }]);
});

function readTable(text, yieldToEventLoop = async () => {}) {
  const isHeader = (columns) => columns.includes('title');
  return readCsvTable(createMemoryReader(Buffer.from(text)), isHeader, { yieldToEventLoop });
}

// The row has an odd byte count, so the boundaries of the decoded chunks fall at every offset in it.
const LARGE_CSV = `Title,List\r\n${'"é\r\n""b""",🦋x\r\n'.repeat(70_000)}`;

test('cells are intact across chunk boundaries', async () => {
  const { rows } = await readTable(LARGE_CSV);

  expect(rows.at(-1).rowNumber).toBe(70_001);
  expect(new Set(rows.map((row) => row.getCell('title') + row.getCell('list')))).toEqual(
    new Set(['é\n"b"🦋x']),
  );
});

test('a large file yields to the event loop at least every 100 KB', async () => {
  const yieldToEventLoop = vi.fn(async () => {});

  await readTable(LARGE_CSV, yieldToEventLoop);

  expect(yieldToEventLoop.mock.calls.length).toBeGreaterThan(LARGE_CSV.length / 100_000);
});

test('a file with more than 500,000 rows is refused', async () => {
  await expect(readTable(`Title\n${'a\n'.repeat(500_001)}`)).rejects.toThrow('500,000 rows');
});

test('a file with a row longer than 8 MB is refused', async () => {
  await expect(readTable(`Title\n${'a'.repeat(10_000_000)}`)).rejects.toThrow('Row 2 is longer than 8 MB');
});
