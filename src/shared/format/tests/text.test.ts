import { formatCount, formatFileSize, joinDetails } from '../text';

test.each([
  [0, '0 pages'],
  [1, '1 page'],
  [1200, '1,200 pages'],
])('formatCount writes %p as %p', (count, expected) => {
  expect(formatCount(count, 'page')).toBe(expected);
});

test.each([
  [10, '1 KB'],
  [512_000, '500 KB'],
  [2_621_440, '2.5 MB'],
])('formatFileSize writes %p bytes as %p', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test('joinDetails omits the empty parts', () => {
  expect(joinDetails('Main house', null, '', false, 'Minor')).toBe(
    'Main house · Minor',
  );
});
