import { formatReadyCount, formatUnaidedDays } from './formatCount';

it.each([
  [1, '1 is ready for review'],
  [20, '20 are ready for review'],
  [21, '20+ are ready for review'],
])('formats a dueCount of %i as "%s"', (dueCount, expectedText) => {
  expect(formatReadyCount(dueCount)).toBe(expectedText);
});

it('caps the unaided days at three', () => {
  expect(formatUnaidedDays(7)).toBe('3 of 3 days');
});
