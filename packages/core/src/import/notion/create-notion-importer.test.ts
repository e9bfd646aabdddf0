import { createZip, parseTestFiles } from '@planner/test/import-files';

const [DATABASE_ID, FIRST_ID, SECOND_ID, THIRD_ID] = ['d', '1', '2', '3'].map((digit) => digit.repeat(32));
const CSV_PATH = `Chores ${DATABASE_ID}_all.csv`;

function parseExport(...parts) {
  const entries = parts.map((part, index) => [`Export-Part-${index + 1}.zip`, createZip(part)]);
  return parseTestFiles('notion', { 'a.zip': createZip(Object.fromEntries(entries)) });
}

test('a page is titled by its heading, or else by its file name', async () => {
  const { notes } = await parseExport({
    [`a ${FIRST_ID}.md`]: '# Plan: A\n\n- [x]  Call',
    [`b ${SECOND_ID}.md`]: 'Text',
  });

  expect(notes).toMatchObject([
    { title: 'Plan: A', bodyMarkdown: '- [x] Call', importKey: `notion:${FIRST_ID}` },
    { title: 'b', bodyMarkdown: 'Text' },
  ]);
});

test('a link to another page becomes a note link', async () => {
  const { notes } = await parseExport({
    [`Home ${FIRST_ID}.md`]: `[Plan (old)](Home/Plan%20(old)%20${SECOND_ID}.md)`,
    [`Home/Plan (old) ${SECOND_ID}.md`]: '# Plan (old)',
  });

  expect(notes[0].bodyMarkdown).toBe('[[Plan (old)]]');
});

test.each([`Chores ${DATABASE_ID}`, 'Chores', 'Chores dddd-dddd'])(
  'a task row takes its notes from its page in the directory %s of another part',
  async (directoryName) => {
    const result = await parseExport(
      { [CSV_PATH]: 'Name,Status,Due,Priority\nSweep,✅ Done,"May 2, 2027 1:30 PM",High 🔥' },
      {
        [`${directoryName}/Sweep ${FIRST_ID}.md`]:
          '# Sweep\n\nDue: May 2, 2027 1:30 PM\nRoom: Hall\n\nUse the broom',
        [`${directoryName}/Template ${SECOND_ID}.md`]: '# Template',
      },
    );

    expect(result).toMatchObject({
      notes: [{ title: 'Template' }],
      tasks: [
        {
          listName: 'Chores',
          status: 'done',
          dueDate: '2027-05-02',
          dueTime: '13:30',
          priority: 3,
          notes: 'Room: Hall\n\nUse the broom',
        },
      ],
    });
  },
);

test('rows with one title match the page with their due date', async () => {
  const { tasks } = await parseExport({
    [CSV_PATH]: 'Name,Done,Due\nSweep,No,2027-05-01\nSweep,No,2027-05-02',
    [`Chores/Sweep ${FIRST_ID}.md`]: '# Sweep\n\nDone: No\nDue: 2027-05-02',
    [`Chores/Sweep ${SECOND_ID}.md`]: '# Sweep\n\nDone: No\nDue: 2027-05-01',
  });

  expect(tasks.map((task) => task.importKey)).toEqual([`notion:${SECOND_ID}`, `notion:${FIRST_ID}`]);
});

test('a row with a parent becomes a step', async () => {
  const { tasks } = await parseExport({
    [CSV_PATH]: `Name,Status,Due,Parent-task\nMop,Done,,Clean (Chores%20${DATABASE_ID}/Clean%20${THIRD_ID}.md)\nClean,,,`,
    [`Chores/Clean ${THIRD_ID}.md`]: '# Clean',
  });

  expect(tasks).toMatchObject([{ title: 'Clean', steps: [{ title: 'Mop', done: true }] }]);
});

test('a date range is due at its end', async () => {
  const { tasks } = await parseExport({
    [CSV_PATH]: 'Name,Status,Deadline\nPaint,,"May 2, 2027 → May 9, 2027"',
  });

  expect(tasks).toMatchObject([{ dueDate: '2027-05-09', notes: 'Dates: May 2, 2027 → May 9, 2027' }]);
});

test('the pages of a database without a due column stay notes', async () => {
  const result = await parseExport({
    [CSV_PATH]: 'Name,Status\nSweep,Done',
    [`Chores/Sweep ${FIRST_ID}.md`]: '# Sweep',
  });

  expect(result).toMatchObject({ notes: [{ title: 'Sweep' }], tasks: [] });
});

test('an HTML export is answered with the format to choose', async () => {
  const { errors } = await parseExport({ [`Plan ${FIRST_ID}.html`]: '<h1>Plan</h1>' });

  expect(errors[0].message).toContain('Markdown & CSV');
});
