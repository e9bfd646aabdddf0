import { createTestContext } from '@planner/test/create-test-context';
import { parseTestFiles } from '@planner/test/import-files';
import { strFromU8, unzipSync } from 'fflate';
import { exportArchive } from '../../export/export-archive.ts';
import { createTask } from '../../tasks/create-task.ts';

async function exportTasksFile() {
  const context = await createTestContext();
  await createTask(context, { title: 'Pay rent' });
  await createTask(context, { title: 'Call Mom' });
  const chunks = [];
  await exportArchive(context, async (bytes) => chunks.push(bytes));
  return strFromU8(unzipSync(Buffer.concat(chunks))['tasks.json']);
}

function parseTasksFile(text) {
  return parseTestFiles('markdown', { 'tasks.json': text });
}

test('exported tasks are parsed one at a time', async () => {
  const text = await exportTasksFile();
  const parseSpy = vi.spyOn(JSON, 'parse');
  onTestFinished(() => parseSpy.mockRestore());

  await parseTasksFile(text);

  expect(parseSpy.mock.calls.filter(([json]) => json.includes('"dueDate"'))).toHaveLength(2);
});

test.each([
  ['indentation', (text) => JSON.stringify(JSON.parse(text), null, 2)],
  ['no line breaks', (text) => JSON.stringify(JSON.parse(text))],
  ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
])('a tasks file saved with %s gives the same result', async (_, reformat) => {
  const text = await exportTasksFile();

  const result = await parseTasksFile(reformat(text));

  expect(result.tasks).toHaveLength(2);
  expect(result).toEqual(await parseTasksFile(text));
});

test.each([
  ['a missing end', (text) => text.slice(0, -4), 'isn’t valid JSON'],
  ['an invalid task', (text) => text.replace('"Call Mom"', '7'), '“title”'],
])('a tasks file with %s is reported and adds nothing', async (_, corrupt, expectedCause) => {
  expect(await parseTasksFile(corrupt(await exportTasksFile()))).toMatchObject({
    tasks: [],
    errors: [{ message: expect.stringContaining(expectedCause) }],
  });
});
