import { extractTags } from './extract-tags.ts';

test.each([
  ['#work and #home/garden, then #work again', ['work', 'home/garden']],
  ['#two words# #项目 计划#', ['two words', '项目 计划']],
  ['#one and #two', ['one', 'two']],
  ['#标签/子标签 #Ελλάδα', ['标签/子标签', 'Ελλάδα']],
  ['#todo learn C#', ['todo']],
  ['- [ ] call #family!', ['family']],
  ['```\n#include\n```\n#after', ['after']],
])('extractTags reads %j', (markdown, expected) => {
  expect(extractTags(markdown)).toEqual(expected);
});

test.each([
  ['a heading', '# Title\n## Section'],
  ['a number', 'see #123'],
  ['a URL fragment', 'https://example.com/#intro'],
  ['inline code', 'use `color: #fff` here'],
  ['a code block', '~~~c\n#define X\n~~~'],
  ['a shorter fence inside a code block', '````\n```\n#define X\n````'],
  ['a note link', '[[Plan #goals]]'],
  ['a link destination', '[top]( #top)'],
  ['an HTML attribute', '<span style="color: #abc">red</span>'],
])('extractTags ignores %s', (_, markdown) => {
  expect(extractTags(markdown)).toEqual([]);
});
