import { convertEnml } from './convert-enml.ts';

test.each([
  ['lines', '<div>a<br/></div><div><br/></div><div>b&nbsp;&amp; c</div>', 'a\n\nb & c'],
  ['emphasis', '<b>bold </b><span style="font-style: italic">it</span> <s>old</s>', '**bold** *it* ~~old~~'],
  ['a heading', '<div>a</div><h2>Plan</h2>', 'a\n\n## Plan'],
  ['a link', '<a href="https://example.com/?a=1&amp;b=2">site</a>', '[site](https://example.com/?a=1&b=2)'],
  ['a note link', '<a href="evernote:///view/1/s1/x/x/">Budget</a>', '[[Budget]]'],
  [
    'en-todo',
    '<div><b><en-todo checked="true"/>a</b></div><ul><li><en-todo/>b</li></ul>',
    '- [x] **a**\n- [ ] b',
  ],
  [
    'a styled checklist',
    '<ul style="--en-todo:true;"><li style="--en-checked:true;"><div>a</div></li><li>b</li></ul>',
    '- [x] a\n- [ ] b',
  ],
  ['--en-checked outside a checklist', '<ul><li style="--en-checked:false;">a</li></ul>', '- a'],
  ['a list nested as a sibling', '<ol><li>a</li><ul><li>b</li></ul><li>c</li></ol>', '1. a\n   - b\n2. c'],
  [
    'a code block',
    '<div style="-en-codeblock: true"><div>if a:</div><div>    <b>b</b></div></div>',
    '```\nif a:\n    b\n```',
  ],
  [
    'a table',
    '<table><tr><td>a|b</td><td>c</td></tr><tr><td><div>1</div><div>2</div></td><td/></tr></table>',
    '| a\\|b | c |\n| --- | --- |\n| 1<br>2 | |',
  ],
  ['a quote', '<blockquote><div>a</div><div>b</div></blockquote>', '> a\n> b'],
  [
    'a task placeholder',
    'a<div style="--en-task-group:true"><div>Inhalt nicht unterstützt</div></div>b',
    'a\nb',
  ],
  ['encrypted text', 'PIN <en-crypt>RU5DMA==</en-crypt>', 'PIN (Encrypted text not imported)'],
])('convertEnml converts %s', (_, enml, expected) => {
  expect(convertEnml(`<?xml version="1.0"?><!DOCTYPE en-note><en-note>${enml}</en-note>`)).toBe(expected);
});
