import {
  createContact,
  extendContact,
  findDrawingContact,
  getInkPath,
  isPossiblePalm,
  resetIdleDistance,
} from './contacts';

/** Lands and moves at time 0. */
function buildContact(id, distance) {
  return extendContact(createContact(id, [0, 0], 0), [distance, 0], 0);
}

it('selects the contact that has moved furthest', () => {
  expect(findDrawingContact([buildContact(0, 40), buildContact(1, 300)])?.id).toBe(1);
});

it.each([
  [16, 300],
  [500, 0],
])('after a pause of %i ms, leaves a distance of %i', (time, expectedDistance) => {
  expect(resetIdleDistance(buildContact(0, 300), time).distance).toBe(expectedDistance);
});

it.each([
  [80, 3000, true],
  [80, 200, false],
  [600, 3000, false],
])('for a distance of %i in %i ms, isPossiblePalm is %s', (distance, liftTime, expected) => {
  expect(isPossiblePalm(buildContact(0, distance), liftTime)).toBe(expected);
});

it('drops a sample within the noise distance of the previous one', () => {
  expect(buildContact(0, 2).points).toEqual([[0, 0]]);
});

it('curves through the midpoints and ends at the last point', () => {
  expect(getInkPath(extendContact(buildContact(0, 100), [100, 100], 0))).toBe(
    'M0 0Q0.0 0.0 50.0 0.0Q100.0 0.0 100.0 50.0L100 100',
  );
});
