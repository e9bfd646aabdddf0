import { parseTestFiles } from '@planner/test/import-files';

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
