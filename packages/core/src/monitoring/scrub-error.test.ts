import { scrubError } from './scrub-error.ts';

function createError(properties) {
  return Object.assign(new TypeError('secret'), properties);
}

test.each([
  ['V8', 'TypeError: secret\n', '    at saveNote (file:///app/save-note.ts:3:7)'],
  ['Hermes', 'TypeError: secret\n', '    at saveNote (address at index.android.bundle:1:2048)'],
  ['Firefox and Safari', '', 'saveNote@https://planner.example/entry.js:3:7'],
])('a stack frame of %s is kept without the message', (_engine, header, frame) => {
  expect(scrubError(createError({ stack: header + frame })).stack).toBe(
    `TypeError: Message removed\n${frame}`,
  );
});

test('a message line with the syntax of a stack frame is removed', () => {
  expect(scrubError(new Error('Refused:\n    at secret 10:30:00')).stack).not.toContain('secret');
});

test.each([
  ['SQLITE_FULL', 'SQLITE_FULL'],
  ['free text', 'Message removed'],
])('the code "%s" gives the message "%s"', (code, expectedMessage) => {
  expect(scrubError(createError({ code })).message).toBe(expectedMessage);
});

test('the cause and other properties are removed', () => {
  const scrubbedError = scrubError(createError({ cause: new Error('secret'), detail: 'secret' }));

  expect(Object.getOwnPropertyNames(scrubbedError)).toEqual(['stack', 'message', 'name']);
});

test('a thrown string is removed', () => {
  expect(scrubError('secret').message).toBe('Message removed');
});
