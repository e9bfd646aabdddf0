import { findMeetingUrl } from './find-meeting-url.ts';

test.each([
  ['Join at https://us02web.zoom.us/j/123?pwd=a.1.', 'https://us02web.zoom.us/j/123?pwd=a.1'],
  [
    'Agenda https://example.com/a (https://meet.google.com/abc-defg-hij)',
    'https://meet.google.com/abc-defg-hij',
  ],
  [
    'Join<https://teams.microsoft.com/l/meetup-join/19%3a>',
    'https://teams.microsoft.com/l/meetup-join/19%3a',
  ],
  ['https://zoom.us.example.com/j/123', null],
  ['https://notzoom.us/j/123', null],
  ['Room 4', null],
])('findMeetingUrl(%j) returns %j', (text, expected) => {
  expect(findMeetingUrl([null, text])).toBe(expected);
});
