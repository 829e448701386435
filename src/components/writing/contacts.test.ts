import { createContact, extendContact, findDrawingContact, getInkPath } from './contacts';

function buildContact(id, length, isStylus = false) {
  return extendContact(createContact(id, [0, 0], isStylus), [length, 0]);
}

it('selects the contact that has moved furthest', () => {
  expect(findDrawingContact([buildContact(0, 40), buildContact(1, 300)])?.id).toBe(1);
});

it('selects a stylus over a touch that has moved further', () => {
  expect(findDrawingContact([buildContact(0, 300), buildContact(1, 40, true)])?.id).toBe(1);
});

it('drops a sample within the noise distance of the previous one', () => {
  expect(buildContact(0, 2).points).toEqual([[0, 0]]);
});

it('curves through the midpoints and ends at the last point', () => {
  expect(getInkPath(extendContact(buildContact(0, 100), [100, 100]))).toBe(
    'M0 0Q0.0 0.0 50.0 0.0Q100.0 0.0 100.0 50.0L100 100',
  );
});
