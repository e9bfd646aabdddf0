import { applyTemplate, listBuiltInTemplates } from './templates.ts';

test.each([
  [
    'Journal {{date}}',
    '{{ Time }} {{other}}',
    '',
    { title: 'Journal Mar 8', bodyMarkdown: '14:05 {{other}}' },
  ],
  ['Meeting', '{{title}}', '$& {{date}}', { title: '$& {{date}}', bodyMarkdown: '$& {{date}}' }],
  ['Call with {{title}}', '{{title}} said', 'Ana', { title: 'Call with Ana', bodyMarkdown: 'Ana said' }],
  ['Meeting', '{{title}}', '', { title: 'Meeting', bodyMarkdown: 'Meeting' }],
])('applyTemplate fills in %j and %j with the title %j', (templateTitle, bodyMarkdown, title, expected) => {
  const values = { date: 'Mar 8', time: '14:05', title };

  expect(applyTemplate({ title: templateTitle, bodyMarkdown }, values)).toEqual(expected);
});

test("a user's template replaces the built-in one with its title", () => {
  const titles = listBuiltInTemplates([{ title: 'Meeting', bodyMarkdown: '' }]).map(({ title }) => title);

  expect(titles).toEqual(['Project', 'Journal {{date}}', 'Weekly review {{date}}']);
});
