import { findTargetOffset } from './find-target-offset.ts';

test.each([
  [{ lineId: 'k3x9q2' }, 9],
  [{ lineId: 'aaaaaa' }, null],
  [{ searchText: 'PAY' }, 6],
  [{ searchText: 'cafe' }, 18],
  [{ searchText: 'hotel' }, null],
  [{}, null],
])('the target %j is at offset %s', (target, expected) => {
  expect(findTargetOffset('Intro\nPay ^k3x9q2\nCafé', target)).toBe(expected);
});
